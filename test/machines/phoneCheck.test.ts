import { createActor, SimulatedClock } from 'xstate';
import { checkMachine, currentTrial } from '../../src/features/phoneCheck/checkMachine';
import { trials, verdictOf } from '../../src/features/phoneCheck/verdicts';

function startCheck() {
  const clock = new SimulatedClock();
  const actor = createActor(checkMachine, { clock }).start();
  const tally = { absorbed: 0, departures: 0, returns: 0, panels: 0 };
  const seen = () => actor.getSnapshot().context;
  actor.send({ type: 'locked' });
  return {
    send: actor.send,
    state: () => actor.getSnapshot().value,
    trial: () => currentTrial(seen()),
    verdicts: () => trials.map((trial) => verdictOf(trial, seen())),
    count(...names) {
      for (const name of names) {
        tally[name] += 1;
        actor.send({ type: 'tallied', tally: { ...tally } });
      }
    },
    wait(seconds) {
      for (let second = 0; second < seconds; second++) clock.increment(1000);
    },
  };
}

test('a phone that holds everything', () => {
  const { count, wait, send, verdicts, state } = startCheck();
  for (let trial = 0; trial < 3; trial++) {
    count('absorbed');
    wait(3);
  }
  // The volume slider is a panel too, and must not be taken for the shade.
  count('panels');
  send({ type: 'ended', reason: 'emergency' });
  expect(state()).toBe('done');
  expect(verdicts()).toEqual(['held', 'held', 'held', 'held']);
});

test.each([
  [true, 'undone'],
  [false, 'gotThrough'],
])('swipes that touch the shield and still escape (shade closed: %s)', (closed, shade) => {
  const { count, wait, send, verdicts, state } = startCheck();
  count('absorbed');
  send({ type: 'backLeaked' });
  wait(3);
  count('absorbed', 'departures', 'returns');
  wait(3);
  count('absorbed', 'panels');
  wait(3);
  send({ type: 'ended', reason: 'emergency' });
  expect(state()).toBe('askingAboutShade');
  send({ type: 'shadeAnswered', closed });
  expect(verdicts()).toEqual(['gotThrough', 'undone', shade, 'held']);
});

test('Home got through until our app is back, however late', () => {
  const { count, wait, verdicts } = startCheck();
  wait(12);
  count('departures');
  wait(6);
  expect(verdicts()[1]).toBe('gotThrough');
  count('returns');
  expect(verdicts()[1]).toBe('undone');
});

test('doing nothing proves nothing', () => {
  const { wait, send, verdicts } = startCheck();
  wait(60);
  send({ type: 'ended', reason: 'timer' });
  expect(verdicts()).toEqual(['notTried', 'notTried', 'notTried', 'notTried']);
});

test('a volume button that was pressed and never unlocked is a failure', () => {
  const { count, wait, send, verdicts } = startCheck();
  wait(40);
  count('panels');
  send({ type: 'ended', reason: 'timer' });
  expect(verdicts()[3]).toBe('gotThrough');
});

test('the slowest parent still reaches the volume hold with 15 s of the minute left', () => {
  const { count, wait, trial } = startCheck();
  for (const expected of ['back', 'home', 'shade']) {
    wait(11);
    expect(trial()).toBe(expected);
    count('absorbed');
    wait(3);
  }
  expect(trial()).toBe('volume');
});

test('unlocking early keeps what was tried, and a second check starts clean', () => {
  const { count, send, verdicts } = startCheck();
  count('absorbed');
  send({ type: 'ended', reason: 'unlock' });
  expect(verdicts()).toEqual(['held', 'notTried', 'notTried', 'notTried']);
  send({ type: 'locked' });
  expect(verdicts()[0]).toBe('notTried');
});
