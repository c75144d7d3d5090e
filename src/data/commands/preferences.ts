import * as v from 'valibot';
import type { InstalledApp } from '../../ports/launcher';
import { needsPremium } from '../../rules/limits';
import { nextOrder } from '../../rules/lists';
import { type Milestone, withShown } from '../../rules/milestones';
import { type Preferences, preferencesSchema, type Setup } from '../../rules/settings';
import { requirePremium } from '../queries/premium';
import type { Writing } from '../store';

export async function changeSettings(writing: Writing, changes: Partial<Preferences>) {
  if (needsPremium.settings(changes)) await requirePremium(writing);
  const settings = await writing.db.single('settings');
  await writing.db.change('settings', v.parse(preferencesSchema, { ...settings, ...changes }));
}

export const changeSetup = ({ db }: Writing, changes: Partial<Setup>) =>
  db.change('setup', changes);

export async function setPinned({ db }: Writing, app: InstalledApp, pinned: boolean) {
  const id = app.packageName;
  if (!pinned) db.remove('pinnedApps', [id]);
  else if (!(await db.find('pinnedApps', id))) {
    db.put('pinnedApps', [{ ...app, id, order: nextOrder(await db.rows('pinnedApps')) }]);
  }
}

export async function markMilestoneShown({ db }: Writing, milestone: Milestone) {
  await db.change('stats', withShown(await db.single('stats'), [milestone]));
}
