import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from './routes';

const ON_THE_WEBSITE = { enabled: Platform.OS === 'web', prefixes: [] };

export const SIGNED_OUT_LINKS: LinkingOptions<{ SignIn: undefined }> = {
  ...ON_THE_WEBSITE,
  config: { screens: { SignIn: 'sign-in' } },
};

export const SIGNED_IN_LINKS: LinkingOptions<StackRoutes> = {
  ...ON_THE_WEBSITE,
  config: {
    // A screen that is opened by its address still has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Treatments: '', Predictor: 'predictor', Settings: 'settings' } },
      SetupEditor: 'setups/:setupId?',
      TreatmentForm: 'drafts/:draftId',
      DraftSettings: 'drafts/:draftId/settings',
      TreatmentDetail: 'treatments/:treatmentId',
      CardEditor: 'treatments/:treatmentId/card/:cardId?',
      CardCapture: 'treatments/:treatmentId/card/:cardId/photo',
    },
  },
};
