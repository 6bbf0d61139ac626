import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Treatments: undefined;
  /** With a draftId, Save carries on with that draft instead of starting another. */
  Predictor: { draftId?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TreatmentForm: { draftId: string };
  /** The predictor, opened on a draft's own settings and weather. */
  DraftSettings: { draftId: string };
  SetupEditor: { setupId?: string } | undefined;
  TreatmentDetail: { treatmentId: string };
  CardEditor: { treatmentId: string; cardId?: string };
  CardCapture: { treatmentId: string; cardId: string };
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
