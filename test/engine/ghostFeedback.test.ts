import { createLockedPhone, overlayStrings, TestPhone } from './testPhone';

function tapGhostRepeatedly(phone, tapCount) {
  for (let index = 0; index < tapCount; index++) {
    phone.tapItem('ghost');
    phone.advance(2000);
  }
}

it('plays the padlock animations in order through a lock and an unlock', () => {
  const phone = new TestPhone();
  const getAnimationName = () => phone.findSceneItem('ghost').name;
  phone.placeOverlay();
  expect(getAnimationName()).toBe('ghost-floating');
  phone.doubleTapGhost();
  expect(getAnimationName()).toBe('ghost-locking');
  phone.advance(2000);
  expect(getAnimationName()).toBe('ghost-locked');
  phone.doubleTapGhost();
  expect(getAnimationName()).toBe('ghost-lifting');
  phone.advance(600);
  expect(getAnimationName()).toBe('ghost-unlocking');
});

it('gives one haptic tick at the lock and one at the unlock', () => {
  const phone = createLockedPhone();
  expect(phone.hapticTickCount).toBe(1);
  phone.engine.unlock();
  expect(phone.hapticTickCount).toBe(2);
});

it('does not repaint for two single taps on the locked ghost', () => {
  const phone = createLockedPhone();
  phone.advance(3000);
  const sceneBefore = phone.scene;
  tapGhostRepeatedly(phone, 2);
  expect(phone.scene).toBe(sceneBefore);
});

it.each([
  ['double', overlayStrings.hintDouble],
  ['hold', overlayStrings.hintHold],
  ['shake', overlayStrings.hintShake],
])('shows the %s hint after three single taps', (unlockGesture, expectedHint) => {
  const phone = createLockedPhone({}, { settings: { unlockGesture } });
  tapGhostRepeatedly(phone, 3);
  expect(phone.noteText).toBe(expectedHint);
});

it('removes the hint after 7 s', () => {
  const phone = createLockedPhone();
  tapGhostRepeatedly(phone, 3);
  phone.advance(7000);
  expect(phone.noteText).toBeUndefined();
});

it('shows "Once more" for 5 s after a wary ghost accepts a gesture', () => {
  const phone = createLockedPhone();
  tapGhostRepeatedly(phone, 5);
  phone.advance(10_000);
  phone.doubleTapGhost();
  phone.advance(600 + 4999);
  expect(phone.noteText).toBe(overlayStrings.onceMore);
  phone.advance(1);
  expect(phone.noteText).toBeUndefined();
});

describe('the emergency ring', () => {
  let phone;
  beforeEach(() => {
    phone = createLockedPhone();
    phone.advance(2500);
    phone.keys.down('volumeDown');
  });

  it('appears 1 s into the hold', () => {
    phone.advance(999);
    expect(phone.findSceneItem('emergencyRing')).toBeUndefined();
    phone.advance(1);
    expect(phone.findSceneItem('emergencyRing')).toMatchObject({ from: 0.2, fillMs: 4000 });
  });

  it('disappears when the key is released', () => {
    phone.advance(2000);
    phone.keys.up('volumeDown');
    expect(phone.findSceneItem('emergencyRing')).toBeUndefined();
  });
});

describe('with a screen reader', () => {
  const options = { state: { screenReaderOn: true } };

  it("the placed ghost's Lock action locks", () => {
    const phone = new TestPhone(options);
    phone.placeOverlay();
    const { action } = phone.findSceneItem('ghost');
    expect(action.label).toBe(overlayStrings.lock);
    phone.engine.actionChosen(action.control);
    expect(phone.status.state).toBe('locked');
  });

  it("the locked ghost's Unlock action unlocks", () => {
    const phone = createLockedPhone({}, options);
    const { action } = phone.findSceneItem('ghost');
    expect(action.label).toBe(overlayStrings.unlock);
    phone.engine.actionChosen(action.control);
    expect(phone.journal).toMatchObject([{ endReason: 'unlock' }]);
  });

  it('the shield does not capture the touchscreen', () => {
    const phone = createLockedPhone({}, options);
    expect(phone.ours.window).toMatchObject({ shield: true, captureTouches: false });
  });
});
