import type { Point, TouchPhase } from '../engine/types';
import { packages } from '../model/packages';
import type { PretendPhone } from '../model/pretendPhone';
import type { Step } from './format';
import { lockedPhone } from './lockedPhone';

const tapMs = 80;

/** Asked of a phone of its own, since a scenario's may be showing no ghost at the time. */
function ghostCentre(landscape: boolean): Point {
  const { scene } = lockedPhone({}, { landscape, heldSideways: landscape });
  const ghost = scene.find(({ id }) => id === 'ghost')?.rect;
  if (!ghost) throw new Error('The engine drew no ghost.');
  return { x: ghost.left + ghost.width / 2, y: ghost.top + ghost.height / 2 };
}

const centres = { upright: ghostCentre(false), sideways: ghostCentre(true) };

const clamp = (value: number, limit: number) => Math.min(Math.max(value, 0), limit);

/** Does a scenario's steps to a phone. */
export class Performer {
  touchesLeaked = 0;
  private taps = 0;

  constructor(private readonly phone: PretendPhone) {}

  perform(step: Step): void {
    const { phone } = this;
    switch (step.do) {
      case 'tap':
        return this.tap(this.onScreen(step));
      case 'down':
      case 'move':
      case 'up':
        return this.touch(step.do, step.finger, this.onScreen(step));
      case 'keyDown':
        return phone.keys.down(step.key);
      case 'keyUp':
        return phone.keys.up(step.key);
      case 'back':
      case 'home':
      case 'recents':
      case 'shade':
        return phone.navigate(step.do);
      case 'power':
        return phone.power.press();
      case 'enterPin':
        return phone.power.enterPin();
      case 'open':
        return step.app === 'keyboard'
          ? phone.set({ keyboardOpen: true })
          : phone.apps.open(packages[step.app]);
      case 'ring':
        return phone.calls.ring();
      case 'stopRinging':
        return phone.calls.hangUp();
      case 'rotate':
        return phone.rotate();
      case 'setClock':
        return phone.moveWallClock(step.byMs);
      case 'revoke':
        return phone.set(
          step.permission === 'overlay' ? { overlay: false } : { accessibility: 'off' },
        );
      case 'kill':
        return phone.kill();
    }
  }

  private onScreen({ x, y }: Point): Point {
    const { display, state } = this.phone;
    const centre = state.landscape ? centres.sideways : centres.upright;
    return { x: clamp(centre.x + x, display.width), y: clamp(centre.y + y, display.height) };
  }

  private tap(point: Point) {
    // The fingers that a scenario names are never negative.
    const finger = -++this.taps;
    this.touch('down', finger, point);
    this.phone.timeline.after(tapMs, () => this.touch('up', finger, point));
  }

  private touch(phase: TouchPhase, finger: number, { x, y }: Point) {
    const { phone } = this;
    const receiver = phone.touch(phase, finger, x, y);
    if (phase !== 'down' || receiver !== 'foreground' || phone.foreground !== packages.video)
      return;
    const { state } = phone.engine.getStatus();
    if (state === 'locked' || state === 'ending') this.touchesLeaked += 1;
  }
}
