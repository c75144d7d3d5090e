import { Q } from '@nozbe/watermelondb';
import { randomId } from '@nozbe/watermelondb/utils/common';
import * as v from 'valibot';
import { needsPremium } from '../../rules/limits';
import { nextOrder } from '../../rules/lists';
import {
  customMoment,
  isPresetId,
  type Moment,
  type MomentDraft,
  momentSchema,
} from '../../rules/moments';
import { requirePremium } from '../queries/premium';
import type { Writing } from '../store';

const presetChangeSchema = v.pick(momentSchema, ['targetPackage']);

async function save(writing: Writing, moment: Moment) {
  if (needsPremium.moment(moment)) await requirePremium(writing);
  writing.db.put('moments', [moment]);
}

export async function addMoment(writing: Writing, draft: MomentDraft) {
  const order = nextOrder(await writing.db.rows('moments'));
  const moment = customMoment(randomId(), v.parse(momentSchema, draft), order);
  await save(writing, moment);
  return moment.id;
}

/** Of a preset, only the target app changes. */
export async function updateMoment(writing: Writing, id: string, changes: Partial<MomentDraft>) {
  const moment = await writing.db.get('moments', id);
  const editable = moment.preset ? presetChangeSchema : momentSchema;
  await save(writing, { ...moment, ...v.parse(editable, { ...moment, ...changes }) });
}

export async function deleteMoment({ db }: Writing, id: string) {
  if (isPresetId(id)) throw new Error('A preset cannot be deleted');
  const sessions = await db.rows('sessions', Q.where('momentId', id));
  db.remove('moments', [id]);
  db.put(
    'sessions',
    sessions.map((session) => ({ ...session, momentId: null })),
  );
}
