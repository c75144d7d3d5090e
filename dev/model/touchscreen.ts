import type { Rect, TouchPhase } from '../engine/types';
import { isPlayer } from './packages';
import type { System } from './system';

/** Who got a touch. `foreground` is the app in front, or the lock screen. */
export type Receiver = 'overlay' | 'shade' | 'foreground' | 'nobody';

interface Contact {
  receiver: Receiver;
  captured: boolean;
  x: number;
  y: number;
}

const contains = ({ left, top, width, height }: Rect, x: number, y: number) =>
  x >= left && x <= left + width && y >= top && y <= top + height;

/** A finger belongs to the window that it came down in, wherever it goes next. */
export class Touchscreen {
  private readonly contacts = new Map<number, Contact>();

  constructor(private readonly system: System) {
    system.changed.subscribe((changes) => {
      if ('landscape' in changes || 'screenOn' in changes) this.cancelAll();
      else this.loseOrphans();
    });
  }

  touch(phase: TouchPhase, finger: number, x: number, y: number, atMs: number): Receiver {
    if (phase === 'down') this.land(finger, x, y);
    const contact = this.contacts.get(finger);
    if (!contact) return 'nobody';
    contact.x = x;
    contact.y = y;
    if (phase === 'up' || phase === 'cancel') this.contacts.delete(finger);
    this.system.noteUse();
    const { receiver } = contact;
    if (receiver === 'overlay') this.system.ours.engine?.touch(phase, finger, x, y, atMs);
    else if (receiver === 'foreground' && phase === 'down') this.togglePlayer();
    return receiver;
  }

  private get capturing() {
    return !this.system.state.swipesEscape && (this.system.ours.window?.captureTouches ?? false);
  }

  private land(finger: number, x: number, y: number) {
    this.cancel(finger);
    const { state, ours } = this.system;
    if (!state.screenOn) return;
    const captured = this.capturing;
    const beneath = state.shadeOpen ? 'shade' : 'foreground';
    const onOverlay = captured || (ours.window !== null && contains(ours.window.frame, x, y));
    this.contacts.set(finger, { receiver: onOverlay ? 'overlay' : beneath, captured, x, y });
  }

  private togglePlayer() {
    const { foreground, state } = this.system;
    if (!isPlayer(foreground)) return;
    this.system.set({ player: state.player === foreground ? null : foreground });
  }

  private cancel(finger: number) {
    const contact = this.contacts.get(finger);
    if (contact) this.touch('cancel', finger, contact.x, contact.y, this.system.now);
  }

  private cancelAll() {
    for (const finger of this.contacts.keys()) this.cancel(finger);
  }

  /** Once its window or the capture is gone, the rest of a touch goes nowhere: not even its end. */
  private loseOrphans() {
    for (const contact of this.contacts.values()) {
      const orphaned = contact.captured ? !this.capturing : !this.system.ours.window;
      if (contact.receiver === 'overlay' && orphaned) contact.receiver = 'nobody';
    }
  }
}
