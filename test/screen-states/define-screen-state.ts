import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { AppDriver } from '@test/browser/support/app-driver';
import { expect, test } from '@test/browser/support/fixtures';
import type { MapDriver } from '@test/browser/support/map-driver';

type Arrange = (fixtures: {
  app: AppDriver;
  map: MapDriver;
  page: Page;
}) => Promise<void>;

const ANIMATION_SETTLE_MS = 700;
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const TALL_PHONE_INSETS = { top: 47, bottom: 34 };
const SHORT_SCREEN_INSETS = { top: 20, bottom: 0 };

/**
 * Declares a state that is photographed and checked by axe-core, light and
 * dark. A main state also runs at 320 dp, at 200% text and on a tablet.
 */
export function defineScreenState(
  name: string,
  arrange: Arrange,
  { isMain = false } = {}
): void {
  test(
    name,
    { tag: isMain ? '@main' : [] },
    async ({ app, map, page }, { project }) => {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets:
          page.viewportSize()!.height > 800
            ? TALL_PHONE_INSETS
            : SHORT_SCREEN_INSETS,
      });

      await arrange({ app, map, page });
      if (project.name === 'large-text') await page.evaluate(doubleTextSize);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `${SCREENSHOT_DIRECTORY}/${project.name}/${name}.png`,
      });

      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`)
        );
      expect(seriousViolations).toEqual([]);
    }
  );
}

/** A browser ignores `maxFontSizeMultiplier`; this caps the banner and snackbar. */
function doubleTextSize(): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input'
    ),
  ];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = element.closest('[aria-label="Advertisement"], [aria-live]')
      ? 1.4
      : 2;
    element.style.fontSize = `${scale * parseFloat(fontSize)}px`;
    element.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
  }
}
