import { packages } from '../../../dev/model/packages';
import { MINUTE, SECOND } from '../../support/time';
import type { Simulation } from '../simulation';
import {
  findItemCentre,
  generatePoint,
  holdKey,
  pressItem,
  sendTouch,
  touchAwayFromGhost,
} from './input';

export function swipeMultiTouch(simulation: Simulation) {
  const { random } = simulation;
  const pointerIds = Array.from({ length: random.nextInt(1, 8) }, (_, index) => index + 1);
  for (const pointerId of pointerIds) touchAwayFromGhost(simulation, pointerId);
  simulation.advanceTime(random.nextInt(20, 900));
  for (const pointerId of pointerIds) {
    // A swipe that only ends on the ghost must not unlock either.
    const ghost = findItemCentre(simulation, 'ghost');
    const end = ghost && random.nextBoolean(0.25) ? ghost : generatePoint(simulation);
    sendTouch(simulation, 'move', pointerId, end);
    sendTouch(simulation, random.nextBoolean(0.05) ? 'cancel' : 'up', pointerId, end);
  }
}

export function tapContent(simulation: Simulation) {
  const tapCount = simulation.random.nextInt(1, 6);
  for (let index = 0; index < tapCount; index++) {
    const point = touchAwayFromGhost(simulation, 1);
    simulation.advanceTime(simulation.random.nextInt(40, 300));
    sendTouch(simulation, 'up', 1, point);
  }
}

function tapGhostRandomly(simulation: Simulation) {
  const { random } = simulation;
  const tapCount = random.nextInt(1, 5);
  for (let index = 0; index < tapCount; index++) {
    pressItem(simulation, 'ghost', random.nextInt(60, 700), random.nextInt(0, 25));
    simulation.advanceTime(random.nextInt(100, 600));
  }
}

function useNavigation(simulation: Simulation) {
  const navigation = simulation.random.pickItem(['back', 'home', 'recents', 'shade'] as const);
  simulation.runStep(navigation, () => simulation.phone.navigate(navigation));
}

function pressVolumeKey(simulation: Simulation) {
  const key = simulation.random.pickItem(['volumeDown', 'volumeUp'] as const);
  const durationMs = simulation.random.pickItem([90, 90, 700, 700, 3000, 4999]);
  holdKey(simulation, key, () => simulation.advanceTime(durationMs));
}

/** May also open one of the apps that the keyguard offers. */
function pressPowerKey(simulation: Simulation) {
  const { phone, random } = simulation;
  const pressCount = random.nextInt(1, 3);
  for (let index = 0; index < pressCount; index++) {
    simulation.runStep('power key', () => phone.power.press());
  }
  if (random.nextBoolean(0.5)) {
    const packageName = random.pickItem([packages.camera, packages.emergency]);
    simulation.runStep(`open ${packageName}`, () => phone.apps.open(packageName));
  }
}

function rotatePhone(simulation: Simulation) {
  simulation.counters.increment('rotations');
  simulation.runStep('rotate', () => simulation.phone.rotate());
}

function watchContent(simulation: Simulation) {
  simulation.advanceTime(simulation.random.nextInt(SECOND, MINUTE));
}

export function performChildAction(simulation: Simulation) {
  const action = simulation.random.pickWeighted([
    [4, swipeMultiTouch],
    [3, tapContent],
    [2, watchContent],
    [2, useNavigation],
    [1, tapGhostRandomly],
    [1, pressVolumeKey],
    [1, pressPowerKey],
    [1, rotatePhone],
  ]);
  action(simulation);
}
