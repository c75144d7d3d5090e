import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Milestone } from '../rules/milestones';

export type TabRoutes = {
  Home: undefined;
  Moments: undefined;
  Family: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Permissions: undefined;
  Practice: undefined;
  PhoneCheck: undefined;
  Diagnostics: undefined;
  PinApps: undefined;
  /** With no id, a new one. `picked` is what MomentApp hands back. */
  MomentEditor: { momentId?: string; picked?: StackRoutes['MomentApp'] } | undefined;
  MomentApp: { targetPackage: string | null };
  /** With no id, a new one. */
  ChildEditor: { childId: string } | undefined;
  Premium: undefined;
  Move: undefined;
  BabysitterCard: undefined;
  WeeklyCard: { noteId: string };
  MilestoneCard: { taps: Milestone };
  Stickers: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
