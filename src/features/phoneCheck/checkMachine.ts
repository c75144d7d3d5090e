import { assign, setup } from 'xstate';
import type { EndReason } from '../../ports/journal';
import type { PracticeTally } from '../../ports/touchLock';
import {
  countsDuring,
  noCounts,
  trials,
  verdictOf,
  type Observations,
  type Trial,
} from './verdicts';

// A practice lock lasts 60 s. Three slow trials take 45 s, which leaves 15 s for the 5 s hold.
const WAIT_MS = 12_000;
const SETTLE_MS = 3_000;

const nothingSeen: Observations = {
  starts: [noCounts],
  latest: noCounts,
  endReason: null,
  shadeClosed: true,
};

export const currentTrial = ({ starts }: Observations): Trial =>
  trials[starts.length - 1] ?? 'volume';

/** The screen takes no touches while it is locked, so the clock and the tally move the check on. */
export const checkMachine = setup({
  types: {
    context: {} as Observations,
    events: {} as
      | { type: 'locked' }
      | { type: 'tallied'; tally: PracticeTally }
      | { type: 'backLeaked' }
      | { type: 'ended'; reason: EndReason }
      | { type: 'shadeAnswered'; closed: boolean },
  },
  guards: {
    tried: ({ context }) => verdictOf(currentTrial(context), context) !== 'notTried',
    atVolume: ({ context }) => currentTrial(context) === 'volume',
    shadeOpened: ({ context }) => countsDuring('shade', context).panels > 0,
  },
  actions: {
    beginNextTrial: assign({ starts: ({ context }) => [...context.starts, context.latest] }),
  },
}).createMachine({
  context: nothingSeen,
  initial: 'ready',
  on: { locked: { target: '.running', actions: assign(() => nothingSeen) } },
  states: {
    ready: {},
    running: {
      initial: 'waiting',
      on: {
        tallied: {
          actions: assign({
            latest: ({ context, event }) => ({ ...context.latest, ...event.tally }),
          }),
        },
        backLeaked: {
          actions: assign({
            latest: ({ context: { latest } }) => ({
              ...latest,
              leakedBacks: latest.leakedBacks + 1,
            }),
          }),
        },
        ended: { target: 'ended', actions: assign({ endReason: ({ event }) => event.reason }) },
      },
      states: {
        waiting: {
          always: [
            { guard: 'atVolume', target: 'holding' },
            { guard: 'tried', target: 'noted' },
          ],
          after: { [WAIT_MS]: { target: 'waiting', reenter: true, actions: 'beginNextTrial' } },
        },
        noted: { after: { [SETTLE_MS]: { target: 'waiting', actions: 'beginNextTrial' } } },
        holding: {},
      },
    },
    ended: { always: [{ guard: 'shadeOpened', target: 'askingAboutShade' }, { target: 'done' }] },
    askingAboutShade: {
      on: {
        shadeAnswered: {
          target: 'done',
          actions: assign({ shadeClosed: ({ event }) => event.closed }),
        },
      },
    },
    done: {},
  },
});
