import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone, POINT_ON_VIDEO } from './testPhone';

let phone;
beforeEach(() => {
  phone = createLockedPhone({ timerMinutes: 5 });
  phone.emittedEvents = [];
});

const getLockEvents = () => phone.emittedEvents.filter((event) => event.type !== 'statusChanged');

it('emits tapCaught for a tap on the shield', () => {
  phone.tapPoint(POINT_ON_VIDEO);
  expect(getLockEvents()).toEqual([{ type: 'tapCaught' }]);
});

it('emits timerTick every second', () => {
  phone.advance(2000);
  expect(getLockEvents()).toEqual([
    { type: 'timerTick', secondsLeft: 299 },
    { type: 'timerTick', secondsLeft: 298 },
  ]);
});

it('emits unlocked and then ended for an unlock', () => {
  phone.engine.unlock();
  expect(getLockEvents()).toEqual([
    { type: 'unlocked', reason: 'unlock' },
    { type: 'ended', reason: 'unlock' },
  ]);
});

it('emits a last timerTick and then ended when the timer expires', () => {
  phone.advance(6 * MINUTE_MS);
  expect(getLockEvents().slice(-2)).toEqual([
    { type: 'timerTick', secondsLeft: 0 },
    { type: 'ended', reason: 'timer' },
  ]);
});

it('requests one background sync when a hand-over ends', () => {
  const onWakeUp = jest.fn();
  phone.wakeUps.subscribe(onWakeUp);
  phone.advance(6 * MINUTE_MS);
  expect(onWakeUp).toHaveBeenCalledTimes(1);
});
