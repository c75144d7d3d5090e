import { lockScreen } from '../../../dev/model/display';
import { isUrgent, packages } from '../../../dev/model/packages';
import type { PretendPhone } from '../../../dev/model/pretendPhone';
import type { Receiver } from '../../../dev/model/touchscreen';
import type { EndReason } from '../../../src/ports/journal';
import { SECOND } from '../../support/time';
import type { Counters } from '../counters';
import type { CheckInvariant } from './definitions';
import type { ReferenceModel } from './referenceModel';

const EMERGENCY_HOLD_MS = 5 * SECOND;
const FADE_MS = 3 * SECOND;
const MAX_UNLOCK_LATENCY_MS = 2 * SECOND;

/** Checks that the shield is up while it must be, and that every exit from a lock removes it. */
export class LockMonitor {
  private lastUnlockInputAt = -Infinity;
  /** The start of the current volume-down hold, if it started during a lock. */
  private holdStartedAt: number | null = null;
  /** After the timer expires, the shield may remain until this time. */
  private fadeEndsAt = -Infinity;
  /** A ring, a call or an emergency screen postpones the fade. */
  private isFadeDeferred = false;
  /** The engine gets no event when an emergency screen or its call closes behind system UI. */
  private isEmergencyAssumed = false;
  private secondsLeft: number | null = null;

  constructor(
    private readonly phone: PretendPhone,
    private readonly model: ReferenceModel,
    private readonly counters: Counters,
    private readonly checkInvariant: CheckInvariant,
  ) {
    phone.changed.subscribe(() => this.updateState());
    phone.lockEvents.subscribe((event) => {
      if (event.type === 'timerTick') this.secondsLeft = event.secondsLeft;
      if (event.type === 'ended') this.checkEndReason(event.reason);
    });
    phone.deaths.subscribe(() => {
      this.holdStartedAt = null;
      this.fadeEndsAt = -Infinity;
      this.isFadeDeferred = false;
    });
  }

  /** Records an input that may unlock: a touch on the ghost, a shake or a call from the app. */
  recordUnlockInput() {
    this.lastUnlockInputAt = this.phone.now;
  }

  recordVolumeDownKey(isDown: boolean) {
    const isLocked = this.model.activeLock !== null || this.phone.shielded;
    this.holdStartedAt = isDown && isLocked ? this.phone.now : null;
  }

  checkTouchReceiver(receiver: Receiver) {
    this.checkInvariant('touchesBlocked', receiver !== 'foreground' || !this.isShieldRequired);
  }

  checkInvariants() {
    const { phone, model, checkInvariant } = this;
    const { now, state, shielded } = phone;
    const { window } = phone.ours;
    this.updateState();

    for (const message of phone.failures.splice(0)) {
      checkInvariant('noEngineError', state.refusesWindow && message.includes('window'), message);
      this.counters.increment('rejected windows');
    }
    checkInvariant('touchesBlocked', shielded || !this.isShieldRequired);
    checkInvariant('pinPadUncovered', !window || phone.foreground !== lockScreen);
    if (this.isHoldComplete) checkInvariant('emergencyHoldUnlocks', !model.activeLock && !shielded);

    if (model.activeLock || now < this.fadeEndsAt) return;
    checkInvariant('shieldRemoved', !shielded);
    checkInvariant('brightnessRestored', !window?.lowestBrightness);
    checkInvariant('rotationRestored', state.landscape === state.heldSideways);
  }

  private get isShieldRequired() {
    const { foreground, state } = this.phone;
    const isContentVisible = state.screenOn && !state.keyguardLocked && !isUrgent(foreground);
    return this.model.activeLock !== null && isContentVisible && !this.isEmergencyAssumed;
  }

  private get isHoldComplete() {
    return this.holdStartedAt !== null && this.phone.now - this.holdStartedAt >= EMERGENCY_HOLD_MS;
  }

  private updateState() {
    const { now, state, foreground } = this.phone;
    if (!state.screenOn) this.holdStartedAt = null;
    if (this.isFadeDeferred) this.fadeEndsAt = now + FADE_MS;

    const isCovered = state.keyguardLocked || state.shadeOpen;
    if (foreground === packages.emergency) this.isEmergencyAssumed = true;
    else if (!isCovered && foreground !== packages.call) this.isEmergencyAssumed = false;

    const hasCallOrAlarm = state.call !== 'none' || state.inVideoCall || state.alarmSounding;
    const isEmergencyVisible = this.isEmergencyAssumed && state.screenOn;
    this.isFadeDeferred = now < this.fadeEndsAt && (hasCallOrAlarm || isEmergencyVisible);
  }

  private checkEndReason(endReason: EndReason) {
    const { now, state } = this.phone;
    const hasCause = {
      unlock: now - this.lastUnlockInputAt <= MAX_UNLOCK_LATENCY_MS,
      emergency: this.isHoldComplete,
      timer: this.secondsLeft === 0 || this.model.isPractice,
      crash: state.refusesWindow || !state.overlay || state.accessibility !== 'running',
    };
    this.checkInvariant('noUnintendedUnlock', hasCause[endReason], { endReason });

    this.secondsLeft = null;
    if (endReason === 'timer') this.fadeEndsAt = now + FADE_MS;
    else this.holdStartedAt = null;
    this.updateState();
  }
}
