import type { AppLife } from '../desk/appLife';
import type { Desk } from '../desk/desk';
import type { Question } from '../desk/dialog';

/** What a stand-in reaches the pretend phone through, from inside the app's frame. */
export interface Link {
  desk: Desk;
  life: AppLife;
}

/** Like a call to native code, it answers later, with a copy, and rejects rather than throws. */
export const overBridge = <Value>(call: () => Value) =>
  Promise.resolve().then(() => structuredClone(call()));

/** Resolves with the value of the chosen label. Dismissing the question is its last answer. */
export function askQuestion<const Answer>(
  desk: Desk,
  question: Omit<Question, 'kind' | 'answers'>,
  answers: [label: string, value: Answer][],
  last: [label: string, value: NoInfer<Answer>],
) {
  return desk.ask<Answer>(last[1], (close) => ({
    ...question,
    kind: 'question',
    answers: [...answers, last].map(([label, value]) => ({ label, choose: () => close(value) })),
  }));
}

export const askYesOrNo = (
  desk: Desk,
  { yes, no, ...question }: Omit<Question, 'kind' | 'answers'> & { yes: string; no: string },
) => askQuestion<boolean>(desk, question, [[yes, true]], [no, false]);
