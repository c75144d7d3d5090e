import type { PretendPhone } from '../../../dev/model/pretendPhone';
import type { VolumeKey } from '../../../dev/model/volumeKeys';
import { SECOND } from '../../support/time';
import type { Counters } from '../counters';
import type { CheckInvariant } from './definitions';
import type { ReferenceModel } from './referenceModel';

const RESTORE_TIMEOUT_MS = 2 * SECOND;

/** Checks that volume lowered by a fade or an emergency hold is restored once the phone is usable. */
export class VolumeMonitor {
  /** The volume to be restored, or 0 if no restore is pending. */
  private expectedVolume = 0;
  private previousVolume: number;
  private volumeAtKeyDown = 0;
  private heldKey: VolumeKey | null = null;
  /** The engine restores the level from before the fade, not one that volume-up set after it. */
  private isRaisedAfterLock = false;
  private usableSince: number | null = null;

  constructor(
    private readonly phone: PretendPhone,
    private readonly model: ReferenceModel,
    private readonly counters: Counters,
    private readonly checkInvariant: CheckInvariant,
  ) {
    this.previousVolume = phone.state.volume;
    phone.changed.subscribe(() => this.updateState());
    phone.lockEvents.subscribe((event) => {
      const isEmergencyUnlock = event.type === 'ended' && event.reason === 'emergency';
      if (isEmergencyUnlock) this.expectedVolume = this.volumeAtKeyDown;
    });
    phone.deaths.subscribe(() => {
      // On a full disk, the volume to restore was only in the memory of the killed process.
      if (model.isJournalStale) this.expectedVolume = 0;
    });
  }

  recordHeldKey(key: VolumeKey | null) {
    this.heldKey = key;
    this.usableSince = null;
    if (key === null) return;
    this.volumeAtKeyDown = this.phone.state.volume;
    this.updateState();
  }

  checkInvariants() {
    const { now, state } = this.phone;
    this.usableSince = this.isPhoneUsable ? (this.usableSince ?? now) : null;
    const isRestoreDue = this.usableSince !== null && now - this.usableSince >= RESTORE_TIMEOUT_MS;
    if (this.expectedVolume === 0 || !isRestoreDue) return;

    const details = { actual: state.volume, expected: this.expectedVolume };
    this.checkInvariant('volumeRestored', state.volume >= this.expectedVolume, details);
    this.counters.increment('volume restores');
    this.expectedVolume = 0;
  }

  private updateState() {
    const { volume } = this.phone.state;
    if (this.model.activeLock) {
      // The volume limit of a new lock may lower a restored volume.
      this.expectedVolume = 0;
      this.isRaisedAfterLock = false;
    } else if (this.heldKey) {
      // Once the volume is restored, a key may lower it again.
      if (volume >= this.expectedVolume) this.expectedVolume = 0;
      if (this.heldKey === 'volumeUp' && volume > this.previousVolume)
        this.isRaisedAfterLock = true;
    } else if (volume < this.previousVolume) {
      if (!this.isRaisedAfterLock) {
        this.expectedVolume = Math.max(this.expectedVolume, this.previousVolume);
      }
      this.isRaisedAfterLock = false;
    }
    if (!this.isPhoneUsable) this.usableSince = null;
    this.previousVolume = volume;
  }

  private get isPhoneUsable() {
    const { state, ours, shielded } = this.phone;
    const isLocked = shielded || this.model.activeLock !== null || state.keyguardLocked;
    return state.screenOn && !isLocked && !this.heldKey && ours.engine !== null;
  }
}
