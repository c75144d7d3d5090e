import { inspect } from 'node:util';
import { SeededRandom } from '../../dev/inputModels/seededRandom';
import { PretendPhone } from '../../dev/model/pretendPhone';
import type { Data } from '../../src/data';
import { Counters } from './counters';
import { type CheckInvariant, invariants } from './invariants/definitions';
import { checkHeartbeatAge, checkHistory } from './invariants/history';
import { LockMonitor } from './invariants/lockMonitor';
import { QuotaMonitor } from './invariants/quotaMonitor';
import { ReferenceModel } from './invariants/referenceModel';
import { VolumeMonitor } from './invariants/volumeMonitor';
import { SimulatedApp } from './simulatedApp';
import { SimulatedDisk } from './simulatedDisk';
import { generatePhoneState } from './workload/phoneState';

const TRACE_LENGTH = 30;

/** One phone with the real engine and data layer. The invariants are checked after each step. */
export class Simulation {
  readonly counters = new Counters();
  readonly random: SeededRandom;
  readonly disk: SimulatedDisk;
  readonly phone: PretendPhone;
  readonly app: SimulatedApp;
  readonly model: ReferenceModel;
  readonly monitors: { lock: LockMonitor; volume: VolumeMonitor; quota: QuotaMonitor };
  stepCount = 0;
  private readonly trace: { wallMs: number; description: string }[] = [];
  private violation: Error | null = null;

  constructor(readonly seed: number) {
    this.random = new SeededRandom(seed);
    this.disk = new SimulatedDisk(() => this.phone, this.random, this.counters);
    this.phone = new PretendPhone(generatePhoneState(this.random), this.disk);
    this.app = new SimulatedApp(this.phone, this.disk);
    this.model = new ReferenceModel(this.phone, this.disk);
    this.monitors = {
      lock: new LockMonitor(this.phone, this.model, this.counters, this.checkInvariant),
      volume: new VolumeMonitor(this.phone, this.model, this.counters, this.checkInvariant),
      quota: new QuotaMonitor(this.phone, this.model, this.disk, this.checkInvariant),
    };
    this.phone.deaths.subscribe(() => this.counters.increment('process kills'));
  }

  /** The engine catches what its host throws, so a violation is thrown at the end of the step. */
  readonly checkInvariant: CheckInvariant = (name, condition, details) => {
    if (condition) return;
    const context = inspect(details ?? this.phone.ours.window, { depth: 3 });
    this.violation ??= new Error(`Invariant violated: ${invariants[name]}\n${context}`);
  };

  runStep(description: string, action?: () => unknown) {
    this.stepCount++;
    this.trace.push({ wallMs: this.phone.wallMs, description });
    if (this.trace.length > TRACE_LENGTH) this.trace.shift();

    action?.();

    this.monitors.lock.checkInvariants();
    this.monitors.volume.checkInvariants();
    this.monitors.quota.checkInvariants();
    checkHeartbeatAge(this);
    if (this.violation) throw this.violation;
  }

  /** Resolves with undefined if an injected fault or a Premium limit stopped `task`. */
  async runAppStep<Result>(description: string, task: (data: Data) => Promise<Result>) {
    const result = await this.app.runTask(task);
    this.runStep(description);
    return result;
  }

  advanceTime(durationMs: number) {
    this.runStep(`advance ${durationMs} ms`, () => this.phone.advance(durationMs));
  }

  /** Resolves with true if the sync succeeded, in which case the database has been checked. */
  syncDatabase() {
    return this.runAppStep('sync', async (data) => {
      await data.sync({ waitForStore: true });
      await checkHistory(this);
      this.counters.increment('database checks');
      return true;
    });
  }

  formatTrace() {
    return this.trace
      .map(({ wallMs, description }) => `${new Date(wallMs).toISOString()} ${description}`)
      .join('\n');
  }
}
