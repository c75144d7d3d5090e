import { and, assign, emit, enqueueActions, fromPromise, not, or, setup, stateIn } from 'xstate';
import type { Ports } from '../../ports';
import type { LockStatus, Outcome, OverlayState } from '../../ports/touchLock';
import type { Milestone } from '../../rules/milestones';
import type { HandOverRequest, HandOverSheet } from '../../ui/handOver';
import { followEngine, type EngineNews } from './followEngine';

export interface Obstacles {
  needsPremium: boolean;
  lacksPermission: boolean;
  severalChildren: boolean;
  quotaSpent: boolean;
}

export interface HandOverServices extends Pick<Ports, 'touchLock' | 'device'> {
  findObstacles(request: HandOverRequest): Promise<Obstacles>;
  place(request: HandOverRequest): Promise<Outcome>;
}

interface Context {
  services: HandOverServices;
  status: LockStatus;
  request: HandOverRequest;
  childChosen: boolean;
  milestoneDue: Milestone | null;
  /** Remembered here too, so that a card cannot keep coming back when the disk is full. */
  milestoneShown: Milestone | null;
}

type Event =
  | EngineNews
  | { type: 'requested'; request: HandOverRequest }
  | { type: 'sheetOpened'; sheet: HandOverSheet }
  | { type: 'permissionsGranted' }
  | { type: 'childChosen' }
  | { type: 'dismissed' }
  | { type: 'milestoneChanged'; milestone: Milestone | null };

type Announcement =
  | { type: 'settled'; outcome: Outcome }
  | { type: 'premiumNeeded' }
  | { type: 'milestoneReached'; taps: Milestone };

const SLEEPY_SECONDS = 120;

const noGhost: LockStatus = {
  state: 'hidden',
  momentId: null,
  practice: false,
  sessionId: null,
  secondsLeft: null,
  counted: {},
  tally: { absorbed: 0, departures: 0, returns: 0, panels: 0 },
};

/**
 * `ghost` and `timer` mirror the engine and decide nothing. `flow` is the parent's way from a press
 * to a placed ghost, and back to a milestone afterwards.
 */
export const handOverMachine = setup({
  types: {
    input: {} as HandOverServices,
    context: {} as Context,
    events: {} as Event,
    emitted: {} as Announcement,
  },
  actors: {
    followEngine,
    findObstacles: fromPromise<Obstacles, Context>(({ input }) =>
      input.services.findObstacles(input.request),
    ),
    place: fromPromise<Outcome, Context>(({ input }) => input.services.place(input.request)),
  },
  guards: {
    engineSays: ({ event }, state: OverlayState) =>
      event.type === 'statusRead' && event.status.state === state,
    secondsAtMost: ({ context: { status } }, limit: number) =>
      status.state === 'locked' && status.secondsLeft !== null && status.secondsLeft <= limit,
  },
  actions: {
    begin: assign((_, request: HandOverRequest) => ({ request, childChosen: false })),
    celebrate: enqueueActions(({ context: { milestoneDue }, enqueue }) => {
      enqueue.assign({ milestoneShown: milestoneDue });
      if (milestoneDue) enqueue.emit({ type: 'milestoneReached', taps: milestoneDue });
    }),
    settle: emit((_, outcome: Outcome) => ({ type: 'settled' as const, outcome })),
  },
}).createMachine({
  type: 'parallel',
  context: ({ input }) => ({
    services: input,
    status: noGhost,
    request: {},
    childChosen: false,
    milestoneDue: null,
    milestoneShown: null,
  }),
  invoke: { src: 'followEngine', input: ({ context }) => context.services },
  states: {
    ghost: {
      initial: 'unknown',
      on: {
        statusRead: [
          { guard: { type: 'engineSays', params: 'placed' }, target: '.placed' },
          { guard: { type: 'engineSays', params: 'locked' }, target: '.locked' },
          { guard: { type: 'engineSays', params: 'ending' }, target: '.ending' },
          { target: '.hidden' },
        ],
      },
      states: { unknown: {}, hidden: {}, placed: {}, locked: {}, ending: {} },
    },

    timer: {
      initial: 'off',
      on: {
        statusRead: {
          target: '.reading',
          actions: assign({ status: ({ event }) => event.status }),
        },
        timerTick: {
          target: '.reading',
          actions: assign({
            status: ({ context, event }) => ({ ...context.status, secondsLeft: event.secondsLeft }),
          }),
        },
      },
      states: {
        reading: {
          always: [
            { guard: { type: 'secondsAtMost', params: SLEEPY_SECONDS }, target: 'sleepy' },
            { guard: { type: 'secondsAtMost', params: Infinity }, target: 'counting' },
            { target: 'off' },
          ],
        },
        off: {},
        counting: {},
        sleepy: {},
      },
    },

    flow: {
      initial: 'idle',
      on: {
        dismissed: '.idle',
        milestoneChanged: { actions: assign({ milestoneDue: ({ event }) => event.milestone }) },
        appOpened: [
          {
            guard: ({ event }) => event.reason === 'permissions',
            target: '.askingPermission',
            actions: { type: 'begin', params: {} },
          },
          { guard: ({ event }) => event.reason === 'quota', target: '.showingQuota' },
          { actions: { type: 'settle', params: 'appMissing' } },
        ],
      },
      states: {
        idle: {
          on: {
            requested: {
              guard: not(or([stateIn({ ghost: 'locked' }), stateIn({ ghost: 'ending' })])),
              target: 'checking',
              actions: { type: 'begin', params: ({ event }) => event.request },
            },
            sheetOpened: [
              { guard: ({ event }) => event.sheet === 'child', target: 'switchingChild' },
              { target: 'showingQuota' },
            ],
          },
          always: {
            guard: and([
              ({ context }) => ![null, context.milestoneShown].includes(context.milestoneDue),
              or([stateIn({ ghost: 'hidden' }), stateIn({ ghost: 'placed' })]),
            ]),
            actions: 'celebrate',
          },
        },
        checking: {
          invoke: {
            src: 'findObstacles',
            input: ({ context }) => context,
            onDone: [
              {
                guard: ({ event }) => event.output.needsPremium,
                target: 'idle',
                actions: emit({ type: 'premiumNeeded' }),
              },
              { guard: ({ event }) => event.output.lacksPermission, target: 'askingPermission' },
              { guard: ({ context }) => context.request.practice === true, target: 'placing' },
              {
                guard: ({ context, event }) => event.output.severalChildren && !context.childChosen,
                target: 'askingWho',
              },
              { guard: ({ event }) => event.output.quotaSpent, target: 'showingQuota' },
              { target: 'placing' },
            ],
            onError: { target: 'idle', actions: { type: 'settle', params: 'failed' } },
          },
        },
        askingPermission: { on: { permissionsGranted: 'checking' } },
        askingWho: {
          on: { childChosen: { target: 'checking', actions: assign({ childChosen: true }) } },
        },
        switchingChild: { on: { childChosen: 'idle' } },
        showingQuota: {},
        placing: {
          invoke: {
            src: 'place',
            input: ({ context }) => context,
            onDone: [
              { guard: ({ event }) => event.output === 'noPermission', target: 'askingPermission' },
              { guard: ({ event }) => event.output === 'quota', target: 'showingQuota' },
              { target: 'idle', actions: { type: 'settle', params: ({ event }) => event.output } },
            ],
            onError: { target: 'idle', actions: { type: 'settle', params: 'failed' } },
          },
        },
      },
    },
  },
});
