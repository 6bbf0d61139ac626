import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from './routes';

const ON_THE_WEBSITE = { enabled: Platform.OS === 'web', prefixes: [] };

export const SIGNED_OUT_LINKS: LinkingOptions<{ SignIn: undefined }> = {
  ...ON_THE_WEBSITE,
  config: { screens: { SignIn: 'sign-in' } },
};

const CARD_ROUTE_NAMES = ['CardEditor', 'CardCapture'];

/** Inserts TreatmentDetail beneath a card route, so that leaving it after a reload opens the treatment. */
const parseSignedInPath: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  if (!state) return undefined;
  const routes = state.routes.flatMap((route) => {
    if (!CARD_ROUTE_NAMES.includes(route.name)) return [route];
    const { treatmentId } = route.params as StackRoutes['TreatmentDetail'];
    return [{ name: 'TreatmentDetail', params: { treatmentId } }, route];
  });
  return { ...state, routes, index: routes.length - 1 };
};

export const SIGNED_IN_LINKS: LinkingOptions<StackRoutes> = {
  ...ON_THE_WEBSITE,
  getStateFromPath: parseSignedInPath,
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
