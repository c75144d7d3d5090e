import { Q } from '@nozbe/watermelondb';
import { randomId } from '@nozbe/watermelondb/utils/common';
import * as v from 'valibot';
import { blankChild, type ChildDraft, childSchema } from '../../rules/children';
import { needsPremium } from '../../rules/limits';
import { highest, idsOf } from '../../rules/lists';
import { readChildren } from '../queries/children';
import { requirePremium } from '../queries/premium';
import type { Writing } from '../store';

export async function addChild(writing: Writing, draft: ChildDraft) {
  const { db, now } = writing;
  const others = await db.rows('children');
  if (needsPremium.child(others.length)) await requirePremium(writing);

  // A clock that was set back must not make this the first child, who is the free one.
  const createdAt = Math.max(now, highest(others.map((child) => child.createdAt)) + 1);
  const id = randomId();
  db.put('children', [{ ...v.parse(childSchema, draft), id, createdAt, isDefault: false }]);
  return id;
}

export async function updateChild({ db, presentation }: Writing, id: string, draft: ChildDraft) {
  const child = { ...(await db.get('children', id)), ...v.parse(childSchema, draft) };
  const isDefault = child.isDefault && child.name === presentation.defaultChildName;
  db.put('children', [{ ...child, isDefault, name: isDefault ? '' : child.name }]);
}

export async function chooseChild(writing: Writing, id: string) {
  const place = idsOf((await readChildren(writing)).all).indexOf(id);
  if (place < 0) throw new Error(`There is no child ${id}`);
  if (needsPremium.child(place)) await requirePremium(writing);
  await writing.db.change('settings', { activeChildId: id });
}

export async function deleteChild(writing: Writing, id: string) {
  const { db, now } = writing;
  const sessions = await db.rows('sessions', Q.where('childId', id));
  db.remove('children', [id]);
  db.remove('sessions', idsOf(sessions));
  db.remove('weeklyNotes', idsOf(await db.rows('weeklyNotes', Q.where('childId', id))));
  db.put(
    'keptTaps',
    sessions.filter((session) => session.tapsCaught > 0),
  );

  let heirId = idsOf((await readChildren(writing)).all).find((other) => other !== id);
  if (heirId === undefined) {
    heirId = randomId();
    db.put('children', [blankChild(heirId, now)]);
  }
  if ((await db.single('settings')).activeChildId === id) {
    await db.change('settings', { activeChildId: heirId });
  }
}
