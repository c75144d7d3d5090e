import type { StoreAnswer } from '../../src/ports/entitlementProvider';
import type { SettingsPage } from '../../src/ports/permissions';

/** Work on the app's database, done just before the app next starts. */
export type Errand = 'skipOnboarding' | 'loadSampleFamily';

/** The parts of the pretend phone that the engine never meets, as plain JSON. */
export interface Extras {
  /** Each install has its own, so that a fresh one never waits for the old one to be deleted. */
  databaseName: string;
  language: string;
  storePresent: boolean;
  subscription: StoreAnswer;
  chatRefusesPacks: boolean;
  packAdded: boolean;
  tileAdded: boolean;
  widgetAdded: boolean;
  /** Null is the first page of Settings. */
  settingsPage: SettingsPage | null;
  /** Time passes only when it is skipped. */
  clockHeld: boolean;
  errands: Errand[];
  stepsTried: string[];
}

export const freshExtras = (): Extras => ({
  databaseName: `touch-lock-${crypto.randomUUID()}`,
  language: 'en-GB',
  storePresent: true,
  subscription: { status: 'none' },
  chatRefusesPacks: false,
  packAdded: false,
  tileAdded: false,
  widgetAdded: false,
  settingsPage: null,
  clockHeld: false,
  errands: [],
  stepsTried: [],
});
