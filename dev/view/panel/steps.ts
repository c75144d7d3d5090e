import type { Desk } from '../../desk/desk';
import { packages } from '../../model/packages';

/** Lock events since the guide's "lock" step or the last page load, whichever is later. */
export interface EventCounts {
  tapCaught: number;
  unlocked: number;
}

interface Step {
  id: string;
  title: string;
  instruction: string;
  /** The overlay state that the user must restore before the step can be performed. */
  requiredState?: 'placed' | 'locked';
  isDone: (desk: Desk, eventCounts: EventCounts) => boolean;
}

const isInState = ({ status }: Desk, ...states: string[]) =>
  !status.practice && states.includes(status.state);
const isCompleted = ({ extras }: Desk, id: string) => extras.stepsTried.includes(id);

export const steps: Step[] = [
  {
    id: 'allow',
    title: 'Set up the app',
    instruction: 'Follow its first pages, and allow the two permissions.',
    isDone: ({ phone: { state } }) => state.overlay && state.accessibility === 'running',
  },
  {
    id: 'place',
    title: 'Place the ghost',
    instruction: 'Once the set-up is over, it is the big button on the app’s Home tab.',
    isDone: (desk) => isInState(desk, 'placed', 'locked'),
  },
  {
    id: 'cartoon',
    title: 'Start a cartoon',
    instruction: 'Open Cartoons on the phone’s home screen. For now, a tap still pauses it.',
    isDone: ({ phone }) => phone.foreground === packages.video,
  },
  {
    id: 'lock',
    title: 'Double-tap the ghost',
    instruction: 'Its padlock closes. Now you could hand the phone over.',
    requiredState: 'placed',
    isDone: (desk) => isInState(desk, 'locked'),
  },
  {
    id: 'toddler',
    title: 'Be the toddler',
    instruction: 'Tap the cartoon. Press Back, Home and Recents. Pull down the status bar.',
    requiredState: 'locked',
    isDone: (_, { tapCaught }) => tapCaught >= 5,
  },
  {
    id: 'unlock',
    title: 'Take the phone back',
    instruction:
      'Double-tap the ghost, and again if it says “Once more”. Or hold volume-down for 5 seconds: the − on the phone’s side, or on your keyboard.',
    requiredState: 'locked',
    isDone: (_, { unlocked }) => unlocked > 0,
  },
  {
    id: 'review',
    title: 'See the taps it caught',
    instruction: 'Press Home and open Touch Lock.',
    isDone: (desk) => isCompleted(desk, 'unlock') && desk.appInFront,
  },
];

export function getInstruction({ instruction, requiredState }: Step, { status }: Desk) {
  if (requiredState && status.state === 'hidden') {
    return 'The ghost has gone. Open Touch Lock and place it again.';
  }
  if (requiredState === 'locked' && status.state === 'placed') {
    return 'First double-tap the ghost, to lock the phone again.';
  }
  return instruction;
}
