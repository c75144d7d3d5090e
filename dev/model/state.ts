import type { InstalledApp } from '../../src/ports/launcher';
import type { NotificationPermission, WeeklyNotice } from '../../src/ports/notifier';
import type { PermissionStatus } from '../../src/ports/permissions';
import type { StoredFile } from '../engine/types';
import { preinstalled } from './packages';
import { screenSizes } from './screenSizes';

export const maxVolume = 15;

export interface Notification {
  /** A newer notification replaces one of the same kind. */
  kind: 'lock' | 'weekly';
  title: string;
  text: string;
}

/** All that outlives our process, as plain JSON. */
export interface PhoneState extends PermissionStatus {
  /** In dp, held upright. */
  size: { width: number; height: number };
  /** The system font scale is 200%. */
  largeText: boolean;
  /** An older phone, where Home, Recents and the shade get past the shield. */
  swipesEscape: boolean;
  /** The player heeds neither the pause key nor the loss of audio focus. */
  ignoresPause: boolean;
  /** Some makers silently drop an app's attempt to open another from the back. */
  blocksLaunches: boolean;
  refusesWindow: boolean;
  diskFull: boolean;
  hasAccelerometer: boolean;
  lockScreen: boolean;
  /** Null is never. */
  screenTimeoutMs: number | null;

  /** The wall clock minus the monotonic clock. */
  bootedAt: number;
  zone: string;

  screenOn: boolean;
  keyguardLocked: boolean;
  /** The camera was opened from the lock screen, and so shows above it. */
  secureCamera: boolean;
  heldSideways: boolean;
  /** Follows `heldSideways` unless a window holds the rotation. */
  landscape: boolean;

  /** Every launchable app but ours. */
  installed: InstalledApp[];
  /** What Back unwinds, front last. The launcher lies beneath. */
  stack: string[];
  /** Newest last. */
  recents: string[];
  recentsOpen: boolean;
  shadeOpen: boolean;
  keyboardOpen: boolean;
  volumePanelOpen: boolean;

  volume: number;
  /** The app whose media is playing. It plays on out of sight, so that only a pause stops it. */
  player: string | null;
  call: 'none' | 'ringing' | 'connected';
  inVideoCall: boolean;
  alarmSounding: boolean;

  notificationPermission: NotificationPermission;
  notifications: Notification[];
  scheduledNotice: WeeklyNotice | null;
  shortcuts: { id: string; label: string }[];
  files: Partial<Record<StoredFile, string>>;
}

/** A current phone at its launcher, with our app just installed and nothing allowed yet. */
export const freshState = (): PhoneState => ({
  overlay: false,
  accessibility: 'off',
  advancedProtection: false,
  batteryOptimised: true,
  screenReaderOn: false,

  size: screenSizes.usual,
  largeText: false,
  swipesEscape: false,
  ignoresPause: false,
  blocksLaunches: false,
  refusesWindow: false,
  diskFull: false,
  hasAccelerometer: true,
  lockScreen: true,
  screenTimeoutMs: 30_000,

  bootedAt: Date.parse('2027-01-06T09:00Z'),
  zone: 'Europe/London',

  screenOn: true,
  keyguardLocked: false,
  secureCamera: false,
  heldSideways: false,
  landscape: false,

  installed: preinstalled,
  stack: [],
  recents: [],
  recentsOpen: false,
  shadeOpen: false,
  keyboardOpen: false,
  volumePanelOpen: false,

  volume: 10,
  player: null,
  call: 'none',
  inVideoCall: false,
  alarmSounding: false,

  notificationPermission: 'askable',
  notifications: [],
  scheduledNotice: null,
  shortcuts: [],
  files: {},
});

export const bothPermissions = { overlay: true, accessibility: 'running' } as const;
