import { createActor } from 'xstate';
import { handOverMachine } from '../../src/features/handOver/handOverMachine';
import { plainConfig } from '../../src/rules/overlayConfig';
import { createFakePorts } from '../support/fakePorts';

const settled = () => new Promise(setImmediate);

async function startMachine(inTheWay = {}) {
  const { touchLock, device } = createFakePorts(null);
  const obstacles = {
    needsPremium: false,
    lacksPermission: false,
    severalChildren: false,
    quotaSpent: false,
    ...inTheWay,
  };
  const services = {
    touchLock,
    device,
    findObstacles: async () => obstacles,
    place: jest.fn((request) => touchLock.placeOverlay({ ...plainConfig(), ...request })),
  };
  const actor = createActor(handOverMachine, { input: services });
  const announced = [];
  actor.on('*', (announcement) => announced.push(announcement));
  actor.start();
  await settled();
  return {
    ...services,
    obstacles,
    announced,
    state: () => actor.getSnapshot().value,
    async send(...events) {
      events.forEach((event) => actor.send(event));
      await settled();
    },
  };
}

const requested = (request = {}) => ({ type: 'requested', request });

test('it asks for permissions, then who is watching, then shows the quota', async () => {
  const { send, state, obstacles, place } = await startMachine({
    lacksPermission: true,
    severalChildren: true,
    quotaSpent: true,
  });
  await send(requested());
  expect(state().flow).toBe('askingPermission');

  obstacles.lacksPermission = false;
  await send({ type: 'permissionsGranted' });
  expect(state().flow).toBe('askingWho');

  await send({ type: 'childChosen' });
  expect(state().flow).toBe('showingQuota');
  expect(place).not.toHaveBeenCalled();
});

test('the request outlasts its questions, and the next one is asked afresh', async () => {
  const { send, state, touchLock } = await startMachine({ severalChildren: true });
  await send(requested({ targetPackage: 'test.cartoons' }));
  await send({ type: 'childChosen' });
  expect(touchLock.config.targetPackage).toBe('test.cartoons');
  expect(state()).toMatchObject({ flow: 'idle', ghost: 'placed' });

  await send(requested());
  expect(state().flow).toBe('askingWho');
});

test('Practice asks neither who is watching nor for a hand-over', async () => {
  const { send, state } = await startMachine({ severalChildren: true, quotaSpent: true });
  await send(requested({ practice: true }));
  expect(state()).toMatchObject({ flow: 'idle', ghost: 'placed' });
});

test('switching child places nothing', async () => {
  const { send, state, place } = await startMachine();
  await send({ type: 'sheetOpened', sheet: 'child' }, { type: 'childChosen' });
  expect(state().flow).toBe('idle');
  expect(place).not.toHaveBeenCalled();
});

test('a double press places once, and a press while locked not at all', async () => {
  const { send, place } = await startMachine();
  await send(requested({ lockAtOnce: true }), requested({ lockAtOnce: true }));
  await send(requested());
  expect(place).toHaveBeenCalledTimes(1);
});

test('a moment that needs Premium goes no further', async () => {
  const { send, announced, place } = await startMachine({ needsPremium: true });
  await send(requested({ momentId: 'train' }));
  expect(announced).toEqual([{ type: 'premiumNeeded' }]);
  expect(place).not.toHaveBeenCalled();
});

test.each([
  ['quota', 'showingQuota'],
  ['noPermission', 'askingPermission'],
])('the engine has the last word when it answers %s', async (refusal, flow) => {
  const { send, state, touchLock } = await startMachine();
  touchLock.refusal = refusal;
  await send(requested());
  expect(state()).toMatchObject({ flow, ghost: 'hidden' });
});

test('a bridge that rejects is reported, and the next try works', async () => {
  const { send, state, announced, place } = await startMachine();
  place.mockRejectedValueOnce(new Error('Broken'));
  await send(requested());
  expect(announced).toEqual([{ type: 'settled', outcome: 'failed' }]);

  await send(requested());
  expect(state().ghost).toBe('placed');
});

test('the timer turns sleepy at two minutes, and only the engine ends it', async () => {
  const { send, state, touchLock } = await startMachine();
  await send(requested({ lockAtOnce: true }));
  expect(state().timer).toBe('off');
  touchLock.tick(121);
  expect(state().timer).toBe('counting');
  touchLock.tick(120);
  expect(state().timer).toBe('sleepy');
  touchLock.tick(0);
  expect(state().ghost).toBe('locked');

  touchLock.change({ state: 'ending' });
  await settled();
  expect(state()).toMatchObject({ ghost: 'ending', timer: 'off' });
});

test('coming to the front makes up for events that were dropped', async () => {
  const { state, touchLock, device } = await startMachine();
  touchLock.status = { ...touchLock.status, state: 'placed' };
  touchLock.request = 'quota';
  device.setInFront(true);
  await settled();
  expect(state()).toMatchObject({ ghost: 'placed', flow: 'showingQuota' });
});

test('a milestone waits for the unlock and for an open sheet, and comes once', async () => {
  const { send, announced, touchLock } = await startMachine();
  const due = (milestone) => ({ type: 'milestoneChanged', milestone });
  const cards = () => announced.flatMap(({ taps }) => taps ?? []);
  await send(requested({ lockAtOnce: true }));
  await send(due(100));
  expect(cards()).toEqual([]);

  await send({ type: 'sheetOpened', sheet: 'quota' });
  touchLock.end('unlock');
  await settled();
  expect(cards()).toEqual([]);

  await send({ type: 'dismissed' }, due(null), due(100), due(1000));
  expect(cards()).toEqual([100, 1000]);
});
