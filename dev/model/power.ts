import { isUrgent } from './packages';
import type { System } from './system';
import { Timer } from './timeline';

/** The screen, its timeout and the lock screen. */
export class Power {
  private readonly timeout: Timer;

  constructor(private readonly system: System) {
    this.timeout = new Timer(system.timeline, () => this.checkTimeout());
    this.checkTimeout();
    system.changed.subscribe((changes) => {
      if (!('screenOn' in changes || 'screenTimeoutMs' in changes)) return;
      system.noteUse();
      this.checkTimeout();
    });
  }

  press() {
    if (this.system.state.screenOn) this.turnOff();
    else this.system.set({ screenOn: true });
  }

  turnOff() {
    this.system.set({
      screenOn: false,
      keyguardLocked: this.system.state.lockScreen,
      secureCamera: false,
      shadeOpen: false,
      keyboardOpen: false,
      volumePanelOpen: false,
    });
  }

  /** Nobody can type on a dark screen, or through a shield. */
  enterPin() {
    const { state, shielded } = this.system;
    if (!state.screenOn || !state.keyguardLocked || shielded) return;
    this.system.noteUse();
    this.system.set({ keyguardLocked: false, shadeOpen: false, keyboardOpen: false });
  }

  /** Looks again when the timeout could next be up, so that a touch costs no rescheduling. */
  private checkTimeout() {
    const { system } = this;
    const { screenOn, screenTimeoutMs, inVideoCall } = system.state;
    if (!screenOn || screenTimeoutMs === null) return;
    if (system.shielded || inVideoCall || isUrgent(system.foreground)) system.noteUse();
    const due = system.lastUsedAt + screenTimeoutMs;
    if (due > system.now) this.timeout.set(due);
    else this.turnOff();
  }
}
