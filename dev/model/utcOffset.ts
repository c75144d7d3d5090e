import { IANAZone } from 'luxon';

const quarterHourMs = 900_000;
let latest = { zone: '', quarter: NaN, offsetMs: 0 };

/** Looking up a zone costs more than a step of the engine, and clocks change only on a quarter hour. */
export function utcOffsetMs(zone: string, wallMs: number) {
  const quarter = Math.floor(wallMs / quarterHourMs);
  if (zone !== latest.zone || quarter !== latest.quarter) {
    latest = { zone, quarter, offsetMs: IANAZone.create(zone).offset(wallMs) * 60_000 };
  }
  return latest.offsetMs;
}
