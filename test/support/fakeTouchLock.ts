import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Clock } from '../../src/ports/clock';
import type { EndReason, JournalRecord } from '../../src/ports/journal';
import type { OverlayConfig, Plan } from '../../src/ports/plan';
import type {
  AppRequest,
  LockEvent,
  LockStatus,
  Outcome,
  TouchLock,
} from '../../src/ports/touchLock';
import { localDate } from '../../src/rules/calendar';

/**
 * The native module as an event emitter. It has no gestures and no timer: a test says what happened,
 * with `catchTaps`, `tick` and `end`, and makes it refuse by setting `refusal`.
 */
export class FakeTouchLock extends EventEmitter<{ event: [LockEvent] }> implements TouchLock {
  status: LockStatus = {
    state: 'hidden',
    momentId: null,
    practice: false,
    sessionId: null,
    secondsLeft: null,
    counted: {},
    tally: { absorbed: 0, departures: 0, returns: 0, panels: 0 },
  };
  plan: Plan | null = null;
  config: OverlayConfig | null = null;
  journal: JournalRecord[] = [];
  request: AppRequest | null = null;
  refusal: Outcome | null = null;
  private open: JournalRecord | null = null;

  constructor(private readonly clock: Clock) {
    super();
  }

  placeOverlay = (config: OverlayConfig) =>
    this.attempt(this.status.state !== 'locked', () => {
      this.config = config;
      this.change({ state: 'placed', momentId: config.momentId, practice: config.practice });
      if (config.lockAtOnce) this.begin();
    });

  lock = () => this.attempt(this.status.state === 'placed', () => this.begin());

  unlock = () => this.attempt(this.status.state === 'locked', () => this.end('unlock'));

  removeOverlay = () =>
    this.attempt(this.status.state !== 'hidden', () => {
      if (this.status.state === 'locked') this.end('unlock');
      this.change({ state: 'hidden', momentId: null, practice: false });
    });

  subscribe = (listener: (event: LockEvent) => void) => {
    this.on('event', listener);
    return () => void this.off('event', listener);
  };

  getStatus = () => Promise.resolve(this.status);

  setPlan = (plan: Plan) => {
    this.plan = plan;
    return Promise.resolve<Outcome>('done');
  };

  readJournal = () => Promise.resolve([...this.journal, ...(this.open ? [this.open] : [])]);

  acknowledge = (recordIds: string[]) => {
    const done = new Set(recordIds);
    this.journal = this.journal.filter((record) => !done.has(record.id));
    return Promise.resolve();
  };

  takeRequest = () => {
    const { request } = this;
    this.request = null;
    return Promise.resolve(request);
  };

  change(status: Partial<LockStatus>) {
    this.status = { ...this.status, ...status };
    this.emit('event', { type: 'statusChanged' });
  }

  catchTaps(count: number) {
    if (this.open) this.open = { ...this.open, tapsCaught: this.open.tapsCaught + count };
    for (let tap = 0; tap < count; tap++) this.emit('event', { type: 'tapCaught' });
  }

  tick(secondsLeft: number) {
    this.status = { ...this.status, secondsLeft };
    this.emit('event', { type: 'timerTick', secondsLeft });
  }

  end(reason: EndReason) {
    if (this.open) {
      const durationMs = this.clock.now() - this.open.lockedAt;
      this.journal.push({
        ...this.open,
        id: randomUUID(),
        kind: 'ended',
        durationMs,
        endReason: reason,
      });
    }
    this.open = null;
    const unlocked = reason === 'unlock' || reason === 'emergency';
    const ghostStays =
      unlocked || (reason === 'timer' && this.config?.endAction === 'restoreTouch');
    this.change({ state: ghostStays ? 'placed' : 'hidden', sessionId: null, secondsLeft: null });
    if (unlocked) this.emit('event', { type: 'unlocked', reason });
    this.emit('event', { type: 'ended', reason });
  }

  private attempt(makesSense: boolean, act: () => void) {
    const outcome = makesSense ? (this.refusal ?? 'done') : 'ignored';
    if (outcome === 'done') act();
    return Promise.resolve(outcome);
  }

  private begin() {
    const { plan, config } = this;
    const now = this.clock.now();
    const counted = { ...this.status.counted };
    if (plan && config && !config.practice) {
      const today = localDate(now, this.clock.zone());
      if (now >= (plan.premiumUntil ?? 0)) counted[today] = (counted[today] ?? 0) + 1;
      const { momentId, keepCall, soundOnScreenOff } = config;
      const traits = { momentId, keepCall, soundOnScreenOff };
      this.open = journalRecord({
        ...traits,
        childId: plan.childId,
        lockedAt: now,
        endReason: null,
      });
    }
    this.change({ state: 'locked', sessionId: this.open?.sessionId ?? null, counted });
  }
}

type RecordFields = Partial<JournalRecord> & Pick<JournalRecord, 'childId' | 'lockedAt'>;

/** Of a Session that ended by an unlock, unless the fields say otherwise. */
export const journalRecord = (fields: RecordFields): JournalRecord => ({
  version: 1,
  id: randomUUID(),
  kind: fields.endReason === null ? 'heartbeat' : 'ended',
  sessionId: randomUUID(),
  momentId: null,
  startedAt: fields.lockedAt,
  durationMs: 0,
  tapsCaught: 0,
  keepCall: false,
  soundOnScreenOff: false,
  endReason: 'unlock',
  ...fields,
});
