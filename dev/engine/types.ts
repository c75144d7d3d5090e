// The engine as JavaScript sees it through EngineFacade.kt. Host.kt, PhoneState.kt, Input.kt and
// Scene.kt say what each member means.
import type { JournalRecord } from '../../src/ports/journal';
import type { OverlayConfig, Plan } from '../../src/ports/plan';
import type { AppRequest, LockEvent, LockStatus, Outcome } from '../../src/ports/touchLock';

export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Display {
  width: number;
  height: number;
  safeArea: Rect;
  fontScale: number;
}

export type Control = 'lock' | 'unlock' | 'remove' | 'fiveMore' | 'endGently' | 'seeOptions';

export interface Action {
  control: Control;
  label: string;
}

export type SceneItem = { id: string; rect: Rect } & (
  | {
      kind: 'fill';
      colour: string;
      cornerRadius: number;
      fromOpacity: number;
      opacity: number;
      fadeMs: number;
    }
  | {
      kind: 'animation';
      name: string;
      loop: boolean;
      opacity: number;
      label: string | null;
      action: Action | null;
    }
  | { kind: 'picture'; name: string }
  | {
      kind: 'text';
      text: string;
      size: number;
      colour: string;
      background: string;
      cornerRadius: number;
      padding: number;
      action: Action | null;
    }
  | {
      kind: 'ring';
      colour: string;
      trackColour: string;
      thickness: number;
      from: number;
      fillMs: number;
    }
);

export interface OverlayWindow {
  frame: Rect;
  shield: boolean;
  captureTouches: boolean;
  lowestBrightness: boolean;
  holdRotation: boolean;
}

export interface Conditions {
  overlayAllowed: boolean;
  serviceRunning: boolean;
  screenOn: boolean;
  keyguardLocked: boolean;
  ringing: boolean;
  alarmSounding: boolean;
  inPhoneCall: boolean;
  inAppCall: boolean;
  screenReaderOn: boolean;
}

export interface AppRoles {
  ownPackage: string;
  ownActivity: string;
  launchers: string[];
  keyboards: string[];
  diallers: string[];
  alarmClocks: string[];
}

export interface Listening {
  windows: boolean;
  keys: boolean;
  motion: boolean;
}

export type StoredFile = 'plan' | 'journal';
export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';
export type Key = 'volumeDown' | 'volumeUp' | 'navigation';

export interface Host {
  clock: {
    elapsedMs(): number;
    wallMs(): number;
    utcOffsetMs(wallMs: number): number;
    wakeAt(elapsedMs: number | null): void;
  };
  storage: {
    read(file: StoredFile): string | null;
    replace(file: StoredFile, text: string): boolean;
    append(file: StoredFile, text: string): boolean;
    newId(): string;
  };
  screen: {
    display(): Display;
    setWindow(window: OverlayWindow | null): boolean;
    paint(scene: SceneItem[]): void;
    closeShade(): void;
    turnOff(): void;
  };
  audio: {
    volume(): number;
    maxVolume(): number;
    setVolume(level: number): void;
    isPlaying(): boolean;
    pause(): void;
    interrupt(): void;
  };
  apps: {
    roles(): AppRoles;
    isLaunchable(packageName: string): boolean;
    open(packageName: string): void;
  };
  phone: {
    conditions(): Conditions;
    hasAccelerometer(): boolean;
    listen(listening: Listening): void;
    holdAudioRights(hold: boolean): void;
    hapticTick(): void;
    notifyParent(title: string, text: string): void;
    logFailure(message: string): void;
  };
  parentApp: {
    emit(event: LockEvent): void;
    bringToFront(): void;
    sendToBack(): void;
    wake(): void;
    offerShortcuts(shortcuts: { id: string; label: string }[]): void;
  };
}

export interface Engine {
  /** Once for each process, before anything else: reads what was stored and closes a crash. */
  start(): void;

  touch(phase: TouchPhase, finger: number, x: number, y: number, atMs: number): void;
  /** True if the engine consumed the key. A held key is one down and one up, with no repeats. */
  key(key: Key, down: boolean): boolean;
  motion(x: number, y: number, z: number): void;
  windowShown(packageName: string, className: string): void;
  actionChosen(control: Control): void;
  phoneChanged(): void;
  wake(): void;
  /** The tile and the widget pass null. */
  quickStart(shortcutId: string | null): Outcome;

  placeOverlay(config: OverlayConfig): Outcome;
  lock(): Outcome;
  unlock(): Outcome;
  removeOverlay(): Outcome;
  getStatus(): LockStatus;
  setPlan(plan: Plan): Outcome;
  readJournal(): JournalRecord[];
  acknowledge(recordIds: string[]): void;
  takeRequest(): AppRequest | null;
}
