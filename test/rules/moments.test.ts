import { customMoment, presets } from '../../src/rules/moments';
import { momentConfig, plainConfig } from '../../src/rules/overlayConfig';

const [cartoon, car] = presets;

test('the presets lock at once, and are free', () => {
  expect(presets.map((preset) => momentConfig(preset))).toEqual(
    [
      { momentId: 'cartoon', timerMinutes: 30, endAction: 'screenOff' },
      { momentId: 'car', placeReachable: true },
      { momentId: 'bedtime', timerMinutes: 15, endAction: 'screenOff', soundOnScreenOff: true },
      { momentId: 'call', keepCall: true },
    ].map((traits) => ({ ...plainConfig(), ...traits, lockAtOnce: true, needsPremium: false })),
  );
});

test('a pinned app opens with the ghost unlocked and no timer', () => {
  expect(plainConfig('a.b')).toMatchObject({
    targetPackage: 'a.b',
    lockAtOnce: false,
    timerMinutes: null,
  });
});

test('the engine is told that a parent’s own moment ends with Premium', () => {
  const own = customMoment('train', { timerMinutes: 45, hideGhost: true }, 4);
  expect(momentConfig(own, { lockAtOnce: false })).toMatchObject({
    timerMinutes: 45,
    hideGhost: true,
    lockAtOnce: false,
    needsPremium: true,
  });
});

test('only a timed moment carries a picture of what is next', () => {
  expect(momentConfig(cartoon, { next: 'bath' }).next).toBe('bath');
  expect(momentConfig(car, { next: 'bath' }).next).toBeNull();
});
