import { DateTime } from 'luxon';
import type { Plan } from '../ports/plan';
import { nextStrikeOf } from './calendar';
import type { BedtimeMode } from './settings';

export const bedtimeHours = { from: 19, until: 7 };

export const bedtimeSpans: Record<BedtimeMode, Plan['bedtime']> = {
  off: { from: 0, until: 0 },
  auto: { from: bedtimeHours.from * 60, until: bedtimeHours.until * 60 },
  always: { from: 0, until: 24 * 60 },
};

export function isBedtime(mode: BedtimeMode, now: number, zone: string) {
  if (mode !== 'auto') return mode === 'always';
  const { hour } = DateTime.fromMillis(now, { zone });
  return hour >= bedtimeHours.from || hour < bedtimeHours.until;
}

export const nextBedtimeSwitch = (now: number, zone: string) =>
  Math.min(nextStrikeOf(bedtimeHours.from, now, zone), nextStrikeOf(bedtimeHours.until, now, zone));
