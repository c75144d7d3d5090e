import { Q } from '@nozbe/watermelondb';
import * as v from 'valibot';
import { localDate } from '../../rules/calendar';
import { MOVE_FORMAT, MOVE_VERSION, moveFileSchema } from '../../rules/move/moveFile';
import { moveFileText } from '../../rules/move/parseMoveFile';
import { readPinnedApps } from '../queries/home';
import type { Reading } from '../store';

export async function exportFile(reading: Reading) {
  const { db, now, zone } = reading;
  const children = await db.rows('children', Q.sortBy('createdAt'));
  const moments = await db.rows('moments', Q.sortBy('order'));
  const sessions = await db.rows('sessions', Q.sortBy('lockedUntil'));

  // Parsing drops the fields that stay on this phone, and proves that the file can be read back.
  const file = v.parse(moveFileSchema, {
    format: MOVE_FORMAT,
    version: MOVE_VERSION,
    exportedAt: now,
    settings: await db.single('settings'),
    children: children.map((child) => ({ ...child, name: child.isDefault ? null : child.name })),
    presets: moments.filter((moment) => moment.preset),
    moments: moments.filter((moment) => !moment.preset),
    pinnedApps: await readPinnedApps(reading),
    milestonesShown: (await db.single('stats')).milestonesShown,
    // No engine on the other phone could ever close a Session that is open here.
    sessions: sessions.map((session) =>
      session.endReason
        ? session
        : { ...session, endedAt: session.lockedUntil, endReason: 'crash' },
    ),
    keptTaps: await db.rows('keptTaps'),
  });
  return { fileName: `${MOVE_FORMAT}-${localDate(now, zone)}.json`, text: moveFileText(file) };
}
