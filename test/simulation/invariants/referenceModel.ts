import { DateTime } from 'luxon';
import type { PretendPhone } from '../../../dev/model/pretendPhone';
import type { EndReason } from '../../../src/ports/journal';
import type { Plan } from '../../../src/ports/plan';
import { MINUTE, SECOND } from '../../support/time';
import type { SimulatedDisk } from '../simulatedDisk';

export const MAX_LOSS_MS = 30 * SECOND;
const FREE_RELOCK_MS = MINUTE;

/** Times are monotonic, except `lockedAtWallMs`. */
export interface ExpectedSession {
  id: string;
  childId: string;
  lockedAtWallMs: number;
  zone: string;
  startedAt: number;
  endedAt: number | null;
  endReason: EndReason | null;
  tapTimes: number[];
  /** The date whose quota it used. Null with Premium and for a free relock. */
  quotaDate: string | null;
  /** The time of its last complete journal write. */
  persistedAt: number | null;
  /** The time of the first write after `persistedAt` that a full disk rejected. */
  rejectedAt: number | null;
  /** The process was killed before its final record was persisted. */
  isTruncated: boolean;
  /** If it is truncated, history must cover it up to this time. Null if it was never persisted. */
  durableUntil: number | null;
}

/**
 * The expected history, built from observed shields, touches, clocks, kills and write results. It
 * uses none of the app's rules and reads no value from a journal record.
 */
export class ReferenceModel {
  readonly sessions: ExpectedSession[] = [];
  /** A Practice lock is active without being in `sessions`. */
  activeLock: ExpectedSession | null = null;
  isPractice = false;
  /** The plan that the engine last received, or loaded at start-up. */
  plan: Plan | null = null;
  /** A full disk has rejected a journal write, and none has succeeded since. */
  isJournalStale = false;
  private persistedPlan: Plan | null = null;
  private pendingSessionId: string | null = null;
  private lastUnlockAt = -Infinity;

  constructor(
    private readonly phone: PretendPhone,
    disk: SimulatedDisk,
  ) {
    disk.generatedIds.subscribe((sessionId) => (this.pendingSessionId = sessionId));
    disk.engineWrites.subscribe((file, text, isComplete) => {
      if (file === 'journal') this.recordJournalWrite(text, isComplete);
      else this.recordPlanWrite(text, isComplete);
    });
    phone.changed.subscribe(() => {
      if (phone.shielded && this.pendingSessionId) this.startLock(this.pendingSessionId);
    });
    phone.lockEvents.subscribe((event) => {
      if (event.type === 'unlocked' && !this.isPractice) this.lastUnlockAt = phone.now;
      if (event.type === 'ended') this.endLock(event.reason);
    });
    phone.deaths.subscribe(() => this.recordKill());
  }

  get localDate() {
    return DateTime.fromMillis(this.phone.wallMs, { zone: this.phone.state.zone }).toISODate();
  }

  get isPremium() {
    return this.phone.wallMs < (this.plan.premiumUntil ?? 0);
  }

  getQuotaUsage(date: string) {
    return this.sessions.filter(({ quotaDate }) => quotaDate === date).length;
  }

  private startLock(id: string) {
    const { now, wallMs, state } = this.phone;
    const isExempt = this.isPractice || this.isPremium || now - this.lastUnlockAt <= FREE_RELOCK_MS;
    this.pendingSessionId = null;
    this.activeLock = {
      id,
      childId: this.plan.childId,
      lockedAtWallMs: wallMs,
      zone: state.zone,
      startedAt: now,
      endedAt: null,
      endReason: null,
      tapTimes: [],
      quotaDate: isExempt ? null : this.localDate,
      persistedAt: null,
      rejectedAt: null,
      isTruncated: false,
      durableUntil: null,
    };
    if (this.isPractice) return;
    this.sessions.push(this.activeLock);
    this.lastUnlockAt = -Infinity;
  }

  private endLock(endReason: EndReason) {
    if (this.activeLock) Object.assign(this.activeLock, { endedAt: this.phone.now, endReason });
    this.activeLock = null;
  }

  /** The sessions whose latest state is only in the engine's memory. */
  private getUnpersistedSessions() {
    return this.sessions.filter(
      (session) =>
        session === this.activeLock || (session.rejectedAt !== null && !session.isTruncated),
    );
  }

  private recordPlanWrite(text: string, isComplete: boolean) {
    this.plan = JSON.parse(text);
    if (isComplete) this.persistedPlan = this.plan;
  }

  private recordJournalWrite(text: string, isComplete: boolean) {
    const { now, state } = this.phone;
    const written = this.getUnpersistedSessions().filter(({ id }) => text.includes(`"${id}"`));
    for (const session of written) {
      if (isComplete) Object.assign(session, { persistedAt: now, rejectedAt: null });
      else if (state.diskFull) session.rejectedAt ??= now;
    }
    if (isComplete || state.diskFull) this.isJournalStale = !isComplete;

    // A lock that uses the quota must not start unless its first record is persisted.
    if (!isComplete && this.activeLock?.quotaDate && this.activeLock.persistedAt === null) {
      this.sessions.pop();
      this.activeLock = null;
    }
  }

  private recordKill() {
    for (const session of this.getUnpersistedSessions()) {
      session.isTruncated = true;
      if (session.persistedAt === null) continue;
      // A full disk stores nothing, so the loss is then measured from the first rejected write.
      session.durableUntil = (session.rejectedAt ?? this.phone.now) - MAX_LOSS_MS;
    }
    this.endLock('crash');
    this.plan = this.persistedPlan;
    this.lastUnlockAt = -Infinity;
  }
}
