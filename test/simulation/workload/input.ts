// Touch and key input. Each function also reports its input to the reference model and monitors.
import type { Point, TouchPhase } from '../../../dev/engine/types';
import { getRectCenter } from '../../../dev/model/geometry';
import type { VolumeKey } from '../../../dev/model/volumeKeys';
import type { UnlockGesture } from '../../../src/ports/plan';
import type { Simulation } from '../simulation';

/** From the ghost's centre to just outside the touch area of the largest ghost. */
const GHOST_CLEARANCE_DP = 75;

export function findItemCentre({ phone }: Simulation, itemId: string): Point | undefined {
  const rect = phone.scene.find(({ id }) => id === itemId)?.rect;
  return rect && getRectCenter(rect);
}

export const generatePoint = ({ random, phone: { display } }: Simulation): Point => ({
  x: random.nextInt(0, display.width),
  y: random.nextInt(0, display.height),
});

export function sendTouch(
  simulation: Simulation,
  phase: TouchPhase,
  pointerId: number,
  { x, y }: Point,
) {
  simulation.runStep(`touch ${phase}`, () => simulation.phone.touch(phase, pointerId, x, y));
}

function isAwayFromGhost(simulation: Simulation, { x, y }: Point) {
  const ghost = findItemCentre(simulation, 'ghost');
  if (ghost) return Math.max(Math.abs(x - ghost.x), Math.abs(y - ghost.y)) > GHOST_CLEARANCE_DP;
  // A hidden ghost is not in the scene, and may be anywhere along the left or right edge.
  const marginDp = 2 * GHOST_CLEARANCE_DP;
  return x > marginDp && x < simulation.phone.display.safeArea.width - marginDp;
}

/** Under a shield, this is one caught tap. Returns the point that was touched. */
export function touchAwayFromGhost(simulation: Simulation, pointerId: number) {
  const { phone, model, monitors } = simulation;
  let point = generatePoint(simulation);
  while (!isAwayFromGhost(simulation, point)) point = generatePoint(simulation);
  simulation.runStep('touch down away from the ghost', () => {
    if (phone.shielded) model.activeLock?.tapTimes.push(phone.now);
    monitors.lock.checkTouchReceiver(phone.touch('down', pointerId, point.x, point.y));
  });
  return point;
}

/** Does nothing unless `itemId` is in the scene. `slideDp` is towards the centre of the screen. */
export function pressItem(simulation: Simulation, itemId: string, durationMs = 80, slideDp = 0) {
  const start = findItemCentre(simulation, itemId);
  if (!start) return;
  const direction = Math.sign(simulation.phone.display.width / 2 - start.x);
  const end = { x: start.x + direction * slideDp, y: start.y };

  sendTouch(simulation, 'down', 0, start);
  simulation.advanceTime(durationMs);
  if (itemId === 'ghost') simulation.monitors.lock.recordUnlockInput();
  if (slideDp > 0) sendTouch(simulation, 'move', 0, end);
  sendTouch(simulation, 'up', 0, end);
}

export function tapGhost(simulation: Simulation, tapCount: number) {
  for (let index = 0; index < tapCount; index++) {
    pressItem(simulation, 'ghost');
    simulation.advanceTime(150);
  }
}

function shakePhone(simulation: Simulation) {
  simulation.monitors.lock.recordUnlockInput();
  simulation.runStep('shake', () => simulation.phone.shake());
  simulation.advanceTime(1000);
}

export const gestureActions: Record<UnlockGesture, (simulation: Simulation) => void> = {
  double: (simulation) => tapGhost(simulation, 2),
  triple: (simulation) => tapGhost(simulation, 3),
  hold: (simulation) => pressItem(simulation, 'ghost', 2400),
  slide: (simulation) => pressItem(simulation, 'ghost', 300, 125),
  shake: shakePhone,
};

export function holdKey(simulation: Simulation, key: VolumeKey, whileHeld: () => void) {
  const { phone, monitors } = simulation;
  simulation.runStep(`${key} down`, () => {
    monitors.volume.recordHeldKey(key);
    if (key === 'volumeDown') monitors.lock.recordVolumeDownKey(true);
    phone.keys.down(key);
  });
  whileHeld();
  simulation.runStep(`${key} up`, () => {
    phone.keys.up(key);
    monitors.volume.recordHeldKey(null);
    if (key === 'volumeDown') monitors.lock.recordVolumeDownKey(false);
  });
}
