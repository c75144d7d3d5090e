export const invariants = {
  touchesBlocked: 'No touch reaches the content through the shield',
  noUnintendedUnlock: 'Touches away from the ghost never unlock',
  emergencyHoldUnlocks: 'The emergency hold always unlocks',
  shieldRemoved: 'No shield outlives the lock',
  pinPadUncovered: 'No overlay window covers the PIN pad',
  volumeRestored: 'Volume is restored after a fade or an emergency hold',
  brightnessRestored: 'Brightness is restored after the lock',
  rotationRestored: 'Rotation is restored after the lock',
  noDoubleCounting: 'Nothing is counted twice',
  boundedDataLoss: 'At most 30 s of a session is lost',
  historyAccurate: 'Stored history matches the reference model',
  quotaNotExceeded: 'The quota is never exceeded',
  noEngineError: 'The engine logs no error that was not injected',
};

/** Records a violation if `condition` is false. `details` is printed with it. */
export type CheckInvariant = (
  name: keyof typeof invariants,
  condition: boolean,
  details?: unknown,
) => void;
