import { GRAVITY } from '../../dev/model/pretendPhone';
import { createLockedPhone } from './testPhone';

const SENSOR_PERIOD_MS = 20;
const settings = { unlockGesture: 'shake' };

/** Sends 3 s of accelerometer samples: `peakG` at each of `peakTimesMs`, `baselineG` otherwise. */
function sendSamples(phone, { peakTimesMs, peakG, baselineG = 1 }) {
  for (let timeMs = 0; timeMs < 3000; timeMs += SENSOR_PERIOD_MS) {
    phone.accelerate(0, GRAVITY * (peakTimesMs.includes(timeMs) ? peakG : baselineG), 0);
    phone.advance(SENSOR_PERIOD_MS);
  }
}

it('unlocks after three strong peaks in 1.4 s', () => {
  const phone = createLockedPhone({}, { settings });
  sendSamples(phone, { peakTimesMs: [0, 700, 1400], peakG: 3 });
  expect(phone.status.state).toBe('placed');
});

it.each([
  ['three strong peaks in 1.6 s', { peakTimesMs: [0, 800, 1600], peakG: 3 }],
  ['one impact that oscillates for 240 ms', { peakTimesMs: [0, 80, 160, 240], peakG: 4 }],
  ['a constant strong acceleration', { peakTimesMs: [], baselineG: 3 }],
  ['weak peaks', { peakTimesMs: [0, 300, 600, 900], peakG: 2 }],
])('stays locked after %s', (_, signal) => {
  const phone = createLockedPhone({}, { settings });
  sendSamples(phone, signal);
  expect(phone.status.state).toBe('locked');
});

it('falls back to the double-tap without an accelerometer', () => {
  const phone = createLockedPhone({}, { settings, state: { hasAccelerometer: false } });
  phone.doubleTapGhost();
  phone.advance(700);
  expect(phone.status.state).toBe('placed');
});
