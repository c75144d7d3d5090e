import type { LockEvent } from '../../src/ports/touchLock';
import { createEngine } from '../engine';
import type { Host, OverlayWindow, TouchPhase } from '../engine/types';
import { Apps } from './apps';
import { Calls } from './calls';
import { filesOf } from './files';
import { createHost } from './host';
import { navigate, type Navigation } from './navigation';
import { Notifications } from './notifications';
import { packages } from './packages';
import { Power } from './power';
import { Signal } from './signal';
import type { PhoneState } from './state';
import { noHoldings, System } from './system';
import { Touchscreen } from './touchscreen';
import { VolumeKeys } from './volumeKeys';

export const GRAVITY = 9.81;

/** What Android does around the lock, with the real engine inside, in simulated time. */
export class PretendPhone extends System {
  readonly apps = new Apps(this);
  readonly calls = new Calls(this, this.apps);
  readonly keys = new VolumeKeys(this);
  readonly power = new Power(this);
  readonly notifications = new Notifications(this);

  readonly lockEvents = new Signal<[LockEvent]>();
  /** The engine asks for the app's background sync. */
  readonly wakeUps = new Signal();
  readonly hapticTicks = new Signal();
  readonly deaths = new Signal();
  /** What the engine logged: each exception that it caught, and each refusal of its window. */
  readonly failures: string[] = [];

  private readonly touchscreen = new Touchscreen(this);
  private readonly storage: Host['storage'];

  constructor(state: Partial<PhoneState> = {}, storage?: Host['storage']) {
    super(state);
    this.storage = storage ?? filesOf(this);
    this.changed.subscribe(({ accessibility }) => {
      // The window's token is the service's. Losing the overlay permission does not remove it.
      if (accessibility && accessibility !== 'running') this.showWindow(null);
    });
  }

  /** Starts our process if it is not running, as any call into it does. */
  get engine() {
    return this.ours.engine ?? this.startProcess();
  }

  advance(byMs: number) {
    this.timeline.advance(byMs);
  }

  /** In dp from the top left. Returns who got it. */
  touch(phase: TouchPhase, finger: number, x: number, y: number, atMs = this.now) {
    return this.touchscreen.touch(phase, finger, x, y, atMs);
  }

  navigate(way: Navigation) {
    navigate(this, way);
  }

  /** The Quick Settings tile, the widget (both with null) or a shortcut on our icon. */
  quickStart(shortcutId: string | null) {
    const outcome = this.engine.quickStart(shortcutId);
    this.set({ shadeOpen: false });
    return outcome;
  }

  rotate() {
    this.set({ heldSideways: !this.state.heldSideways });
    this.followRotation();
  }

  /** One reading of the accelerometer, in m/s² with gravity. */
  accelerate(x: number, y: number, z: number) {
    if (this.state.hasAccelerometer) this.listenerFor('motion')?.motion(x, y, z);
  }

  /** An adult's firm shake over the next second: three times to and fro, read at 50 Hz. */
  shake() {
    for (let ms = 0; ms <= 1000; ms += 20) {
      const x = 3 * GRAVITY * Math.sin((ms / 1000) * 3 * 2 * Math.PI);
      this.timeline.after(ms, () => this.accelerate(x, GRAVITY, 0));
    }
  }

  moveWallClock(byMs: number) {
    this.set({ bootedAt: this.state.bootedAt + byMs });
  }

  /**
   * Our process dies with no warning, even from inside one of the engine's own calls. Android starts
   * it again for a running service, at the next `advance`.
   */
  kill() {
    const hadShield = this.shielded;
    this.ours = noHoldings();
    if (hadShield) this.noteUse();
    this.showWindow(null);
    this.apps.sendToBack(packages.ours);
    this.deaths.emit();
    this.timeline.after(0, () => {
      if (this.state.accessibility === 'running' && !this.ours.engine) this.startProcess();
    });
  }

  showWindow(window: OverlayWindow | null) {
    // The timeout counts from the last moment at which a shield kept the screen awake.
    if (this.shielded) this.noteUse();
    this.ours.window = window;
    this.changed.emit({});
    this.followRotation();
  }

  private followRotation() {
    if (!this.ours.window?.holdRotation) this.set({ landscape: this.state.heldSideways });
  }

  private startProcess() {
    const engine = createEngine(createHost(this, this.storage));
    this.ours.engine = engine;
    engine.start();
    return engine;
  }
}
