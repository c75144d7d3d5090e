// The parent's actions in the app, through the real commands and queries.
import { childColours } from '../../../src/rules/children';
import { endActions } from '../../../src/rules/moments';
import { ghostPositions, ghostSizes, unlockGestures } from '../../../src/rules/settings';
import { SECOND } from '../../support/time';
import { checkChart } from '../invariants/aggregates';
import type { Simulation } from '../simulation';

const MAX_CHILD_COUNT = 4;

export async function takeReset(simulation: Simulation) {
  const result = await simulation.runAppStep('take reset', ({ commands }) => commands.takeReset());
  if (result === false) return;
  const isConfirmed = result === true;
  simulation.monitors.quota.recordReset(isConfirmed);
  if (isConfirmed) simulation.counters.increment('quota resets');
}

async function viewHomeAndFamily(simulation: Simulation) {
  if (!(await simulation.syncDatabase())) return;
  await simulation.runAppStep('view Home and Family', async ({ queries }) => {
    simulation.monitors.quota.checkDisplayedQuota((await queries.home()).quota);
    await checkChart(simulation, await queries.family(null));
  });
}

async function changeSettings(simulation: Simulation) {
  const { random } = simulation;
  await simulation.runAppStep('change settings', async ({ commands }) => {
    await commands.changeSettings({
      position: random.pickItem(ghostPositions),
      size: random.pickItem(ghostSizes),
    });
    // A separate command, because the free tier rejects it.
    await commands.changeSettings({
      unlockGesture: random.pickItem(unlockGestures),
      volumeLimit: random.pickItem([null, 30, 70]),
      rotationLock: random.nextBoolean(0.5),
    });
  });
}

async function changeChildren(simulation: Simulation) {
  const { random } = simulation;
  await simulation.runAppStep('change children', async ({ commands, queries }) => {
    const { all: children, canAdd } = await queries.children();
    if (random.nextBoolean(0.15)) {
      await commands.deleteChild(random.pickItem(children).id);
    } else if (canAdd && children.length < MAX_CHILD_COUNT) {
      const draft = { name: 'Mia', colour: childColours.mint, dailyGoalMinutes: 30 };
      await commands.chooseChild(await commands.addChild(draft));
    } else {
      await commands.chooseChild(random.pickItem(children).id);
    }
  });
}

async function changeMoments(simulation: Simulation) {
  const { random } = simulation;
  await simulation.runAppStep('change moments', async ({ commands, queries }) => {
    const moment = random.pickItem((await queries.moments()).all);
    if (!moment.preset) return commands.deleteMoment(moment.id);
    await commands.addMoment({
      name: 'Train',
      emoji: '🚂',
      timerMinutes: 5,
      endAction: random.pickItem(endActions),
      soundOnScreenOff: random.nextBoolean(0.3),
      hideGhost: random.nextBoolean(0.3),
      targetPackage: null,
    });
  });
}

async function changeSubscription(simulation: Simulation) {
  if (simulation.random.nextBoolean(0.2)) {
    await simulation.runAppStep('subscribe', ({ commands }) => commands.purchase('monthly'));
  } else {
    const { entitlements } = simulation.app;
    simulation.runStep('cancel subscription', () => (entitlements.listed = { status: 'none' }));
  }
}

/** An active lock continues, and may end, between `readJournal` and `acknowledge`. */
async function syncWithLatency(simulation: Simulation) {
  const { app, phone, random } = simulation;
  app.afterEngineCall = () => phone.advance(random.nextInt(0, 20 * SECOND));
  await simulation.runAppStep('sync with latency', (data) => data.sync({ waitForStore: true }));
  app.afterEngineCall = null;
}

export async function performAppAction(simulation: Simulation) {
  const action = simulation.random.pickWeighted([
    [2, viewHomeAndFamily],
    [1, changeSettings],
    [1, changeChildren],
    [1, changeMoments],
    [1, changeSubscription],
    [1, takeReset],
    [1, syncWithLatency],
  ]);
  await action(simulation);
}
