import type { EndReason, JournalRecord, UnlockReason } from './journal';
import type { LocalDate, OverlayConfig, Plan } from './plan';
import type { Unsubscribe } from './subscription';

export type OverlayState = 'hidden' | 'placed' | 'locked' | 'ending';

export type Outcome =
  | 'done'
  /** The call makes no sense in this state, such as placing while locked. Nothing changed. */
  | 'ignored'
  | 'noPlan'
  | 'noPermission'
  | 'quota'
  | 'appMissing'
  | 'storageFull'
  /** Android refused the window, or something else broke. The phone is free. */
  | 'failed';

/** Events only prompt a refresh: they are dropped while JavaScript is not running. */
export type LockEvent =
  | { type: 'tapCaught' }
  | { type: 'unlocked'; reason: UnlockReason }
  | { type: 'timerTick'; secondsLeft: number }
  /** Follows every lock, after `unlocked` where there is one. */
  | { type: 'ended'; reason: EndReason }
  /** The state, a permission or the practice tally changed, or a request is waiting. */
  | { type: 'statusChanged' };

/** What was tried against the latest practice lock, and what got past the shield. */
export interface PracticeTally {
  /** Finger-downs and navigation keys that the lock absorbed. */
  absorbed: number;
  /** Times another app or the launcher came to the front. */
  departures: number;
  /** Times our app was in front again afterwards. */
  returns: number;
  /** Times the shade, or a system panel that Android does not tell apart from it, opened. */
  panels: number;
}

export interface LockStatus {
  state: OverlayState;
  momentId: string | null;
  practice: boolean;
  /** The Session that the engine holds open. */
  sessionId: string | null;
  /** Of the running timer. */
  secondsLeft: number | null;
  /** Hand-overs counted against the cap on the most recently used dates. */
  counted: Record<LocalDate, number>;
  tally: PracticeTally;
}

/** Why the overlay, the tile, the widget or a shortcut opened the app. */
export type AppRequest = 'permissions' | 'quota' | 'appMissing';

export interface TouchLock {
  placeOverlay(config: OverlayConfig): Promise<Outcome>;
  lock(): Promise<Outcome>;
  unlock(): Promise<Outcome>;
  /** Ends a running lock first, with the reason `unlock`. */
  removeOverlay(): Promise<Outcome>;
  subscribe(listener: (event: LockEvent) => void): Unsubscribe;

  getStatus(): Promise<LockStatus>;
  /** Rejects if the plan is malformed. On `storageFull` it applies only until the process dies. */
  setPlan(plan: Plan): Promise<Outcome>;
  /** The newest unacknowledged record of each Session, oldest Session first. */
  readJournal(): Promise<JournalRecord[]>;
  /** An open Session's newest record stays, and is read again, since a crash is closed from it. */
  acknowledge(recordIds: string[]): Promise<void>;
  /** Gives each request once. */
  takeRequest(): Promise<AppRequest | null>;
}
