import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Patterns: undefined;
  Account: undefined;
};

export type Routes = {
  SignIn: undefined;
  Code: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes>;
  NewDebrief: { afterRound?: string };
  Record: { id: string; startNow: boolean };
  Debrief: { id: string };
  EditDetails: { id: string };
  BuyCredits: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
