import type { Page } from '@playwright/test';

import { drawSignature as getDemoSignature } from '../../../dev/demo/strokes';

/** Draws the demo signature on the sign-off screen's pad. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box.');
  for (const stroke of getDemoSignature()) {
    for (const [index, [x = 0, y = 0]] of stroke.entries()) {
      await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}
