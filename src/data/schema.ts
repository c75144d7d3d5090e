import { appSchema, type ColumnSchema, tableSchema } from '@nozbe/watermelondb';
import type { Row, Table } from './rows';

type Column = Omit<ColumnSchema, 'name'> & { isJson?: boolean };

const text: Column = { type: 'string' };
const number: Column = { type: 'number' };
const flag: Column = { type: 'boolean' };
const json: Column = { type: 'string', isJson: true };
const optional = (column: Column): Column => ({ ...column, isOptional: true });
const indexed = (column: Column): Column => ({ ...column, isIndexed: true });

/** Any change here needs a new version below, and a step in migrations.ts. */
export const columns: Record<Table, Record<string, Column>> = {
  children: {
    name: text,
    colour: text,
    dailyGoalMinutes: optional(number),
    createdAt: number,
    isDefault: flag,
  },
  moments: {
    name: text,
    emoji: text,
    preset: flag,
    timerMinutes: optional(number),
    endAction: text,
    soundOnScreenOff: flag,
    hideGhost: flag,
    placeReachable: flag,
    keepCall: flag,
    targetPackage: optional(text),
    order: number,
  },
  sessions: {
    childId: indexed(text),
    momentId: optional(text),
    kind: text,
    startedAt: number,
    lockedAt: number,
    lockedUntil: indexed(number),
    endedAt: optional(number),
    endReason: optional(text),
    tapsCaught: number,
    calmEnd: flag,
  },
  keptTaps: { tapsCaught: number },
  pinnedApps: { packageName: text, label: text, order: number },
  quotas: { date: text, counted: number, resets: number, used: number, bonusUsed: flag },
  weeklyResets: {
    weekStart: text,
    available: flag,
    savedCount: number,
    consumedOn: optional(text),
  },
  weeklyNotes: {
    childId: text,
    weekStart: indexed(text),
    from: number,
    until: number,
    minutes: number,
    taps: number,
    calmEnds: number,
  },
  settings: {
    position: text,
    size: text,
    unlockGesture: text,
    sparkles: flag,
    bedtimeMode: text,
    volumeLimit: optional(number),
    rotationLock: flag,
    showFirstName: flag,
    activeChildId: text,
  },
  setup: { onboardingDone: flag, disclosureAgreed: flag },
  stats: { totalTapsCaught: number, milestonesShown: json },
  entitlement: {
    premium: flag,
    period: optional(text),
    expiresAt: optional(number),
    lastChecked: number,
  },
  noteProgress: { openWeek: text },
} satisfies { [T in Table]: Record<Exclude<keyof Row<T>, 'id'>, Column> };

export const schema = appSchema({
  version: 1,
  tables: Object.entries(columns).map(([table, own]) =>
    tableSchema({
      name: table,
      columns: Object.entries(own).map(([name, { type, isOptional, isIndexed }]) => ({
        name,
        type,
        isOptional,
        isIndexed,
      })),
    }),
  ),
});
