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
});

export const stackScreens = list<Omit<StackRoutes, 'Tabs'>>({
  BabysitterCard: () => require('../features/cards/BabysitterCardScreen').BabysitterCardScreen,
  MilestoneCard: () => require('../features/cards/MilestoneCardScreen').MilestoneCardScreen,
  Onboarding: () => require('../features/onboarding/OnboardingScreen').OnboardingScreen,
  Permissions: () => require('../features/permissions/PermissionsScreen').PermissionsScreen,
  PhoneCheck: () => require('../features/phoneCheck/PhoneCheckScreen').PhoneCheckScreen,
  Practice: () => require('../features/practice/PracticeScreen').PracticeScreen,
  Setup: () => require('../features/permissions/SetupScreen').SetupScreen,
  Stickers: () => require('../features/stickers/StickersScreen').StickersScreen,
  WeeklyCard: () => require('../features/cards/WeeklyCardScreen').WeeklyCardScreen,
});
