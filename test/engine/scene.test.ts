import { MINUTE_MS } from '../../src/rules/calendar';
import { palettes } from '../../src/ui/palette';
import { createLockedPhone, overlayStrings, POINT_ON_VIDEO, TestPhone } from './testPhone';

describe('a sparkle', () => {
  function getSparkleCenters(phone) {
    const sparkles = phone.scene.filter((item) => item.name === 'sparkle');
    return sparkles.map((item) => phone.getItemCenter(item.id));
  }

  it('shows at a caught tap for 600 ms', () => {
    const phone = createLockedPhone({}, { settings: { sparkles: true } });
    phone.tapPoint(POINT_ON_VIDEO);
    expect(getSparkleCenters(phone)).toEqual([POINT_ON_VIDEO]);
    phone.advance(600);
    expect(getSparkleCenters(phone)).toEqual([]);
  });

  it.each([
    ['with sparkles off', {}, false],
    ['on the black screen', { soundOnScreenOff: true }, true],
  ])('does not show %s', (_, config, sparkles) => {
    const phone = createLockedPhone(config, { settings: { sparkles } });
    phone.tapPoint(POINT_ON_VIDEO);
    expect(getSparkleCenters(phone)).toEqual([]);
  });
});

it('shows a hidden ghost for 2 s after locking', () => {
  const phone = createLockedPhone({ hideGhost: true });
  phone.advance(1999);
  expect(phone.sceneItemIds).toEqual(['ghost']);
  phone.advance(1);
  expect(phone.sceneItemIds).toEqual([]);
});

describe('the black screen', () => {
  function createBlackScreenPhone(hideGhost) {
    const phone = createLockedPhone({ soundOnScreenOff: true, hideGhost });
    phone.advance(5300);
    return phone;
  }

  it('is empty and at the lowest brightness', () => {
    const phone = createBlackScreenPhone(false);
    expect(phone.sceneItemIds).toEqual(['blackout']);
    expect(phone.ours.window.lowestBrightness).toBe(true);
  });

  it('shows a dim ghost for 3 s after a touch', () => {
    const phone = createBlackScreenPhone(false);
    phone.tapPoint(POINT_ON_VIDEO);
    phone.advance(2900);
    expect(phone.findSceneItem('ghost').opacity).toBeLessThan(0.5);
    phone.advance(100);
    expect(phone.sceneItemIds).toEqual(['blackout']);
  });

  it('does not show a hidden ghost after a touch', () => {
    const phone = createBlackScreenPhone(true);
    phone.tapPoint(POINT_ON_VIDEO);
    expect(phone.sceneItemIds).toEqual(['blackout']);
  });

  it.each([
    ['a call', (phone) => phone.calls.ring()],
    ['an alarm', (phone) => phone.calls.soundAlarm()],
  ])('is replaced by the ghost and a hint during %s', (_, startInterruption) => {
    const phone = createBlackScreenPhone(true);
    startInterruption(phone);
    expect(phone.scene).toMatchObject([
      { id: 'ghost', opacity: 1 },
      { text: overlayStrings.unlockToAnswer },
    ]);
    expect(phone.ours.window).toMatchObject({ shield: true, lowestBrightness: false });
  });
});

it.each([
  ['before the badge', 3 * MINUTE_MS - 1, undefined],
  ['with the badge', 3 * MINUTE_MS, 'next-bath'],
  ['at the end of the fade', 5 * MINUTE_MS + 2999, 'next-bath'],
])('the next activity picture %s (%i ms) is %s', (_, elapsedMs, expectedName) => {
  const phone = createLockedPhone({ timerMinutes: 5, next: 'bath' });
  phone.advance(elapsedMs);
  expect(phone.findSceneItem('next')?.name).toBe(expectedName);
});

describe('the child chip', () => {
  let phone;
  beforeEach(() => {
    phone = new TestPhone({
      plan: { childChip: 'Mia', bedtime: { from: 19 * 60, until: 7 * 60 } },
    });
    phone.placeOverlay();
  });

  it('names the child until the lock starts', () => {
    expect(phone.findSceneItem('chip').text).toBe('Mia');
    phone.doubleTapGhost();
    expect(phone.findSceneItem('chip')).toBeUndefined();
  });

  it('switches to the bedtime palette at 19:00', () => {
    phone.advance(Date.parse('2027-01-06T19:00Z') - phone.wallMs - 1);
    expect(phone.findSceneItem('chip').background).toBe(palettes.day.surface);
    phone.advance(1);
    expect(phone.findSceneItem('chip').background).toBe(palettes.bedtime.surface);
  });
});
