import type { Apps } from './apps';
import { packages } from './packages';
import type { System } from './system';

/** Telephone calls and the alarm clock: a sound starts, then its screen comes to the front. */
export class Calls {
  constructor(
    private readonly system: System,
    private readonly apps: Apps,
  ) {}

  ring() {
    this.begin('ringing');
  }

  dial() {
    this.begin('connected');
  }

  answer() {
    if (this.system.state.call === 'ringing') this.system.set({ call: 'connected' });
  }

  /** Ends the call, whether it was answered or is still ringing. */
  hangUp() {
    if (this.system.state.call === 'none') return;
    this.system.noteUse();
    this.system.set({ call: 'none' });
    this.apps.close(packages.call);
  }

  soundAlarm() {
    this.system.set({ alarmSounding: true });
    this.apps.open(packages.alarm);
  }

  stopAlarm() {
    this.system.noteUse();
    this.system.set({ alarmSounding: false });
    this.apps.close(packages.alarm);
  }

  private begin(call: 'ringing' | 'connected') {
    if (this.system.state.call === 'none') this.system.set({ call });
    this.apps.open(packages.call);
  }
}
