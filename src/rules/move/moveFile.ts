import * as v from 'valibot';
import type { EndReason } from '../../ports/journal';
import { packageNameSchema } from '../apps';
import { childSchema } from '../children';
import { milestones } from '../milestones';
import { isPresetId, momentSchema, presetIds } from '../moments';
import { sessionKinds } from '../sessions';
import { preferencesSchema } from '../settings';

export const MOVE_FORMAT = 'toddler-touch-lock';
export const MOVE_VERSION = 1;
export const MAX_MOVE_MEGABYTES = 50;

const endReasons = ['unlock', 'emergency', 'timer', 'crash'] satisfies EndReason[];

const id = v.pipe(v.string(), v.regex(/^[\w.:-]{1,64}$/));
const instant = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(2200, 0)));
const tapsCaught = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31));

/**
 * Premium and the quota have no place in it. Nor have calm ends, weekly notes and the total of
 * taps, which are worked out again from the history of both phones together.
 */
export const moveFileSchema = v.object({
  format: v.literal(MOVE_FORMAT),
  version: v.literal(MOVE_VERSION),
  exportedAt: instant,
  settings: v.object({ ...preferencesSchema.entries, activeChildId: id }),
  children: v.pipe(
    v.array(
      v.object({
        id,
        ...childSchema.entries,
        name: v.nullable(childSchema.entries.name),
        createdAt: instant,
      }),
    ),
    v.nonEmpty(),
  ),
  presets: v.array(
    v.object({ id: v.picklist(presetIds), targetPackage: momentSchema.entries.targetPackage }),
  ),
  moments: v.array(
    v.object({
      id: v.pipe(
        id,
        v.check((value) => !isPresetId(value)),
      ),
      ...momentSchema.entries,
    }),
  ),
  pinnedApps: v.array(v.object({ packageName: packageNameSchema, label: v.string() })),
  milestonesShown: v.array(v.picklist(milestones)),
  sessions: v.array(
    v.object({
      id,
      childId: id,
      momentId: v.nullable(id),
      kind: v.picklist(sessionKinds),
      startedAt: instant,
      lockedAt: instant,
      endedAt: instant,
      endReason: v.picklist(endReasons),
      tapsCaught,
    }),
  ),
  keptTaps: v.array(v.object({ id, tapsCaught })),
});

export type MoveFile = v.InferOutput<typeof moveFileSchema>;
