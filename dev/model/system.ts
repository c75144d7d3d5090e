import type { Engine, Listening, OverlayWindow, SceneItem } from '../engine/types';
import { displayOf, foregroundOf } from './display';
import { focusOf, namesOf } from './focus';
import { Signal } from './signal';
import { freshState, type PhoneState } from './state';
import { Timeline } from './timeline';

/** What Android holds on behalf of our process, and drops when it dies. */
export interface Holdings {
  engine: Engine | null;
  window: OverlayWindow | null;
  scene: SceneItem[];
  listening: Listening;
  audioRights: boolean;
}

export const noHoldings = (): Holdings => ({
  engine: null,
  window: null,
  scene: [],
  listening: { windows: false, keys: false, motion: false },
  audioRights: false,
});

/** Android tells an app when these change. Volume and playback, it does not. */
const announced = new Set<string>([
  ...(['screenOn', 'keyguardLocked', 'landscape', 'size', 'bootedAt', 'zone'] as const),
  ...([
    'overlay',
    'accessibility',
    'screenReaderOn',
    'largeText',
    'call',
    'inVideoCall',
    'alarmSounding',
  ] as const),
] satisfies (keyof PhoneState)[]);

/** The state that the phone's parts share. It passes on to the engine what Android would. */
export class System {
  readonly state: Readonly<PhoneState>;
  readonly timeline = new Timeline();
  /** Carries the values that changed, which are none when only our window or scene did. */
  readonly changed = new Signal<[Partial<PhoneState>]>();
  ours = noHoldings();
  /** The last touch, key or other reason to keep the screen on. */
  lastUsedAt = this.timeline.now;
  private focus: string | null;

  constructor(state: Partial<PhoneState>) {
    this.state = { ...freshState(), ...state };
    this.focus = focusOf(this.state);
  }

  get now() {
    return this.timeline.now;
  }

  get wallMs() {
    return this.state.bootedAt + this.now;
  }

  get display() {
    return displayOf(this.state);
  }

  get foreground() {
    return foregroundOf(this.state);
  }

  get shielded() {
    return this.ours.window?.shield ?? false;
  }

  /** What our window shows. */
  get scene() {
    return this.ours.window ? this.ours.scene : [];
  }

  set(values: Partial<PhoneState>) {
    const changes = Object.entries(values).filter(
      ([key, value]) => this.state[key as keyof PhoneState] !== value,
    );
    if (changes.length === 0) return;
    Object.assign(this.state, values);
    this.changed.emit(Object.fromEntries(changes));
    if (changes.some(([key]) => announced.has(key))) this.ours.engine?.phoneChanged();

    const focus = focusOf(this.state);
    if (focus === this.focus) return;
    this.focus = focus;
    if (focus) this.announceWindow(focus);
  }

  /** The engine, if its service is alive and has asked for this kind of input. */
  listenerFor(input: keyof Listening) {
    const { engine, listening } = this.ours;
    return listening[input] && this.state.accessibility === 'running' ? engine : null;
  }

  announceWindow(window: string) {
    const [packageName, className] = namesOf(window);
    this.listenerFor('windows')?.windowShown(packageName, className);
  }

  noteUse() {
    this.lastUsedAt = this.now;
  }
}
