import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone } from './testPhone';

describe('a 30-minute timer that was unlocked after 10 minutes', () => {
  let phone;
  beforeEach(() => {
    phone = createLockedPhone({ momentId: 'cartoon', timerMinutes: 30 });
    phone.advance(10 * MINUTE_MS);
    phone.engine.unlock();
  });

  it.each([
    [60_000, 20],
    [60_001, 30],
  ])('relocked after %i ms has %i minutes left', (delayMs, expectedMinutes) => {
    phone.advance(delayMs);
    phone.engine.lock();
    expect(phone.status.secondsLeft).toBe(expectedMinutes * 60);
  });

  it('continues in a new session', () => {
    phone.engine.lock();
    expect(phone.journal).toMatchObject([
      { momentId: 'cartoon', endReason: 'unlock', durationMs: 10 * MINUTE_MS },
      { momentId: 'cartoon', endReason: null, lockedAt: phone.wallMs },
    ]);
  });

  it.each([
    ['fiveMore', 25],
    ['endGently', 2],
  ])('is relocked by the %s button with %i minutes left', (buttonId, expectedMinutes) => {
    phone.advance(1000);
    phone.tapItem(buttonId);
    expect(phone.status).toMatchObject({ state: 'locked', secondsLeft: expectedMinutes * 60 });
  });

  it.each(['fiveMore', 'endGently', 'remove'])('ignores the %s button for 1 s', (buttonId) => {
    phone.advance(999);
    phone.tapItem(buttonId);
    expect(phone.status.state).toBe('placed');
  });

  it('loses both buttons when the relock window ends', () => {
    phone.advance(60_001);
    expect(phone.sceneItemIds).toEqual(['ghost', 'remove']);
  });
});
