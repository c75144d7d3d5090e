import * as v from 'valibot';
import { nameSchema } from './names';

export const MAX_CHILD_NAME = 20;

/** Pale enough to carry the day palette's ink in either colour scheme. */
export const childColours = {
  lavender: '#C9B8FF',
  mint: '#A5E3C3',
  apricot: '#FFC894',
  sky: '#A9D6F7',
  rose: '#FFB8CB',
  lemon: '#F7E38A',
};

export const childSchema = v.object({
  name: nameSchema(MAX_CHILD_NAME),
  colour: v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i)),
  dailyGoalMinutes: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(24 * 60))),
});

export type ChildDraft = v.InferOutput<typeof childSchema>;

export interface Child extends ChildDraft {
  id: string;
  createdAt: number;
  /** The parent has not named this child. The stored name is empty, and is shown translated. */
  isDefault: boolean;
}

export const blankChild = (id: string, createdAt: number): Child => ({
  id,
  name: '',
  colour: childColours.lavender,
  dailyGoalMinutes: null,
  createdAt,
  isDefault: true,
});

export const isBlank = (child: Child) =>
  child.isDefault && child.colour === childColours.lavender && child.dailyGoalMinutes === null;

/** All of a child's name that a shared picture, text or file name may hold. */
export function sharedName(child: Pick<Child, 'name' | 'isDefault'>, showFirstName: boolean) {
  if (!showFirstName || child.isDefault) return null;
  return child.name.split(/\s/)[0] ?? null;
}
