import { getRectCenter } from '../model/geometry';
import { GRAVITY, type PretendPhone } from '../model/pretendPhone';
import type { InputEvent, ModelContext } from './inputSequence';
import { defaultParameters, type ModelParameters } from './parameters';
import { SeededRandom } from './seededRandom';

/** With no ghost in the scene, `ghostCenter` is the center of the safe area. */
export function createModelContext(
  { display, scene }: PretendPhone,
  seed: number,
  overrides: Partial<ModelParameters> = {},
): ModelContext {
  const rect = scene.find(({ id }) => id === 'ghost')?.rect ?? display.safeArea;
  return {
    random: new SeededRandom(seed),
    parameters: { ...defaultParameters, ...overrides },
    display,
    ghostCenter: getRectCenter(rect),
  };
}

export function dispatchInput(phone: PretendPhone, event: InputEvent) {
  switch (event.type) {
    case 'touch':
      phone.touch(event.phase, event.pointerId, event.point.x, event.point.y);
      break;
    case 'motion':
      phone.accelerate(event.accelerationG * GRAVITY, GRAVITY, 0);
      break;
    case 'keyDown':
      phone.keys.down(event.key);
      break;
    case 'keyUp':
      phone.keys.up(event.key);
  }
}

/** Dispatches `events` in simulated time, and stops early when the shield is removed. */
export function playInputWhileShielded(phone: PretendPhone, events: InputEvent[]) {
  const startMs = phone.now;
  for (const event of events) {
    phone.advance(startMs + event.timeMs - phone.now);
    if (!phone.shielded) return;
    dispatchInput(phone, event);
  }
}
