import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone, POINT_ON_VIDEO, TestPhone } from './testPhone';

it('counts, records and reports no taps', () => {
  const phone = createLockedPhone({ practice: true }, { plan: { premiumUntil: null } });
  phone.tapPoint(POINT_ON_VIDEO);
  phone.engine.unlock();
  expect(phone.status.counted).toEqual({});
  expect(phone.journal).toEqual([]);
  expect(phone.emittedEvents).not.toContainEqual({ type: 'tapCaught' });
});

it.each([
  [MINUTE_MS - 1, 'locked'],
  [MINUTE_MS, 'placed'],
])('after %i ms is %s', (elapsedMs, expectedState) => {
  const phone = createLockedPhone({ practice: true });
  phone.advance(elapsedMs);
  expect(phone.status.state).toBe(expectedState);
});

it('tallies absorbed and escaped input for the phone check', () => {
  const phone = createLockedPhone({ practice: true }, { state: { swipesEscape: true } });
  phone.tapPoint(POINT_ON_VIDEO);
  phone.navigate('shade');
  phone.navigate('home');
  phone.advance(1000);
  expect(phone.status.tally).toEqual({ absorbed: 1, panels: 1, departures: 1, returns: 1 });
});

it('removes the placed ghost when our app leaves the foreground', () => {
  const phone = new TestPhone();
  phone.placeOverlay({ practice: true });
  phone.navigate('home');
  expect(phone.status.state).toBe('hidden');
});
