import type { Plan } from '../../src/ports/plan';
import type { Point } from '../engine/types';
import type { InputEvent } from '../inputModels/inputSequence';
import { createModelContext, dispatchInput } from '../inputModels/playback';
import { generateToddlerInput, type ToddlerModel } from '../inputModels/toddlers';
import type { PretendPhone } from '../model/pretendPhone';
import { Timer } from '../model/timeline';

const INPUT_DURATION_MS = 3 * 60_000;

/** Longer delays between events are shortened to this, so that there is something to watch. */
const MAX_EVENT_DELAY_MS = 1500;

function readUnlockGesture({ state }: PretendPhone) {
  if (!state.files.plan) return 'double';
  return (JSON.parse(state.files.plan) as Plan).premium.unlockGesture;
}

/** Plays a toddler model on the phone's timeline, whether or not the phone is locked. */
export class ToddlerPlayback {
  /** The positions of the pointers that are down, by pointer id. */
  readonly activePointers = new Map<number, Point>();
  private pendingEvents: InputEvent[] = [];
  private nextSeed = 1;
  private readonly timer: Timer;

  constructor(
    private readonly phone: PretendPhone,
    private readonly onChange: () => void,
  ) {
    this.timer = new Timer(phone.timeline, () => this.dispatchNextEvent());
  }

  get isRunning() {
    return this.pendingEvents.length > 0;
  }

  start(model: ToddlerModel) {
    const context = createModelContext(this.phone, this.nextSeed++);
    const gesture = readUnlockGesture(this.phone);
    this.pendingEvents = generateToddlerInput(model, context, gesture, INPUT_DURATION_MS);
    this.dispatchNextEvent();
  }

  stop() {
    this.pendingEvents = [];
    this.timer.set(null);
    for (const [pointerId, { x, y }] of this.activePointers) {
      this.phone.touch('cancel', pointerId, x, y);
    }
    this.activePointers.clear();
    this.phone.keys.up('volumeDown');
    this.phone.keys.up('volumeUp');
    this.onChange();
  }

  private dispatchNextEvent() {
    const event = this.pendingEvents.shift();
    if (!event) return;
    dispatchInput(this.phone, event);
    if (event.type === 'touch') {
      if (event.phase === 'up') this.activePointers.delete(event.pointerId);
      else this.activePointers.set(event.pointerId, event.point);
    }
    const [nextEvent] = this.pendingEvents;
    if (nextEvent) {
      const delayMs = Math.min(nextEvent.timeMs - event.timeMs, MAX_EVENT_DELAY_MS);
      this.timer.set(this.phone.now + delayMs);
    }
    this.onChange();
  }
}
