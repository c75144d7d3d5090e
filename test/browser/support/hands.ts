import type { Locator, Page } from '@playwright/test';

const contactMs = 80;
const tapGapMs = 120;

/** Long enough for the engine to judge a gesture, and for an unlocked ghost to stop being inert. */
const quietMs = 2000;

async function centreOf(target: Locator) {
  await target.waitFor();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Real pointer events at a target's place, whatever lies over it. The phone's clock is held, and is
 * stepped between events, so a gesture is the same however slow the machine is.
 */
export class Hands {
  constructor(readonly page: Page) {}

  /** Lets time pass on the phone. */
  wait(ms: number) {
    return this.page.evaluate((byMs) => window.desk.skip(byMs), ms);
  }

  async hold(target: Locator, ms: number) {
    await this.pressAt(await centreOf(target), ms);
  }

  async tap(target: Locator, times = 1) {
    const place = await centreOf(target);
    for (let tap = 0; tap < times; tap++) {
      if (tap > 0) await this.wait(tapGapMs);
      await this.pressAt(place, contactMs);
    }
  }

  /** Taps with quiet before and after them, as unlocking takes. */
  async tapCleanly(target: Locator, times: number) {
    await this.wait(quietMs);
    await this.tap(target, times);
    await this.wait(quietMs);
  }

  async swipe(from: Locator, by: { x?: number; y?: number }) {
    const { x, y } = await centreOf(from);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + (by.x ?? 0), y + (by.y ?? 0), { steps: 4 });
    await this.wait(300);
    await this.page.mouse.up();
  }

  /** Several fingers of a touchscreen, side by side, down together and then up. */
  async slap(target: Locator, fingers: number) {
    const { x, y } = await centreOf(target);
    const touchPoints = Array.from({ length: fingers }, (_, id) => ({ id, x: x - 20 * id, y }));
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await this.wait(contactMs);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  private async pressAt({ x, y }: { x: number; y: number }, ms: number) {
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.wait(ms);
    await this.page.mouse.up();
  }
}
