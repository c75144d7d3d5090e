import { expect, type FrameLocator } from '@playwright/test';

import type { Phone } from './support/phone';

export function getButton(app: FrameLocator, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true });
}

export function getHeading(app: FrameLocator, name: string | RegExp) {
  return app.getByRole('heading', { name, exact: true });
}

export function getSheet(app: FrameLocator, title: string | RegExp) {
  return app.getByRole('dialog', { name: title, exact: true });
}

export function getSessionRows(app: FrameLocator) {
  return app.getByRole('list', { name: 'Recent hand-overs' }).getByRole('listitem');
}

export async function openTab(app: FrameLocator, name: string) {
  await app.getByRole('tab', { name }).click();
}

export async function expectGhostState(phone: Phone, state: 'locked' | 'unlocked') {
  await expect(phone.overlay.getByRole('img', { name: `Ghost, ${state}` })).toBeVisible();
  await expect(phone.shield).toBeVisible({ visible: state === 'locked' });
}

/** Runs 5 sessions, each followed by a delay longer than the 60 s free-relock window. */
export async function exhaustQuota(phone: Phone) {
  for (let sessionIndex = 0; sessionIndex < 5; sessionIndex++) {
    await phone.handOver({ minutes: 1 });
    await phone.wait(61_000);
  }
  await expect(getButton(phone.app, '0 of 5 hand-overs left today')).toBeVisible();
}

/** Performs the 4 trials of a running phone check, each once its prompt is displayed. */
export async function runPhoneCheckTrials(phone: Phone) {
  const navigationTrials = [
    { prompt: 'Try to go back', performInput: () => phone.press('Back') },
    { prompt: 'Try to go home', performInput: () => phone.press('Home') },
    { prompt: 'Pull down the notifications', performInput: () => phone.pullShade() },
  ];
  for (const { prompt, performInput } of navigationTrials) {
    await expect(getHeading(phone.app, prompt)).toBeVisible();
    await performInput();
    await phone.wait(1000); // The engine's deadline for restoring the foreground app.
    await expect(getHeading(phone.app, 'Noted')).toBeVisible();
    await phone.wait(3000); // The delay between trials.
  }
  await expect(getHeading(phone.app, 'Hold volume-down')).toBeVisible();
  await phone.holdKey('Volume down', 5000);
}
