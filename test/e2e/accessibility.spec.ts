import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { seedUserData } from '../../dev/preview/previewActions';
import { getTourUserData, runScreenTour } from '../../dev/preview/screenTour';
import { test } from './fixtures';

/** Lets press feedback and the sheet's fade end, which would otherwise lower the measured contrast. */
const SETTLE_DURATION_MS = 400;

for (const colorScheme of ['light', 'dark']) {
  test(`every screen and state passes the WCAG AA checks in the ${colorScheme} theme`, async ({ page, server }) => {
    test.setTimeout(420_000);
    await page.emulateMedia({ colorScheme });
    await seedUserData(page, getTourUserData(1));
    const violations = [];

    async function visitState(stateName) {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      // The iframe is the publisher's page.
      const results = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .exclude('iframe')
        .setLegacyMode()
        .analyze();
      violations.push(
        ...results.violations.map(({ id, nodes }) => `${stateName}: ${id}: ${nodes[0].html.slice(0, 160)}`),
      );
    }
    await runScreenTour({ page, server, visitState });

    expect(violations).toEqual([]);
  });
}
