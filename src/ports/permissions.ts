export interface PermissionStatus {
  overlay: boolean;
  /** `dead` is switched on in Settings but not running, as after a maker's task killer. */
  accessibility: 'off' | 'dead' | 'running';
  /** Android's Advanced Protection refuses accessibility services such as ours. */
  advancedProtection: boolean;
  batteryOptimised: boolean;
  screenReaderOn: boolean;
}

export type SettingsPage = 'overlay' | 'accessibility' | 'notifications' | 'appInfo' | 'battery';

/** Read the status again when the app comes to the front, and on the lock's `statusChanged`. */
export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  openSettings(page: SettingsPage): Promise<void>;
}
