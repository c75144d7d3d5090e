import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs axe on the app's iframe only. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include(['iframe', '#root'])
    .options({ resultTypes: ['violations'] })
    // This rule requires `tabindex` on a scrollable div. On Android, ScrollView is a native view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations;
}
