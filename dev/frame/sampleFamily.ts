import { DateTime } from 'luxon';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { childColours } from '../../src/rules/children';
import { MOVE_FORMAT, MOVE_VERSION, type MoveFile } from '../../src/rules/move/moveFile';
import { defaultPreferences } from '../../src/rules/settings';
import { preinstalled } from '../model/packages';

const historyDays = 28;
const [mia, leo] = ['sample-mia', 'sample-leo'];

/** Each happens on about `daysInTen` days of ten. A timed one mostly runs to its end. */
const habits = [
  {
    childId: mia,
    momentId: 'car',
    kind: 'watching',
    hour: 8,
    minutes: 20,
    timed: false,
    daysInTen: 6,
  },
  {
    childId: mia,
    momentId: 'call',
    kind: 'call',
    hour: 11,
    minutes: 15,
    timed: false,
    daysInTen: 3,
  },
  {
    childId: mia,
    momentId: 'cartoon',
    kind: 'watching',
    hour: 16,
    minutes: 30,
    timed: true,
    daysInTen: 8,
  },
  {
    childId: mia,
    momentId: 'bedtime',
    kind: 'listening',
    hour: 19,
    minutes: 15,
    timed: true,
    daysInTen: 5,
  },
  {
    childId: leo,
    momentId: null,
    kind: 'watching',
    hour: 9,
    minutes: 20,
    timed: false,
    daysInTen: 7,
  },
  {
    childId: leo,
    momentId: 'bedtime',
    kind: 'listening',
    hour: 18,
    minutes: 15,
    timed: true,
    daysInTen: 4,
  },
] as const;

/** Seeded by the date, so that loading the family again adds only the days since. */
function sessionsOn(day: DateTime): MoveFile['sessions'] {
  const date = day.toFormat('yyyyMMdd');
  const dice = mersenne(Number(date));
  const roll = (from: number, to: number) => uniformInt(dice, from, to);
  return habits
    .filter(({ daysInTen }) => roll(1, 10) <= daysInTen)
    .map(({ childId, momentId, kind, hour, minutes, timed }) => {
      const locked = day.set({ hour, minute: roll(0, 25) });
      const ranOut = timed && roll(1, 4) > 1;
      return {
        id: `sample-${date}-${hour}`,
        childId,
        momentId,
        kind,
        startedAt: locked.minus({ seconds: 20 }).toMillis(),
        lockedAt: locked.toMillis(),
        endedAt: locked.plus({ minutes: ranOut ? minutes : roll(6, minutes - 1) }).toMillis(),
        endReason: ranOut ? 'timer' : 'unlock',
        tapsCaught: roll(0, kind === 'listening' ? 6 : 60),
      };
    });
}

/** Two children and four weeks of hand-overs, as a file from another phone would bring them. */
export function sampleFamily(now: number, zone: string): MoveFile {
  const first = DateTime.fromMillis(now, { zone, locale: 'en' })
    .startOf('day')
    .minus({ days: historyDays });
  const days = Array.from({ length: historyDays + 1 }, (_, index) => first.plus({ days: index }));
  const createdAt = first.toMillis();
  return {
    format: MOVE_FORMAT,
    version: MOVE_VERSION,
    exportedAt: now,
    settings: { ...defaultPreferences, activeChildId: mia },
    children: [
      { id: mia, name: 'Mia', colour: childColours.apricot, dailyGoalMinutes: 45, createdAt },
      {
        id: leo,
        name: 'Leo',
        colour: childColours.sky,
        dailyGoalMinutes: null,
        createdAt: createdAt + 1,
      },
    ],
    presets: [],
    moments: [],
    pinnedApps: preinstalled.slice(0, 3),
    milestonesShown: [100, 1000],
    sessions: days.flatMap(sessionsOn).filter(({ endedAt }) => endedAt <= now),
    keptTaps: [],
  };
}
