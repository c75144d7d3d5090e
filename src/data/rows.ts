import type { LocalDate } from '../ports/plan';
import type { PinnedApp } from '../rules/apps';
import type { Child } from '../rules/children';
import type { Stats } from '../rules/milestones';
import type { Moment } from '../rules/moments';
import type { Entitlement } from '../rules/premium';
import type { Quota, WeeklyReset } from '../rules/quota';
import type { Session } from '../rules/sessions';
import type { Settings, Setup } from '../rules/settings';
import type { WeeklyNote } from '../rules/weeklyNotes';

/**
 * All that is kept of a deleted child's Session: how many of its taps are in the total. The journal
 * or a file may bring that Session again, and its taps must not be added twice.
 */
export type KeptTaps = Pick<Session, 'id' | 'tapsCaught'>;

/** The tables that have exactly one row. */
export interface Singles {
  settings: Settings;
  setup: Setup;
  stats: Stats;
  entitlement: Entitlement;
  /** The notes of earlier weeks are up to date, so no sync needs to read their history. */
  noteProgress: { openWeek: LocalDate };
}

interface Tables extends Singles {
  children: Child;
  moments: Moment;
  sessions: Session;
  keptTaps: KeptTaps;
  pinnedApps: PinnedApp;
  /** The id is the date. */
  quotas: Quota;
  /** The id is the Monday. */
  weeklyResets: WeeklyReset;
  weeklyNotes: WeeklyNote;
}

export type Table = keyof Tables;
export type Fields<T extends Table> = Tables[T];
export type Row<T extends Table> = Fields<T> & { id: string };
