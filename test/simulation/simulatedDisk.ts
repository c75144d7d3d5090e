import type { StoredFile } from '../../dev/engine/types';
import type { SeededRandom } from '../../dev/inputModels/seededRandom';
import type { PretendPhone } from '../../dev/model/pretendPhone';
import { Signal } from '../../dev/model/signal';
import type { Counters } from './counters';

export const killTimings = ['before', 'during', 'after'] as const;
type KillTiming = (typeof killTimings)[number];

/** How much of a write is persisted. */
type WriteExtent = 'none' | 'partial' | 'complete';

/** The engine's storage, and the fault injection point for its writes and the database's. */
export class SimulatedDisk {
  readonly engineWrites = new Signal<[file: StoredFile, text: string, isComplete: boolean]>();
  readonly generatedIds = new Signal<[sessionId: string]>();
  writeCount = 0;
  private readonly files: Partial<Record<StoredFile, string>> = {};
  private idCount = 0;
  private scheduledKill: { writeNumber: number; timing: KillTiming } | null = null;

  constructor(
    private readonly getPhone: () => PretendPhone,
    private readonly random: SeededRandom,
    private readonly counters: Counters,
  ) {}

  /** Kills the process at a future write. A `writeOffset` of 1 is the next write. */
  scheduleKill(writeOffset: number, timing: KillTiming) {
    this.scheduledKill = { writeNumber: this.writeCount + writeOffset, timing };
  }

  cancelKill() {
    this.scheduledKill = null;
  }

  /** Calls `persist` with the extent that the active faults allow. Returns true on success. */
  performWrite(target: StoredFile | 'database', persist: (extent: WriteExtent) => void) {
    const phone = this.getPhone();
    this.writeCount++;
    const kill = this.writeCount === this.scheduledKill?.writeNumber ? this.scheduledKill : null;

    let extent: WriteExtent = 'complete';
    if (kill?.timing === 'before') extent = 'none';
    else if (kill?.timing === 'during' || phone.state.diskFull) extent = 'partial';
    persist(extent);

    if (phone.state.diskFull) this.counters.increment(`disk full at ${target} write`);
    if (kill) {
      this.counters.increment(`kill ${kill.timing} ${target} write`);
      phone.kill();
    }
    return !kill && extent === 'complete';
  }

  read(file: StoredFile) {
    return this.files[file] ?? null;
  }

  /** Atomic, as on Android: an incomplete write leaves the previous contents. */
  replace(file: StoredFile, text: string) {
    return this.performWrite(file, (extent) => {
      if (extent === 'complete') this.files[file] = text;
      this.engineWrites.emit(file, text, extent === 'complete');
    });
  }

  append(file: StoredFile, text: string) {
    return this.performWrite(file, (extent) => {
      let length = extent === 'complete' ? text.length : 0;
      if (extent === 'partial') {
        length = this.random.nextInt(1, text.length - 1);
        this.counters.increment('torn records');
      }
      this.files[file] = (this.files[file] ?? '') + text.slice(0, length);
      this.engineWrites.emit(file, text, extent === 'complete');
    });
  }

  newId() {
    const sessionId = `session-${++this.idCount}`;
    this.generatedIds.emit(sessionId);
    return sessionId;
  }
}
