import type { InstalledApp } from '../../src/ports/launcher';
import type { AppRoles } from '../engine/types';

export const packages = {
  ours: 'app.toddlertouchlock',
  launcher: 'com.android.launcher3',
  video: 'com.example.cartoons',
  story: 'com.example.stories',
  game: 'com.example.bubbles',
  videoCall: 'com.example.videocall',
  chat: 'com.example.chat',
  camera: 'com.android.camera2',
  dialler: 'com.android.dialer',
  settings: 'com.android.settings',
  call: 'com.android.incallui',
  alarm: 'com.android.deskclock',
  emergency: 'com.android.emergency',
  keyboard: 'com.android.inputmethod.latin',
  systemUi: 'com.android.systemui',
} as const;

export const preinstalled: InstalledApp[] = [
  { packageName: packages.video, label: 'Cartoons' },
  { packageName: packages.story, label: 'Stories' },
  { packageName: packages.game, label: 'Bubbles' },
  { packageName: packages.videoCall, label: 'Video call' },
  { packageName: packages.chat, label: 'Chat' },
  { packageName: packages.camera, label: 'Camera' },
  { packageName: packages.dialler, label: 'Phone' },
  { packageName: packages.settings, label: 'Settings' },
];

export const isPlayer = (app: string) => app === packages.video || app === packages.story;

/** These show above the lock screen, turn the screen on, and are not listed in Recents. */
export const isUrgent = (app: string) =>
  app === packages.call || app === packages.alarm || app === packages.emergency;

export const activityOf = (app: string) => `${app}.MainActivity`;

export const roles: AppRoles = {
  ownPackage: packages.ours,
  ownActivity: activityOf(packages.ours),
  launchers: [packages.launcher],
  keyboards: [packages.keyboard],
  diallers: [packages.dialler, packages.call],
  alarmClocks: [packages.alarm],
};
