import type { HostInstance } from 'react-native';
import type { Unsubscribe } from './subscription';

export interface DeviceFacts {
  appVersion: string;
  androidVersion: string;
  apiLevel: number;
  maker: string;
  model: string;
  gestureNavigation: boolean;
  hasAccelerometer: boolean;
}

export interface Device {
  getFacts(): Promise<DeviceFacts>;
  /** BCP 47 tags, the most wanted first. They can change while the app is at the back. */
  languages(): string[];
  isAppInFront(): boolean;
  onFrontChange(listener: (inFront: boolean) => void): Unsubscribe;
  /** Android's Back. The newest handler is asked first; if none returns true, the app is left. */
  onBack(handler: () => boolean): Unsubscribe;
  /** Moves the screen reader's focus to `view`, which must be `accessible`. */
  setAccessibilityFocus(view: HostInstance): void;
}
