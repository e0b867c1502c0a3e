import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 412, height: 915 };
const MAX_CAPTURE_ATTEMPTS = 5;
const CAPTURE_INTERVAL_MS = 150;
const SCHEME_CHANGE_TIMEOUT_MS = 3000;
const FITTED_TEXT_SELECTOR = '[dir][style*="align-self: stretch"]';

const VARIANTS = [
  { name: 'light-360', colorScheme: 'light', viewport: SMALL_VIEWPORT, textSize: '100%' },
  { name: 'dark-360', colorScheme: 'dark', viewport: SMALL_VIEWPORT, textSize: '100%' },
  { name: 'dark-412', colorScheme: 'dark', viewport: LARGE_VIEWPORT, textSize: '100%' },
  { name: 'light-412', colorScheme: 'light', viewport: LARGE_VIEWPORT, textSize: '100%' },
  { name: 'large-text-360', colorScheme: 'light', viewport: SMALL_VIEWPORT, textSize: '130%' },
] as const;

/** `VARIANT` is a regular expression, such as `dark-360` or `light`. */
const SELECTED_VARIANTS = VARIANTS.filter(({ name }) => name.match(process.env.VARIANT ?? ''));

/** Chromium can drop the media query's change event while the page renders, so this retries. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  let isRetry = false;
  await expect(async () => {
    if (isRetry) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main')).toHaveCSS('color-scheme', colorScheme, {
      timeout: SCHEME_CHANGE_TIMEOUT_MS,
    });
  }).toPass();
}

/** Skips `FittedText`, which scales itself by `fontScale`. In a browser that is always 1. */
async function applyTextSize(page: Page, textSize: string) {
  await page.addStyleTag({
    content: `main { text-size-adjust: ${textSize} }
      ${FITTED_TEXT_SELECTOR} { text-size-adjust: 100% }`,
  });
}

/** Captures until two images in a row are equal. A spinner never settles, hence the limit. */
async function saveStableScreenshot(page: Page, path: string) {
  let previousImage = await page.screenshot();
  for (let attempt = 1; attempt <= MAX_CAPTURE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('main')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Saves `<pathPrefix>-<variant>.png` for each variant, and runs axe once per colour scheme. */
export async function captureVariants(page: Page, pathPrefix: string) {
  const checkedSchemes = new Set<string>();

  for (const { name, colorScheme, viewport, textSize } of SELECTED_VARIANTS) {
    await applyColorScheme(page, colorScheme);
    await page.setViewportSize(viewport);
    await applyTextSize(page, textSize);
    await saveStableScreenshot(page, `${pathPrefix}-${name}.png`);

    if (checkedSchemes.has(colorScheme)) continue;
    checkedSchemes.add(colorScheme);
    expect.soft(await findSeriousViolations(page), `axe on ${pathPrefix}-${name}`).toEqual([]);
  }
}
