export const milestones = [100, 1_000, 10_000] as const;
export type Milestone = (typeof milestones)[number];

export interface Stats {
  totalTapsCaught: number;
  milestonesShown: Milestone[];
}

export function tapProgress({ totalTapsCaught, milestonesShown }: Stats) {
  const reached = milestones.filter((taps) => taps <= totalTapsCaught);
  return {
    total: totalTapsCaught,
    reached,
    next: milestones.find((taps) => taps > totalTapsCaught) ?? null,
    /** The lowest card that the parent has yet to see. */
    due: reached.find((taps) => !milestonesShown.includes(taps)) ?? null,
  };
}

export const withShown = (stats: Stats, shown: Milestone[]): Stats => ({
  ...stats,
  milestonesShown: milestones.filter(
    (taps) => shown.includes(taps) || stats.milestonesShown.includes(taps),
  ),
});
