import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone } from './testPhone';

const INITIAL_VOLUME = 10;

/** Returns a phone that is halfway through the 3 s fade at the end of a timer. */
function createFadingPhone() {
  const phone = createLockedPhone({ timerMinutes: 5 }, { state: { volume: INITIAL_VOLUME } });
  phone.advance(5 * MINUTE_MS + 1500);
  return phone;
}

it('restores the volume from before the fade when a call interrupts an emergency hold', () => {
  const phone = createFadingPhone();
  phone.keys.down('volumeDown');
  phone.calls.ring();
  phone.advance(5000);
  phone.keys.up('volumeDown');
  phone.advance(1000);
  expect(phone.state.volume).toBe(INITIAL_VOLUME);
});
