import type { Plan, Shortcut } from '../ports/plan';
import { bedtimeSpans } from './bedtime';
import type { Child } from './children';
import { childrenInForce, HAND_OVERS_PER_DAY, settingsInForce } from './limits';
import type { Moment } from './moments';
import { momentConfig } from './overlayConfig';
import type { PremiumStatus } from './premium';
import { extraHandOvers, type Quota } from './quota';
import type { Settings } from './settings';

/** Children and moments come in their order, under the names that the parent sees. */
interface PlanSources extends Pick<Plan, 'words' | 'colours'> {
  children: Child[];
  moments: Moment[];
  settings: Settings;
  premium: PremiumStatus;
  quotas: Quota[];
}

/** A shortcut starts from the launcher, so without a `targetPackage` there is nothing to lock yet. */
function createShortcut(moment: Moment): Shortcut {
  const lockAtOnce = moment.targetPackage !== null;
  return { id: moment.id, label: moment.name, config: momentConfig(moment, { lockAtOnce }) };
}

export function buildPlan(sources: PlanSources): Plan {
  const { children, moments, settings, premium, quotas, words, colours } = sources;
  const { usable, active } = childrenInForce(children, settings.activeChildId, premium.active);
  const extra = quotas
    .filter((quota) => quota.bonusUsed)
    .map((quota) => [quota.date, extraHandOvers(quota.resets)] as const);

  return {
    version: 1,
    childId: active.id,
    childChip: usable.length > 1 ? active.name : null,
    premiumUntil: premium.until,
    premium: settingsInForce(settings, premium.until !== null),
    free: settingsInForce(settings, false),
    cap: { perDay: HAND_OVERS_PER_DAY, extra: Object.fromEntries(extra) },
    bedtime: bedtimeSpans[settings.bedtimeMode],
    colours,
    words,
    shortcuts: moments.filter((moment) => moment.preset).map(createShortcut),
  };
}
