import type { EndReason, JournalRecord } from '../ports/journal';
import { MINUTE_MS } from './calendar';

const CALM_MS = 2 * MINUTE_MS;

export const sessionKinds = ['watching', 'call', 'listening'] as const;
export type SessionKind = (typeof sessionKinds)[number];

/** What a journal record or a file from another phone says about a Session. */
export interface SessionReport {
  id: string;
  childId: string;
  momentId: string | null;
  kind: SessionKind;
  startedAt: number;
  lockedAt: number;
  /** The end, or the latest heartbeat while it is open. */
  lockedUntil: number;
  endReason: EndReason | null;
  tapsCaught: number;
}

export interface Session extends SessionReport {
  endedAt: number | null;
  calmEnd: boolean;
}

function kindOf({ keepCall, soundOnScreenOff }: JournalRecord): SessionKind {
  if (keepCall) return 'call';
  return soundOnScreenOff ? 'listening' : 'watching';
}

export const reportOf = (record: JournalRecord): SessionReport => ({
  id: record.sessionId,
  childId: record.childId,
  momentId: record.momentId,
  kind: kindOf(record),
  startedAt: record.startedAt,
  lockedAt: record.lockedAt,
  lockedUntil: record.lockedAt + record.durationMs,
  endReason: record.endReason,
  tapsCaught: record.tapsCaught,
});

/** `crash` is only the engine's guess at an ending that it lost, so a real one replaces it. */
const betterEnding = (known: EndReason | null, reported: EndReason | null) =>
  known === null || known === 'crash' ? (reported ?? known) : known;

/** A Session only ever grows, so reports can come twice or out of order. */
export const combineReports = (known: SessionReport, report: SessionReport): SessionReport => ({
  ...known,
  momentId: known.momentId ?? report.momentId,
  lockedUntil: Math.max(known.lockedUntil, report.lockedUntil),
  tapsCaught: Math.max(known.tapsCaught, report.tapsCaught),
  endReason: betterEnding(known.endReason, report.endReason),
});

/** An emergency unlock before this instant has no bearing on whether that ending was calm. */
export const calmFrom = (endedAt: number) => endedAt - CALM_MS;

/** Takes the stored emergency unlocks too, since a relock makes a new Session of the same timer. */
export function judgeEndings(reports: SessionReport[], stored: SessionReport[]): Session[] {
  const byEnd = (a: SessionReport, b: SessionReport) => a.lockedUntil - b.lockedUntil;
  const lastEmergency = new Map<string, number>();
  const calm = new Set<string>();

  const emergencies = [...stored, ...reports].filter((each) => each.endReason === 'emergency');
  const timed = reports.filter((each) => each.endReason === 'timer');
  for (const { id, childId, endReason, lockedUntil } of [...emergencies, ...timed].sort(byEnd)) {
    if (endReason === 'emergency') lastEmergency.set(childId, lockedUntil);
    else if ((lastEmergency.get(childId) ?? -Infinity) < calmFrom(lockedUntil)) calm.add(id);
  }

  return reports.map((report) => ({
    ...report,
    endedAt: report.endReason === null ? null : report.lockedUntil,
    calmEnd: calm.has(report.id),
  }));
}
