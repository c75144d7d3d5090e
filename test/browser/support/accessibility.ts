import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs axe on the app's iframe only. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include(['iframe', '#root']).analyze();
  return violations;
}
