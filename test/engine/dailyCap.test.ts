import { packages } from '../../dev/model/packages';
import { MINUTE_MS } from '../../src/rules/calendar';
import { overlayStrings, TestPhone } from './testPhone';

const TODAY = '2027-01-06';
const RELOCK_WINDOW_MS = 60_000;

function completeHandOvers(phone, count) {
  for (let index = 0; index < count; index++) {
    phone.advance(2 * MINUTE_MS);
    expect(phone.placeAndLock()).toBe('done');
    phone.engine.unlock();
  }
}

function createFreePhone(usedCount) {
  const phone = new TestPhone({ plan: { premiumUntil: null } });
  completeHandOvers(phone, usedCount);
  return phone;
}

function doubleTapAfterRelockWindow(phone) {
  phone.advance(RELOCK_WINDOW_MS + 1);
  phone.doubleTapGhost();
}

it('does not count a placement', () => {
  const phone = createFreePhone(0);
  phone.placeOverlay();
  expect(phone.status.counted).toEqual({});
});

it('counts a lock', () => {
  const phone = createFreePhone(0);
  phone.placeOverlay();
  phone.doubleTapGhost();
  expect(phone.status.counted).toEqual({ [TODAY]: 1 });
});

it('counts only the locks that start after Premium expires', () => {
  const phone = new TestPhone();
  completeHandOvers(phone, 8);
  phone.updatePlan({ premiumUntil: phone.wallMs + 1 });
  completeHandOvers(phone, 1);
  expect(phone.status.counted).toEqual({ [TODAY]: 1 });
});

it.each([
  [3, undefined],
  [4, overlayStrings.lastOne],
])('with %i used, the next lock shows the note %s', (usedCount, expectedNote) => {
  const phone = createFreePhone(usedCount);
  doubleTapAfterRelockWindow(phone);
  expect(phone.status.state).toBe('locked');
  expect(phone.noteText).toBe(expectedNote);
});

it('counts a lock that follows the end of a timer', () => {
  const phone = createFreePhone(0);
  phone.placeAndLock({ timerMinutes: 5, endAction: 'restoreTouch' });
  phone.advance(5 * MINUTE_MS + 5000);
  phone.engine.lock();
  expect(phone.status.counted).toEqual({ [TODAY]: 2 });
});

it('counts a lock that follows an unlock in Practice', () => {
  const phone = createFreePhone(0);
  phone.placeAndLock({ practice: true });
  phone.engine.unlock();
  phone.placeAndLock();
  expect(phone.status.counted).toEqual({ [TODAY]: 1 });
});

describe('with the cap reached', () => {
  let phone;
  beforeEach(() => {
    phone = createFreePhone(5);
  });

  it.each([
    [RELOCK_WINDOW_MS, 'done'],
    [RELOCK_WINDOW_MS + 1, 'quota'],
  ])('a relock after %i ms returns "%s" and is not counted', (delayMs, expectedOutcome) => {
    phone.advance(delayMs);
    expect(phone.engine.lock()).toBe(expectedOutcome);
    expect(phone.status.counted).toEqual({ [TODAY]: 5 });
  });

  it('a double-tap shows "Not locked"', () => {
    doubleTapAfterRelockWindow(phone);
    expect(phone.shielded).toBe(false);
    expect(phone.noteText).toBe(overlayStrings.notLockedQuota);
  });

  it('"See options" opens our app with one quota request', () => {
    doubleTapAfterRelockWindow(phone);
    phone.tapItem('seeOptions');
    expect(phone.foreground).toBe(packages.ours);
    expect(phone.engine.takeRequest()).toBe('quota');
    expect(phone.engine.takeRequest()).toBeNull();
  });

  it("the plan's extra for the date raises the cap by that amount", () => {
    phone.updatePlan({ cap: { perDay: 5, extra: { [TODAY]: 5 } } });
    completeHandOvers(phone, 5);
    phone.advance(RELOCK_WINDOW_MS + 1);
    expect(phone.engine.lock()).toBe('quota');
  });

  it('a time zone that is on the next date has its own count', () => {
    phone.advance(120 * MINUTE_MS);
    phone.set({ zone: 'Pacific/Auckland' });
    completeHandOvers(phone, 1);
    expect(phone.status.counted).toEqual({ [TODAY]: 5, '2027-01-07': 1 });
  });
});

describe('when Android refuses the shield window', () => {
  let phone;
  beforeEach(() => {
    phone = createFreePhone(0);
    phone.placeOverlay();
    phone.set({ refusesWindow: true });
  });

  it('the lock fails without being counted or recorded', () => {
    expect(phone.engine.lock()).toBe('failed');
    expect(phone.status.counted).toEqual({});
    expect(phone.journal).toEqual([]);
  });

  it('the parent gets a "Not locked" notification instead of a haptic tick', () => {
    phone.engine.lock();
    expect(phone.state.notifications).toMatchObject([{ title: overlayStrings.notLocked }]);
    expect(phone.hapticTickCount).toBe(0);
  });
});
