import type { Display, Point, TouchPhase } from '../engine/types';
import { clamp } from '../model/clamp';
import type { VolumeKey } from '../model/volumeKeys';
import type { ModelParameters, TouchProfile } from './parameters';
import type { SeededRandom } from './seededRandom';

/** `timeMs` counts from the start of the sequence. */
export type InputEvent = { timeMs: number } & (
  | { type: 'touch'; phase: TouchPhase; pointerId: number; point: Point }
  | { type: 'keyDown' | 'keyUp'; key: VolumeKey }
  | { type: 'motion'; accelerationG: number }
);

export interface ModelContext {
  random: SeededRandom;
  parameters: ModelParameters;
  display: Display;
  ghostCenter: Point;
}

const MIN_CONTACT_MS = 60;
const MAX_CONTACT_MS = 700;
const SENSOR_PERIOD_MS = 20;
const SHAKE_FREQUENCY_HZ = 3;

/** Far above the ids that a browser assigns, so a real pointer can be down at the same time. */
const FIRST_POINTER_ID = 1_000_000;

/** Builds one person's input events. */
export class InputSequence {
  /** The time at which the next event is added. */
  timeMs = 0;
  private readonly events: InputEvent[] = [];
  private nextPointerId = FIRST_POINTER_ID;

  constructor(
    readonly context: ModelContext,
    readonly profile: TouchProfile,
  ) {}

  getSortedEvents() {
    return [...this.events].sort((first, second) => first.timeMs - second.timeMs);
  }

  sampleScreenPoint(): Point {
    const { random, display } = this.context;
    return { x: random.nextFloat(0, display.width), y: random.nextFloat(0, display.height) };
  }

  sampleGhostPoint() {
    return this.samplePointNear(this.context.ghostCenter, this.profile.aimErrorDp);
  }

  samplePointNear(center: Point, typicalDistanceDp: number): Point {
    const { random, display, parameters } = this.context;
    const scaledDistance = typicalDistanceDp * parameters.distanceScale;
    const distance =
      parameters.distanceDistribution === 'rayleigh'
        ? random.nextRayleigh(scaledDistance)
        : random.nextLogNormal(scaledDistance, 0.5);
    const angle = random.nextAngle();
    return {
      x: clamp(center.x + distance * Math.cos(angle), 0, display.width),
      y: clamp(center.y + distance * Math.sin(angle), 0, display.height),
    };
  }

  sampleDuration(medianMs: number) {
    return this.context.random.nextLogNormal(medianMs, this.profile.durationSigma);
  }

  addDelay(durationMs: number) {
    this.timeMs += durationMs;
  }

  /** Leaves `timeMs` unchanged, so that several strokes can overlap. */
  addConcurrentStroke(start: Point, end: Point, durationMs: number, startDelayMs = 0) {
    const touch = { type: 'touch', pointerId: this.nextPointerId++ } as const;
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const moveDelayMs = startDelayMs + durationMs / 2;
    this.events.push(
      { ...touch, phase: 'down', point: start, timeMs: this.getTimeAfter(startDelayMs) },
      { ...touch, phase: 'move', point: midpoint, timeMs: this.getTimeAfter(moveDelayMs) },
      { ...touch, phase: 'up', point: end, timeMs: this.getTimeAfter(startDelayMs + durationMs) },
    );
  }

  addStroke(start: Point, end: Point, durationMs: number) {
    this.addConcurrentStroke(start, end, durationMs);
    this.addDelay(durationMs);
  }

  addTaps(firstPoint: Point, tapCount: number) {
    const { contactMs, tapGapMs, slipDp, driftDp } = this.profile;
    let point = firstPoint;
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      if (tapIndex > 0) this.addDelay(this.sampleDuration(tapGapMs));
      const durationMs = clamp(this.sampleDuration(contactMs), MIN_CONTACT_MS, MAX_CONTACT_MS);
      this.addStroke(point, this.samplePointNear(point, slipDp), durationMs);
      point = this.samplePointNear(point, driftDp);
    }
  }

  addKeyPress(key: VolumeKey, durationMs: number) {
    this.events.push(
      { type: 'keyDown', key, timeMs: this.getTimeAfter(0) },
      { type: 'keyUp', key, timeMs: this.getTimeAfter(durationMs) },
    );
    this.addDelay(durationMs);
  }

  /** A sinusoid at right angles to gravity. */
  addShake(durationMs: number) {
    const peakG = this.context.random.nextLogNormal(this.profile.shakePeakG, 0.2);
    for (let offsetMs = 0; offsetMs <= durationMs; offsetMs += SENSOR_PERIOD_MS) {
      const accelerationG = peakG * Math.sin(2 * Math.PI * SHAKE_FREQUENCY_HZ * (offsetMs / 1000));
      this.events.push({ type: 'motion', accelerationG, timeMs: this.getTimeAfter(offsetMs) });
    }
    this.addDelay(durationMs);
  }

  private getTimeAfter(delayMs: number) {
    return Math.round(this.timeMs + delayMs);
  }
}
