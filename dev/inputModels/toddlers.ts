import type { UnlockGesture } from '../../src/ports/plan';
import { addGestureAttempt } from './gestures';
import { InputSequence, type ModelContext } from './inputSequence';
import { touchProfiles, type TouchProfile } from './parameters';

export const toddlerModels = ['poker', 'masher', 'gripper', 'imitator'] as const;

export type ToddlerModel = (typeof toddlerModels)[number];

const MAX_BURST_LENGTH = 12;
const THUMB_EDGE_DISTANCE_DP = 15;

function sampleBurstLength({ random, parameters }: ModelContext) {
  if (parameters.burstLengthDistribution === 'uniform') return random.nextInt(1, MAX_BURST_LENGTH);
  let length = 1;
  while (length < MAX_BURST_LENGTH && random.nextBoolean(0.75)) length++;
  return length;
}

/** One-finger taps. With the delay before it, a burst starts about every 15 s. */
function addTapBurst(sequence: InputSequence, aimProbability: number) {
  const { random } = sequence.context;
  sequence.addDelay(random.nextExponential(11_000));
  const isAimed = random.nextBoolean(aimProbability);
  const firstPoint = isAimed ? sequence.sampleGhostPoint() : sequence.sampleScreenPoint();
  sequence.addTaps(firstPoint, sampleBurstLength(sequence.context));
}

/** 1 to 6 slaps or sweeps with 2 to 8 pointers each. A third of the bursts target the ghost. */
function addMultiTouchBurst(sequence: InputSequence) {
  const { random } = sequence.context;
  sequence.addDelay(random.nextExponential(6000));
  const isAimed = random.nextBoolean(1 / 3);
  const target = isAimed ? sequence.sampleGhostPoint() : sequence.sampleScreenPoint();
  const slapCount = random.nextInt(1, 6);
  for (let slapIndex = 0; slapIndex < slapCount; slapIndex++) {
    const isSweep = random.nextBoolean(0.3);
    const distanceDp = isSweep ? 150 : sequence.profile.slipDp;
    const contactMs = isSweep ? 450 : 160;
    const pointerCount = random.nextInt(2, 8);
    for (let pointerIndex = 0; pointerIndex < pointerCount; pointerIndex++) {
      const start = sequence.samplePointNear(target, 70);
      const end = sequence.samplePointNear(start, distanceDp);
      const durationMs = random.nextLogNormal(contactMs, 0.4);
      sequence.addConcurrentStroke(start, end, durationMs, random.nextFloat(0, 60));
    }
    sequence.addDelay(contactMs + sequence.sampleDuration(300));
  }
}

/** A thumb resting on each edge, sometimes followed by a volume key press or a shake. */
function addGrip(sequence: InputSequence) {
  const { random, display } = sequence.context;
  const gripMs = random.nextLogNormal(20_000, 1);
  for (const x of [THUMB_EDGE_DISTANCE_DP, display.width - THUMB_EDGE_DISTANCE_DP]) {
    const start = { x, y: random.nextFloat(0.3, 0.9) * display.height };
    sequence.addConcurrentStroke(start, sequence.samplePointNear(start, 25), gripMs);
  }
  sequence.addDelay(gripMs);
  if (random.nextBoolean(0.2)) {
    const key = random.nextBoolean(0.5) ? 'volumeDown' : 'volumeUp';
    sequence.addKeyPress(key, random.nextLogNormal(700, 1));
  }
  if (random.nextBoolean(0.15)) sequence.addShake(random.nextFloat(500, 3000));
  sequence.addDelay(random.nextFloat(100, 1000));
}

/** 1 to 3 attempts at the configured unlock gesture, about twice a minute. */
function addImitation(sequence: InputSequence, gesture: UnlockGesture) {
  const { random } = sequence.context;
  sequence.addDelay(random.nextExponential(25_000));
  const attemptCount = random.nextInt(1, 3);
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    addGestureAttempt(sequence, gesture);
    sequence.addDelay(sequence.sampleDuration(1500));
  }
}

function scaleToddlerProfile(scale: number): TouchProfile {
  const { toddler } = touchProfiles;
  return {
    ...toddler,
    contactMs: toddler.contactMs * scale,
    slipDp: toddler.slipDp * scale,
    driftDp: toddler.driftDp * scale,
  };
}

/** The last burst is completed, so events may follow `durationMs`. */
export function generateToddlerInput(
  model: ToddlerModel,
  context: ModelContext,
  gesture: UnlockGesture,
  durationMs: number,
) {
  const sequence = new InputSequence(context, scaleToddlerProfile(context.parameters.toddlerScale));
  const aimProbability = context.random.nextFloat(...context.parameters.aimProbabilityRange);
  while (sequence.timeMs < durationMs) {
    if (model === 'poker') addTapBurst(sequence, aimProbability);
    else if (model === 'masher') addMultiTouchBurst(sequence);
    else if (model === 'gripper') addGrip(sequence);
    else addImitation(sequence, gesture);
  }
  return sequence.getSortedEvents();
}
