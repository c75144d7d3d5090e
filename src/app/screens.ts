import type { ComponentType } from 'react';
import type { StackRoutes, TabRoutes } from '../ui/routes';

type Route = keyof StackRoutes | keyof TabRoutes;

// React Navigation's `getComponent` takes an inline require, which keeps a screen and its libraries
// unevaluated until it is opened.
declare const require: (path: string) => Record<`${Route}Screen`, ComponentType>;

const list = <Routes>(screens: Partial<Record<keyof Routes, () => ComponentType>>) =>
  Object.entries(screens) as [keyof Routes, () => ComponentType][];

export const tabScreens = list<TabRoutes>({
  Home: () => require('../features/home/HomeScreen').HomeScreen,
  Moments: () => require('../features/moments/MomentsScreen').MomentsScreen,
  Family: () => require('../features/family/FamilyScreen').FamilyScreen,
  Settings: () => require('../features/settings/SettingsScreen').SettingsScreen,
});

export const stackScreens = list<Omit<StackRoutes, 'Tabs'>>({
  BabysitterCard: () => require('../features/cards/BabysitterCardScreen').BabysitterCardScreen,
  ChildEditor: () => require('../features/family/ChildEditorScreen').ChildEditorScreen,
  Diagnostics: () => require('../features/settings/DiagnosticsScreen').DiagnosticsScreen,
  MilestoneCard: () => require('../features/cards/MilestoneCardScreen').MilestoneCardScreen,
  MomentApp: () => require('../features/moments/MomentAppScreen').MomentAppScreen,
  MomentEditor: () => require('../features/moments/MomentEditorScreen').MomentEditorScreen,
  Move: () => require('../features/move/MoveScreen').MoveScreen,
  Onboarding: () => require('../features/onboarding/OnboardingScreen').OnboardingScreen,
  Permissions: () => require('../features/permissions/PermissionsScreen').PermissionsScreen,
  PhoneCheck: () => require('../features/phoneCheck/PhoneCheckScreen').PhoneCheckScreen,
  PinApps: () => require('../features/pinApps/PinAppsScreen').PinAppsScreen,
  Practice: () => require('../features/practice/PracticeScreen').PracticeScreen,
  Premium: () => require('../features/premium/PremiumScreen').PremiumScreen,
  Setup: () => require('../features/permissions/SetupScreen').SetupScreen,
  Stickers: () => require('../features/stickers/StickersScreen').StickersScreen,
  WeeklyCard: () => require('../features/cards/WeeklyCardScreen').WeeklyCardScreen,
});
