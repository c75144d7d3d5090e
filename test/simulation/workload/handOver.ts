import { packages } from '../../../dev/model/packages';
import { presetIds } from '../../../src/rules/moments';
import { momentConfig, plainConfig, practiceConfig } from '../../../src/rules/overlayConfig';
import { SECOND } from '../../support/time';
import type { Simulation } from '../simulation';
import { performAppAction, takeReset } from './appActions';
import { performChildAction, swipeMultiTouch, tapContent } from './childActions';
import { clearFaults, dismissInterruptions, injectFault } from './faults';
import { findItemCentre, gestureActions, holdKey, pressItem, tapGhost } from './input';

const contentPackages = [packages.video, packages.video, packages.story, packages.videoCall];

function openApp(simulation: Simulation, packageName: string) {
  simulation.runStep(`open ${packageName}`, () => simulation.phone.apps.open(packageName));
}

async function placeFromApp(simulation: Simulation, targetPackage: string) {
  const { phone, random } = simulation;
  openApp(simulation, packages.ours);
  const moments = await simulation.runAppStep('view Moments', ({ queries }) => queries.moments());
  const usableMoments = moments?.all.filter(({ locked }) => !locked) ?? [];
  const configs = [plainConfig(), ...usableMoments.map((moment) => momentConfig(moment))];
  const config = { ...random.pickItem(configs), targetPackage };
  simulation.runStep('placeOverlay', () => phone.engine.placeOverlay(config));
}

/** May leave the phone unlocked, because of the quota or an active fault. */
async function attemptLock(simulation: Simulation) {
  const { phone, random, model } = simulation;
  const contentPackage = random.pickItem(contentPackages);
  simulation.runStep('end video call', () => phone.apps.close(packages.videoCall));
  openApp(simulation, contentPackage);

  if (random.nextBoolean(0.5)) {
    await placeFromApp(simulation, contentPackage);
  } else {
    const shortcutId = random.pickItem([null, ...presetIds]);
    simulation.runStep(`quickStart ${shortcutId}`, () => phone.quickStart(shortcutId));
  }
  if (!model.activeLock) tapGhost(simulation, 2);
  if (!model.activeLock && random.nextBoolean(0.7)) {
    await takeReset(simulation);
    tapGhost(simulation, 2);
  }
}

/** Uniformly timed actions would rarely fall in the 3 s fade, so this targets it. */
function simulateTimerExpiry(simulation: Simulation, secondsLeft: number) {
  const { random } = simulation;
  simulation.advanceTime(Math.max(0, secondsLeft * SECOND + random.nextInt(-4000, 3000)));
  const actionCount = random.nextInt(0, 3);
  for (let index = 0; index < actionCount; index++) {
    if (random.nextBoolean(0.5)) performChildAction(simulation);
    else injectFault(simulation);
  }
  simulation.advanceTime(random.nextInt(0, 8 * SECOND));
}

async function simulateChildUse(simulation: Simulation) {
  const { random, phone, model } = simulation;
  const maxActionCount = random.nextInt(2, 50);
  for (let index = 0; index < maxActionCount; index++) {
    if (!model.activeLock && random.nextBoolean(0.5)) break;
    performChildAction(simulation);
    if (random.nextBoolean(0.08)) injectFault(simulation);
    if (random.nextBoolean(0.3)) dismissInterruptions(simulation);
    if (random.nextBoolean(0.04)) clearFaults(simulation);
    if (random.nextBoolean(0.015)) await performAppAction(simulation);
  }
  const secondsLeft = phone.ours.engine?.getStatus().secondsLeft;
  if (secondsLeft && random.nextBoolean(0.5)) simulateTimerExpiry(simulation, secondsLeft);
}

function performEmergencyHold(simulation: Simulation) {
  const { random } = simulation;
  holdKey(simulation, 'volumeDown', () => {
    simulation.advanceTime(random.nextInt(0, 4 * SECOND));
    if (random.nextBoolean(0.25)) swipeMultiTouch(simulation);
    if (random.nextBoolean(0.25)) injectFault(simulation);
    simulation.advanceTime(5 * SECOND);
  });
}

function unlockPhone(simulation: Simulation) {
  const { random, phone, model } = simulation;
  if (random.nextBoolean(0.9)) dismissInterruptions(simulation);
  const maxGestureCount = random.nextBoolean(0.7) ? 3 : 0;
  for (let index = 0; index < maxGestureCount && model.activeLock; index++) {
    // On the black screen, the ghost is visible only after a touch.
    if (!findItemCentre(simulation, 'ghost')) tapContent(simulation);
    const { unlockGesture } = model.isPremium ? model.plan.premium : model.plan.free;
    gestureActions[unlockGesture](simulation);
    simulation.advanceTime(1500);
  }
  while (model.activeLock || phone.shielded) {
    performEmergencyHold(simulation);
    dismissInterruptions(simulation);
  }
}

/** The delay falls on either side of the 60 s in which a relock is free. */
function attemptRelock(simulation: Simulation) {
  const { random } = simulation;
  simulation.advanceTime(random.nextInt(0, 75 * SECOND));
  if (random.nextBoolean(0.5)) tapGhost(simulation, 2);
  else pressItem(simulation, random.pickItem(['fiveMore', 'endGently']));
  simulation.advanceTime(1500);
}

export async function simulateHandOver(simulation: Simulation) {
  const { random, model } = simulation;
  await attemptLock(simulation);
  while (model.activeLock) {
    await simulateChildUse(simulation);
    unlockPhone(simulation);
    if (random.nextBoolean(0.3)) attemptRelock(simulation);
  }
  dismissInterruptions(simulation);
  simulation.advanceTime(5 * SECOND);
  if (random.nextBoolean(0.5)) pressItem(simulation, 'remove');
}

export async function simulatePractice(simulation: Simulation) {
  const { phone, model, monitors } = simulation;
  const removeOverlay = () => {
    monitors.lock.recordUnlockInput();
    simulation.runStep('removeOverlay', () => phone.engine.removeOverlay());
  };
  openApp(simulation, packages.ours);
  removeOverlay();

  model.isPractice = true;
  simulation.runStep('placeOverlay for Practice', () => phone.engine.placeOverlay(practiceConfig));
  tapGhost(simulation, 2);
  await simulateChildUse(simulation);
  removeOverlay();
  model.isPractice = false;
}
