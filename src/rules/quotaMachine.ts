import { assign, initialTransition, setup, type SnapshotFrom, transition } from 'xstate';
import type { LocalDate } from '../ports/plan';
import { mondayOf } from './calendar';
import { HAND_OVERS_PER_DAY } from './limits';
import { type Quota, quotaFor, resetsLeft, rollOver, spendReset, type WeeklyReset } from './quota';

interface QuotaContext {
  premium: boolean;
  day: Quota;
  week: WeeklyReset;
}

type QuotaEvent =
  | { type: 'weekSeen'; weekStart: LocalDate }
  | { type: 'engineCounted'; counted: number }
  | { type: 'resetTaken' };

const quotaMachine = setup({
  types: { context: {} as QuotaContext, input: {} as QuotaContext, events: {} as QuotaEvent },
}).createMachine({
  id: 'quota',
  context: ({ input }) => input,
  initial: 'deciding',
  on: {
    weekSeen: {
      guard: ({ context, event }) => event.weekStart > context.week.weekStart,
      actions: assign({ week: ({ context, event }) => rollOver(context.week, event.weekStart) }),
      target: '.deciding',
    },
    engineCounted: {
      actions: assign({
        day: ({ context: { day }, event }) => quotaFor(day.date, event.counted, day.resets),
      }),
      target: '.deciding',
    },
  },
  states: {
    deciding: {
      always: [
        { guard: ({ context }) => context.premium, target: 'unlimited' },
        { guard: ({ context }) => context.day.used < HAND_OVERS_PER_DAY, target: 'open' },
        { guard: ({ context }) => resetsLeft(context.week) > 0, target: 'resetOffered' },
        { target: 'exhausted' },
      ],
    },
    unlimited: {},
    open: {},
    resetOffered: {
      on: {
        resetTaken: {
          actions: assign(({ context: { day, week } }) => ({
            day: quotaFor(day.date, day.counted, day.resets + 1),
            week: spendReset(week, day.date),
          })),
          target: 'deciding',
        },
      },
    },
    exhausted: {},
  },
});

export type QuotaState = SnapshotFrom<typeof quotaMachine>;

/** No actor runs the machine: its state lives in the database, and outlasts the process. */
export const quotaAfter = (state: QuotaState, event: QuotaEvent): QuotaState =>
  transition(quotaMachine, state, event)[0];

/** Starts from what was stored, and brings the weekly reset up to the day's week. */
export const resumeQuota = (stored: QuotaContext) =>
  quotaAfter(initialTransition(quotaMachine, stored)[0], {
    type: 'weekSeen',
    weekStart: mondayOf(stored.day.date),
  });

export const allowanceOf = (state: QuotaState) => ({
  unlimited: state.matches('unlimited'),
  canLock: state.matches('unlimited') || state.matches('open'),
  canReset: state.matches('resetOffered'),
  left: HAND_OVERS_PER_DAY - state.context.day.used,
  perDay: HAND_OVERS_PER_DAY,
  resetsLeft: resetsLeft(state.context.week),
});

export type Allowance = ReturnType<typeof allowanceOf>;
