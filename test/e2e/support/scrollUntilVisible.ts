import { expect, type Locator } from '@playwright/test';

/** Scrolls the list on screen. A virtualised row does not exist until it is near the viewport. */
export async function scrollUntilVisible(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(180, 420);
  await expect(async () => {
    await mouse.wheel(0, 500);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
