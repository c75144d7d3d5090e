import { Q } from '@nozbe/watermelondb';
import { byId, highest, idsOf, lowest } from '../../rules/lists';
import { calmFrom, combineReports, judgeEndings, type SessionReport } from '../../rules/sessions';
import { earliestWeekOf } from '../../rules/weeklyNotes';
import type { KeptTaps } from '../rows';
import type { Transaction } from '../store/transaction';

interface Arrivals {
  reports: SessionReport[];
  keptTaps: KeptTaps[];
  /** The children and moments that exist once the transaction is over. */
  childIds: Set<string>;
  momentIds: Set<string>;
}

/** The highest count of each Session. */
function tally(entries: KeptTaps[]) {
  const taps = new Map<string, number>();
  for (const { id, tapsCaught } of entries) taps.set(id, Math.max(tapsCaught, taps.get(id) ?? 0));
  return taps;
}

const sum = (taps: Map<string, number>) => [...taps.values()].reduce((a, b) => a + b, 0);

async function storeSessions(db: Transaction, reports: SessionReport[]) {
  if (reports.length === 0) return;
  const ends = reports.map((report) => report.lockedUntil);
  const emergencies = await db.rows(
    'sessions',
    Q.where('lockedUntil', Q.between(calmFrom(lowest(ends)), highest(ends))),
    Q.where('endReason', 'emergency'),
  );
  db.put('sessions', judgeEndings(reports, emergencies));

  const openWeek = earliestWeekOf(lowest(reports.map((report) => report.lockedAt)));
  if (openWeek < (await db.single('noteProgress')).openWeek) {
    await db.change('noteProgress', { openWeek });
  }
}

/** The one way into history, for the journal and for a file. What is known already changes nothing. */
export async function addHistory(db: Transaction, arrivals: Arrivals) {
  const { reports, keptTaps, childIds, momentIds } = arrivals;
  const ids = idsOf([...reports, ...keptTaps]);
  const stored = await db.findAll('sessions', ids);
  const kept = await db.findAll('keptTaps', ids);

  const taps = tally([...stored, ...kept, ...reports, ...keptTaps]);
  const newTaps = sum(taps) - sum(tally([...stored, ...kept]));
  const { totalTapsCaught } = await db.single('stats');
  await db.change('stats', { totalTapsCaught: totalTapsCaught + newTaps });

  const sessions = byId<SessionReport>(stored);
  for (const report of reports) {
    const known = sessions.get(report.id);
    if (known) sessions.set(report.id, combineReports(known, report));
    else if (childIds.has(report.childId)) sessions.set(report.id, report);
  }
  await storeSessions(
    db,
    [...sessions.values()].map((session) => ({
      ...session,
      momentId: momentIds.has(session.momentId ?? '') ? session.momentId : null,
      tapsCaught: taps.get(session.id) ?? 0,
    })),
  );

  db.remove(
    'keptTaps',
    idsOf(kept).filter((id) => sessions.has(id)),
  );
  for (const [id, tapsCaught] of taps) {
    if (tapsCaught > 0 && !sessions.has(id)) db.put('keptTaps', [{ id, tapsCaught }]);
  }
}
