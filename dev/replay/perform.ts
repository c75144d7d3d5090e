import type { Point, TouchPhase } from '../engine/types';
import { clamp } from '../model/clamp';
import { getRectCenter } from '../model/geometry';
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
  return getRectCenter(ghost);
}

const centres = { upright: ghostCentre(false), sideways: ghostCentre(true) };

/** Does a scenario's steps to a phone. */
export class Performer {
  touchesLeaked = 0;
  private taps = 0;

  constructor(private readonly phone: PretendPhone) {}

  perform(step: Step) {
    const { phone } = this;
    switch (step.do) {
      case 'tap':
        this.tap(this.onScreen(step));
        break;
      case 'down':
      case 'move':
      case 'up':
        this.touch(step.do, step.finger, this.onScreen(step));
        break;
      case 'keyDown':
        phone.keys.down(step.key);
        break;
      case 'keyUp':
        phone.keys.up(step.key);
        break;
      case 'back':
      case 'home':
      case 'recents':
      case 'shade':
        phone.navigate(step.do);
        break;
      case 'power':
        phone.power.press();
        break;
      case 'enterPin':
        phone.power.enterPin();
        break;
      case 'open':
        if (step.app === 'keyboard') phone.set({ keyboardOpen: true });
        else phone.apps.open(packages[step.app]);
        break;
      case 'ring':
        phone.calls.ring();
        break;
      case 'stopRinging':
        phone.calls.hangUp();
        break;
      case 'rotate':
        phone.rotate();
        break;
      case 'setClock':
        phone.moveWallClock(step.byMs);
        break;
      case 'revoke':
        phone.set(step.permission === 'overlay' ? { overlay: false } : { accessibility: 'off' });
        break;
      case 'kill':
        phone.kill();
        break;
    }
  }

  private onScreen({ x, y }: Point): Point {
    const { display, state } = this.phone;
    const centre = state.landscape ? centres.sideways : centres.upright;
    return { x: clamp(centre.x + x, 0, display.width), y: clamp(centre.y + y, 0, display.height) };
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
