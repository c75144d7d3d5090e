import { TestPhone } from './testPhone';

const EXPIRY_DELAY_MS = 2000;

function createExpiringPhone(settings = {}) {
  const phone = new TestPhone({ settings });
  phone.updatePlan({ premiumUntil: phone.wallMs + EXPIRY_DELAY_MS });
  return phone;
}

it('keeps the Premium gesture for a lock that started before expiry', () => {
  const phone = createExpiringPhone({ unlockGesture: 'shake' });
  phone.placeAndLock();
  phone.advance(EXPIRY_DELAY_MS);
  phone.shake();
  phone.advance(1500);
  expect(phone.status.state).toBe('placed');
});

it('uses the double-tap for a lock that starts after expiry', () => {
  const phone = createExpiringPhone({ unlockGesture: 'shake' });
  phone.advance(EXPIRY_DELAY_MS);
  phone.placeAndLock();
  phone.doubleTapGhost();
  phone.advance(700);
  expect(phone.journal).toMatchObject([{ endReason: 'unlock' }]);
});

it('drops a custom moment that was placed before expiry and locked after it', () => {
  const phone = createExpiringPhone();
  phone.placeOverlay({ momentId: 'train', timerMinutes: 45, needsPremium: true });
  phone.advance(EXPIRY_DELAY_MS);
  phone.engine.lock();
  expect(phone.status).toMatchObject({ state: 'locked', momentId: null, secondsLeft: null });
});
