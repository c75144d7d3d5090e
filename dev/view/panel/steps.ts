import type { Desk } from '../../desk/desk';
import { packages } from '../../model/packages';

interface Step {
  id: string;
  title: string;
  how: string;
  /** `caught` counts the taps that the shield has caught since the page was opened. */
  isDone: (desk: Desk, caught: number) => boolean;
}

const inState = ({ status }: Desk, ...states: string[]) =>
  !status.practice && states.includes(status.state);
const tried = ({ extras }: Desk, id: string) => extras.stepsTried.includes(id);

export const steps: Step[] = [
  {
    id: 'allow',
    title: 'Set up the app',
    how: 'Follow its first pages, and allow the two permissions.',
    isDone: ({ phone: { state } }) => state.overlay && state.accessibility === 'running',
  },
  {
    id: 'place',
    title: 'Place the ghost',
    how: 'It is the big button on the app’s Home tab.',
    isDone: (desk) => inState(desk, 'placed', 'locked'),
  },
  {
    id: 'cartoon',
    title: 'Start a cartoon',
    how: 'Open Cartoons on the phone’s home screen. For now, a tap still pauses it.',
    isDone: ({ phone }) => phone.foreground === packages.video,
  },
  {
    id: 'lock',
    title: 'Double-tap the ghost',
    how: 'Its padlock closes. Now you could hand the phone over.',
    isDone: (desk) => inState(desk, 'locked'),
  },
  {
    id: 'toddler',
    title: 'Be the toddler',
    how: 'Tap the cartoon. Press Back, Home and Recents. Pull down the status bar.',
    isDone: (_, caught) => caught >= 5,
  },
  {
    id: 'unlock',
    title: 'Take the phone back',
    how: 'Double-tap the ghost again. Or hold volume-down for 5 seconds: the − on the phone’s side, or on your keyboard.',
    isDone: (desk) => tried(desk, 'lock') && inState(desk, 'placed'),
  },
  {
    id: 'review',
    title: 'See the taps it caught',
    how: 'Press Home and open Touch Lock.',
    isDone: (desk) => tried(desk, 'unlock') && desk.appInFront,
  },
];
