export interface InstalledApp {
  packageName: string;
  label: string;
}

/** `unsupported` calls for instructions. `asked` means Android will not tell us the answer. */
export type AddResult = 'added' | 'alreadyAdded' | 'asked' | 'declined' | 'unsupported';

/** The phone's other apps, and our places among them. */
export interface Launcher {
  /** Every launchable app but ours, in no particular order. */
  listApps(): Promise<InstalledApp[]>;
  /** An image URI, or null if the app is gone. */
  getAppIcon(packageName: string): Promise<string | null>;
  addTile(): Promise<AddResult>;
  addWidget(): Promise<AddResult>;
  /** The store's page for cancelling, to which Play requires a link. */
  openSubscriptions(): Promise<void>;
}
