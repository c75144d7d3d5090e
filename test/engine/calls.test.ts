import { packages } from '../../dev/model/packages';
import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone, overlayStrings, TestPhone } from './testPhone';

it('leaves a silent incoming call in front', () => {
  const phone = createLockedPhone();
  phone.apps.open(packages.call);
  phone.advance(20_000);
  expect(phone.foreground).toBe(packages.call);
  expect(phone.noteText).toBe(overlayStrings.unlockToAnswer);
});

it('leaves a call from an emergency screen in front and unshielded', () => {
  const phone = createLockedPhone();
  phone.apps.open(packages.emergency);
  phone.calls.dial();
  phone.advance(2 * MINUTE_MS);
  expect(phone.foreground).toBe(packages.call);
  expect(phone.shielded).toBe(false);
});

describe('with keepCall, after the screen is turned off and on', () => {
  let phone;
  beforeEach(() => {
    phone = new TestPhone();
    phone.placeOverlay({ keepCall: true });
    phone.calls.dial();
    phone.doubleTapGhost();
    phone.power.press();
    phone.power.press();
  });

  it('shields the call screen above the keyguard', () => {
    expect(phone.state.keyguardLocked).toBe(true);
    expect(phone.foreground).toBe(packages.call);
    expect(phone.shielded).toBe(true);
  });

  it('does not shield the PIN pad once the call ends', () => {
    phone.calls.hangUp();
    expect(phone.foreground).toBe('lockScreen');
    expect(phone.shielded).toBe(false);
  });
});

it('pauses at the end of the timer when the screen went off after an emergency screen', () => {
  const phone = createLockedPhone({ timerMinutes: 5 });
  phone.power.press();
  phone.apps.open(packages.emergency);
  phone.navigate('back');
  phone.power.press();
  phone.advance(6 * MINUTE_MS);
  expect(phone.state.player).toBeNull();
});
