import { type Child, isBlank } from '../../rules/children';
import { idsOf } from '../../rules/lists';
import { withShown } from '../../rules/milestones';
import {
  mergeChildren,
  mergeMoments,
  mergePreferences,
  newPinnedApps,
} from '../../rules/move/merge';
import type { MoveFile } from '../../rules/move/moveFile';
import { addHistory } from '../commands/history';
import { hasHistory } from '../queries/sessions';
import type { Writing } from '../store';
import type { Transaction } from '../store/transaction';

/** Removes the child that a new install comes with, if the parent never used it. */
async function childrenWorthKeeping(db: Transaction) {
  const kept: Child[] = [];
  for (const child of await db.rows('children')) {
    if (isBlank(child) && !(await hasHistory(db, child.id))) db.remove('children', [child.id]);
    else kept.push(child);
  }
  return kept;
}

/** Shared history shows who is who, even after one phone has renamed a child. */
async function earlierMatches(db: Transaction, file: MoveFile) {
  const oldestSession = new Map(
    [...file.sessions].reverse().map((each) => [each.childId, each.id]),
  );
  const matches = new Map<string, string>();
  for (const [childId, sessionId] of oldestSession) {
    const here = await db.find('sessions', sessionId);
    if (here) matches.set(childId, here.childId);
  }
  return matches;
}

export async function importFile({ db }: Writing, file: MoveFile) {
  const here = await childrenWorthKeeping(db);
  const arrivals = mergeChildren(here, file, await earlierMatches(db, file));
  const idHere = (childId: string) => arrivals.get(childId)?.id ?? childId;
  const childIds = new Set(idsOf([...here, ...arrivals.values()]));
  const moments = mergeMoments(await db.rows('moments'), file);
  db.put('children', [...arrivals.values()]);
  db.put('moments', moments);
  db.put('pinnedApps', newPinnedApps(await db.rows('pinnedApps'), file));

  const settings = await db.single('settings');
  await db.change('settings', {
    ...mergePreferences(settings, file),
    activeChildId: childIds.has(settings.activeChildId)
      ? settings.activeChildId
      : idHere(file.settings.activeChildId),
  });
  await db.change('stats', withShown(await db.single('stats'), file.milestonesShown));

  await addHistory(db, {
    reports: file.sessions.map((session) => ({
      ...session,
      childId: idHere(session.childId),
      lockedUntil: session.endedAt,
    })),
    keptTaps: file.keptTaps,
    childIds,
    momentIds: new Set(idsOf(moments)),
  });
}
