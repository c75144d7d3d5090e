import type { EndReason } from '../../ports/journal';
import type { PracticeTally } from '../../ports/touchLock';

export const trials = ['back', 'home', 'shade', 'volume'] as const;

export type Trial = (typeof trials)[number];

/** For the volume hold, `held` means that it unlocked and `gotThrough` that it did not. */
export type Verdict = 'held' | 'undone' | 'gotThrough' | 'notTried';

/** The engine's tally, and the Backs that reached our own screen. */
export type Counts = PracticeTally & { leakedBacks: number };

export const noCounts: Counts = {
  absorbed: 0,
  departures: 0,
  returns: 0,
  panels: 0,
  leakedBacks: 0,
};

export interface Observations {
  /** The counts as each trial began. A lock that ended early leaves later trials without one. */
  starts: Counts[];
  latest: Counts;
  endReason: EndReason | null;
  /** The parent's word: Android does not tell us whether the shade obeyed and closed. */
  shadeClosed: boolean;
}

/** What was added to the counts while the trial was on screen. */
export function countsDuring(trial: Trial, { starts, latest }: Observations): Counts {
  const index = trials.indexOf(trial);
  const from = starts[index] ?? latest;
  const to = starts[index + 1] ?? latest;
  return {
    absorbed: to.absorbed - from.absorbed,
    departures: to.departures - from.departures,
    returns: to.returns - from.returns,
    panels: to.panels - from.panels,
    leakedBacks: to.leakedBacks - from.leakedBacks,
  };
}

export function verdictOf(trial: Trial, seen: Observations): Verdict {
  const during = countsDuring(trial, seen);
  if (trial === 'volume') {
    if (seen.endReason === 'emergency') return 'held';
    // The volume slider opened, so the button was pressed, and yet the lock had to free itself.
    return during.panels > 0 && seen.endReason === 'timer' ? 'gotThrough' : 'notTried';
  }
  if (trial === 'back' && during.leakedBacks > 0) return 'gotThrough';
  if (trial === 'shade' && during.panels > 0) return seen.shadeClosed ? 'undone' : 'gotThrough';
  if (trial === 'home' && during.departures > 0) {
    // A slow phone may bring us back only after the next trial has begun.
    return seen.latest.returns >= seen.latest.departures ? 'undone' : 'gotThrough';
  }
  return during.absorbed > 0 ? 'held' : 'notTried';
}
