import { clamp } from './clamp';
import { maxVolume } from './state';
import type { System } from './system';
import { Timer } from './timeline';

export type VolumeKey = 'volumeDown' | 'volumeUp';

const firstRepeatMs = 500;
const repeatMs = 50;
const panelMs = 3000;

/**
 * The engine filters a key's down and up. Android makes the repeats after that filter, so a key
 * whose down got through goes on changing the volume until its up gets through as well.
 */
export class VolumeKeys {
  private readonly held = new Set<VolumeKey>();
  private repeating: VolumeKey | null = null;
  private readonly repeat: Timer;
  private readonly panel: Timer;

  constructor(private readonly system: System) {
    this.repeat = new Timer(system.timeline, () => this.step(repeatMs));
    this.panel = new Timer(system.timeline, () => system.set({ volumePanelOpen: false }));
    system.changed.subscribe(({ screenOn }) => {
      if (screenOn === false) this.repeating = null;
    });
  }

  down(key: VolumeKey) {
    if (this.held.has(key)) return;
    this.held.add(key);
    this.system.noteUse();
    if (this.consumed(key, true)) return;
    this.repeating = key;
    this.step(firstRepeatMs);
  }

  up(key: VolumeKey) {
    if (!this.held.delete(key) || this.consumed(key, false)) return;
    if (this.repeating === key) this.repeating = null;
  }

  private consumed(key: VolumeKey, down: boolean) {
    return this.system.state.screenOn && this.system.listenerFor('keys')?.key(key, down);
  }

  private step(nextInMs: number) {
    const { system, repeating } = this;
    if (!repeating) return;
    this.repeat.set(system.now + nextInMs);
    const { volume, screenOn, player, call, inVideoCall, alarmSounding } = system.state;
    // A ring, a call and an alarm each have a stream of their own, which takes the keys.
    if (call === 'none' && !inVideoCall && !alarmSounding && (screenOn || player)) {
      const stepped = volume + (repeating === 'volumeUp' ? 1 : -1);
      system.set({ volume: clamp(stepped, 0, maxVolume) });
    }
    if (screenOn) this.showPanel();
  }

  private showPanel() {
    this.panel.set(this.system.now + panelMs);
    if (this.system.state.volumePanelOpen) return;
    this.system.set({ volumePanelOpen: true });
    this.system.announceWindow('volumePanel');
  }
}
