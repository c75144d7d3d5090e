export type GhostPosition = 'tl' | 'tr' | 'bl' | 'br' | 'ml' | 'mr';
export type GhostSize = 's' | 'm' | 'l';
export type UnlockGesture = 'double' | 'triple' | 'hold' | 'slide' | 'shake';
export type EndAction = 'screenOff' | 'restoreTouch';
export type NextActivity = 'bath' | 'snack' | 'park' | 'book' | 'bed' | 'play';

/** A date on the phone's calendar, such as 2027-01-31. */
export type LocalDate = string;

/** What one placement of the ghost is for. The ghost keeps it until it is removed. */
export interface OverlayConfig {
  momentId: string | null;
  timerMinutes: number | null;
  endAction: EndAction;
  soundOnScreenOff: boolean;
  hideGhost: boolean;
  placeReachable: boolean;
  keepCall: boolean;
  /** Opened once the ghost is up. With none, our app goes to the back instead. */
  targetPackage: string | null;
  /** The picture that the sleepy ghost holds up as the timer runs out. */
  next: NextActivity | null;
  lockAtOnce: boolean;
  /**
   * A real lock over our own app, which stays in front. It is neither counted nor recorded, and it
   * frees itself after 60 s, ending with the reason `timer`.
   */
  practice: boolean;
  /**
   * The ghost can outlast Premium. When this is set, a lock that starts after Premium has run out
   * drops the moment and is a plain lock.
   */
  needsPremium: boolean;
}

export interface LockSettings {
  position: GhostPosition;
  size: GhostSize;
  unlockGesture: UnlockGesture;
  sparkles: boolean;
  /** Percent of full volume. */
  volumeLimit: number | null;
  rotationLock: boolean;
}

/** Each is #RRGGBB. */
export interface OverlayColours {
  surface: string;
  ink: string;
  action: string;
  onAction: string;
  alert: string;
  onAlert: string;
}

/** All that the overlay says. The comments give the sense in English. */
export interface OverlayWords {
  /** For screen readers: "Ghost, unlocked". */
  ghostUnlocked: string;
  /** For screen readers: "Ghost, locked". */
  ghostLocked: string;
  /** A screen reader's action: "Lock". */
  lock: string;
  /** A screen reader's action: "Unlock". */
  unlock: string;
  /** The name of "×": "Remove the ghost". */
  remove: string;
  /** "Double-tap to lock" */
  howToLock: string;
  /** "Once more" */
  onceMore: string;
  /** These five name the gesture and the emergency unlock. */
  hintDouble: string;
  hintTriple: string;
  hintHold: string;
  hintSlide: string;
  hintShake: string;
  /** "Unlock, start the video, lock again" */
  noContent: string;
  /** "Unlock to answer" */
  unlockToAnswer: string;
  /** "Not locked" */
  notLocked: string;
  /** "Not locked. No hand-overs left today." */
  notLockedQuota: string;
  /** "Not locked. The phone's storage is full." */
  notLockedStorage: string;
  /** The button to the quota sheet: "See options". */
  seeOptions: string;
  /** "Last one today" */
  lastOne: string;
  /** "5 more minutes" */
  fiveMore: string;
  /** "End gently" */
  endGently: string;
  /** A notification's title: "The lock has stopped". */
  stopped: string;
  /** Its text when a permission was switched off. */
  stoppedByPermission: string;
  /** Its text after a failure or a kill. */
  stoppedByFailure: string;
}

/** An entry in the menu of a long press on the app's icon. */
export interface Shortcut {
  id: string;
  label: string;
  config: OverlayConfig;
}

/** Everything the engine needs to run hand-overs while JavaScript is asleep. It stores a copy. */
export interface Plan {
  version: 1;
  childId: string;
  /** The name on the chip beside the unlocked ghost; null when there is no one to tell apart. */
  childChip: string | null;
  /** Epoch ms. Before it `premium` applies and nothing is counted; from it on, `free` and the cap. */
  premiumUntil: number | null;
  premium: LockSettings;
  free: LockSettings;
  cap: { perDay: number; extra: Record<LocalDate, number> };
  /**
   * When the bedtime colours apply, in minutes after local midnight. The span may wrap around
   * midnight; 0 to 0 is never, and 0 to 1440 is always.
   */
  bedtime: { from: number; until: number };
  colours: { day: OverlayColours; bedtime: OverlayColours };
  words: OverlayWords;
  shortcuts: Shortcut[];
}
