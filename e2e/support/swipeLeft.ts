import type { Locator } from '@playwright/test';

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 12 });
  await mouse.up();
}
