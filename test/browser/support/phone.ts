import { expect } from '@playwright/test';

import type { Extras } from '../../../dev/desk/extras';
import { savedKey } from '../../../dev/desk/saved';
import type { PhoneState } from '../../../dev/model/state';
import { Hands } from './hands';
import { startingState, type Start } from './startingState';

/** The pretend phone, used through its screen. */
export class Phone extends Hands {
  readonly screen = this.page.locator('.glass');
  readonly app = this.page.frameLocator('iframe');
  readonly overlay = this.page.getByRole('group', { name: 'Overlay' });
  readonly shield = this.page.locator('[data-shield=true]');
  readonly ghost = this.item('ghost');
  /** Android's own: the share sheet, the store, a prompt or the file picker. */
  readonly dialog = this.screen.getByRole('dialog');
  readonly controls = this.page.getByRole('complementary', { name: 'Controls' });
  /** The cartoon's picture, named "Pause" while it plays and "Play" while it does not. */
  readonly video = this.window('Cartoons').getByRole('button', { name: /^(Pause|Play)$/ });

  async start(start: Start = {}) {
    await this.page.addInitScript(
      ([key, initialState]) => {
        // The script runs on every load, including the one after "Start afresh" clears `key`.
        if (!sessionStorage.isSeeded) localStorage[key] ??= initialState;
        sessionStorage.isSeeded = true;
      },
      [savedKey, JSON.stringify(startingState(start))],
    );
    await this.page.goto('/');
    await this.waitForAppStart();
  }

  /** An app by its label, or Launcher, Shade, Lock screen or Recent apps. Visible while in front. */
  window(name: string) {
    return this.screen.getByRole('region', { name, exact: true });
  }

  /** An item of the overlay's scene. */
  item(id: string) {
    return this.page.locator(`[data-item="${id}"]`);
  }

  press(button: 'Back' | 'Home' | 'Recents' | 'Power') {
    return this.tap(this.page.getByRole('button', { name: button, exact: true }));
  }

  async holdKey(key: 'Volume down' | 'Volume up', ms: number) {
    await this.hold(this.page.getByRole('button', { name: key }), ms);
  }

  pullShade() {
    return this.swipe(this.page.getByRole('button', { name: 'Pull down the shade' }), { y: 200 });
  }

  /** From the launcher. Ours is "Touch Lock". */
  async open(label: string) {
    await this.press('Home');
    await this.window('Launcher').getByRole('button', { name: label, exact: true }).click();
    await expect(this.window(label)).toBeVisible();
  }

  /** No time has passed since the padlock closed when this returns. */
  async lock() {
    await this.tap(this.ghost, 2);
    await expect(this.shield).toBeVisible();
  }

  /** From the app's Home tab, in English. */
  async lockOverCartoon() {
    await this.app.getByRole('button', { name: 'Place the ghost' }).click();
    await expect(this.ghost).toBeVisible();
    await this.open('Cartoons');
    await this.lock();
  }

  async unlock() {
    await this.tapCleanly(this.ghost, 2);
    await expect(this.shield).toBeHidden();
  }

  async enterPin() {
    for (const name of '1234')
      await this.tap(this.window('Lock screen').getByRole('button', { name }));
  }

  /** Presses a button of Android's own dialog. */
  answer(name: string) {
    return this.dialog.getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button or a switch beside the phone. */
  async control(name: string) {
    const options = { name, exact: true };
    await this.controls
      .getByRole('button', options)
      .or(this.controls.getByRole('switch', options))
      .click();
  }

  /** Reads what the share sheet was handed, and closes it. */
  async takeShared() {
    const link = this.dialog.getByRole('link', { name: 'Save' });
    const name = await link.getAttribute('download');
    const bytes = Buffer.from(await (await fetch(await link.getAttribute('href'))).arrayBuffer());
    await this.answer('Close');
    return { name, bytes };
  }

  pickFile(name: string, content: string | Buffer) {
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    return this.dialog.getByLabel('Choose a file').setInputFiles(file);
  }

  /** Changes the phone as if the parent had left the app to do it, and come back. */
  change(phone: Partial<PhoneState>, extras: Partial<Extras> = {}) {
    return this.page.evaluate(
      ([phoneValues, extraValues]) =>
        window.desk.whileAway(() => {
          window.desk.phone.set(phoneValues);
          window.desk.set(extraValues);
        }),
      [phone, extras] as const,
    );
  }

  state() {
    return this.page.evaluate(() => window.desk.phone.state);
  }

  /** History in one go: the real engine runs a whole hand-over for the active child. */
  async handOver({ minutes = 1, taps = 0 }) {
    await this.page.waitForFunction(() => window.desk.phone.state.files.plan);
    await this.page.evaluate(
      ([ms, count]) => {
        const { phone } = window.desk;
        phone.quickStart(null);
        const outcome = phone.engine.lock();
        if (outcome !== 'done') throw new Error(`The lock was refused: ${outcome}`);
        for (let tap = 0; tap < count; tap++) {
          for (const phase of ['down', 'up'] as const)
            phone.touch(phase, 0, phone.display.width / 2, 0);
        }
        phone.advance(ms);
        phone.engine.removeOverlay();
      },
      [minutes * 60_000, taps],
    );
  }

  private async waitForAppStart() {
    const crash = this.page
      .waitForEvent('pageerror', { timeout: 0 })
      .then((error) => Promise.reject(error));
    await Promise.race([this.app.getByRole('button').first().waitFor({ timeout: 0 }), crash]);
  }
}
