import { test as base, expect, type FrameLocator } from '@playwright/test';

import { Phone } from './phone';

export { expect };

/** In the app's frame only: the page around it never runs on a phone. */
function removeWhatHermesLacks() {
  if (window === window.top) return;
  const missing = [
    'PluralRules',
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'DisplayNames',
    'DurationFormat',
  ];
  for (const name of missing) delete Intl[name];
}

// Loki says this when it sets up a new database, which it then saves all the same.
const harmless = /Deleting database failed because it's blocked/;

/** Every test also fails on a request to the outside, a console error or an uncaught exception. */
export const test = base.extend<{ phone: Phone; app: FrameLocator }>({
  phone: async ({ page, baseURL }, provide) => {
    const problems: string[] = [];
    page.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Outside request: ${href}`);
    });
    page.on('console', (message) => {
      if (message.type() === 'error' && !harmless.test(message.text()))
        problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    await page.addInitScript(removeWhatHermesLacks);

    await provide(new Phone(page));

    expect(problems).toEqual([]);
  },
  app: ({ phone }, provide) => provide(phone.app),
});
