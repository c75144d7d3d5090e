import { DateTime } from 'luxon';
import type { PretendPhone } from '../../../dev/model/pretendPhone';
import type { Allowance } from '../../../src/rules/quotaMachine';
import type { SimulatedDisk } from '../simulatedDisk';
import type { CheckInvariant } from './definitions';
import type { ReferenceModel } from './referenceModel';

const DAILY_QUOTA = 5;

const getWeekStart = (date: string) => DateTime.fromISO(date, { zone: 'utc' }).startOf('week');

/** Checks the daily quota and the weekly resets. */
export class QuotaMonitor {
  /** `isConfirmed` is false if a fault interrupted the command, which may or may not have committed. */
  private readonly resets: { date: string; isConfirmed: boolean }[] = [];
  private readonly installDate: string;
  private latestDate: string;
  private checkedSessionCount = 0;
  private checkedWriteCount = 0;

  constructor(
    private readonly phone: PretendPhone,
    private readonly model: ReferenceModel,
    private readonly disk: SimulatedDisk,
    private readonly checkInvariant: CheckInvariant,
  ) {
    this.installDate = model.localDate;
    this.latestDate = model.localDate;
  }

  /** Call before a change of clock or zone, because a week once reached has granted its reset. */
  recordCurrentDate() {
    if (this.model.localDate > this.latestDate) this.latestDate = this.model.localDate;
  }

  recordReset(isConfirmed: boolean) {
    this.resets.push({ date: this.model.localDate, isConfirmed });
    this.recordCurrentDate();
    const { weeks } = getWeekStart(this.latestDate).diff(getWeekStart(this.installDate), 'weeks');
    const confirmedResets = this.resets.filter((reset) => reset.isConfirmed);
    this.checkInvariant('quotaNotExceeded', confirmedResets.length <= weeks + 1, confirmedResets);
  }

  checkInvariants() {
    this.checkNewSessions();
    if (this.disk.writeCount > this.checkedWriteCount) this.checkEngineCounts();
    this.checkedWriteCount = this.disk.writeCount;
  }

  checkDisplayedQuota({ left }: Allowance) {
    const { min, max } = this.getRemainingBounds(this.model.localDate);
    this.checkInvariant('quotaNotExceeded', left <= max, { left, max });
    this.checkInvariant('noDoubleCounting', left >= min, { left, min });
  }

  private checkNewSessions() {
    const { sessions } = this.model;
    for (const { quotaDate } of sessions.slice(this.checkedSessionCount)) {
      if (quotaDate === null) continue;
      const remainingCount = this.getRemainingBounds(quotaDate).max;
      this.checkInvariant('quotaNotExceeded', remainingCount >= 0, { quotaDate, remainingCount });
    }
    this.checkedSessionCount = sessions.length;
  }

  private checkEngineCounts() {
    const counted = this.phone.ours.engine?.getStatus().counted ?? {};
    for (const [date, actual] of Object.entries(counted)) {
      const expected = this.model.getQuotaUsage(date);
      this.checkInvariant('noDoubleCounting', actual <= expected, { date, actual, expected });
      this.checkInvariant('quotaNotExceeded', actual >= expected, { date, actual, expected });
    }
  }

  private getRemainingBounds(date: string) {
    const resets = this.resets.filter((reset) => reset.date === date);
    const confirmedResets = resets.filter((reset) => reset.isConfirmed);
    const usage = this.model.getQuotaUsage(date);
    return {
      min: DAILY_QUOTA * (1 + confirmedResets.length) - usage,
      max: DAILY_QUOTA * (1 + resets.length) - usage,
    };
  }
}
