import type { UnlockGesture } from '../../src/ports/plan';
import type { InputSequence } from './inputSequence';

const HOLD_RING_FILL_MS = 2000;
const BASE_REACTION_MS = 300;
/** The track is 120 dp long; people are assumed to overshoot it. */
const SLIDE_DISTANCE_DP = 140;
const SHAKE_DURATION_MS = 900;

function addHold(sequence: InputSequence) {
  const { tapGapMs, slipDp } = sequence.profile;
  const start = sequence.sampleGhostPoint();
  const end = sequence.samplePointNear(start, 3 * slipDp);
  const reactionMs = sequence.sampleDuration(BASE_REACTION_MS + tapGapMs);
  sequence.addStroke(start, end, HOLD_RING_FILL_MS + reactionMs);
}

function addSlide(sequence: InputSequence) {
  const { display, ghostCenter } = sequence.context;
  const { contactMs, driftDp } = sequence.profile;
  const start = sequence.sampleGhostPoint();
  const direction = Math.sign(display.width / 2 - ghostCenter.x);
  const target = { x: start.x + direction * SLIDE_DISTANCE_DP, y: start.y };
  const end = sequence.samplePointNear(target, 2 * driftDp);
  sequence.addStroke(start, end, sequence.sampleDuration(5 * contactMs));
}

/** Adds one deliberate attempt at `gesture`, with the noise of the sequence's profile. */
export function addGestureAttempt(sequence: InputSequence, gesture: UnlockGesture) {
  switch (gesture) {
    case 'double':
      sequence.addTaps(sequence.sampleGhostPoint(), 2);
      break;
    case 'triple':
      sequence.addTaps(sequence.sampleGhostPoint(), 3);
      break;
    case 'hold':
      addHold(sequence);
      break;
    case 'slide':
      addSlide(sequence);
      break;
    case 'shake':
      sequence.addShake(SHAKE_DURATION_MS);
  }
}
