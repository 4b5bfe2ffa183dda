import { expect } from '@playwright/test';

import { getControl, pressButtons } from './controls';
import type { Phone } from './phone';

/** From an open gallery, goes offline, takes `photoCount` photos and returns to the gallery. */
export async function takePhotosOffline(phone: Phone, photoCount: number) {
  const { page } = phone;
  await expect(getControl(page, 'Sync status: Synced')).toBeVisible();
  await phone.setOffline(true);
  await pressButtons(page, 'Camera');
  await getControl(page, 'Shoot only', 'tab').click();
  for (let count = 1; count <= photoCount; count++) {
    await pressButtons(page, 'Take photo');
    await expect(page.getByText(`${count} saved on this phone`)).toBeVisible();
  }
  await pressButtons(page, 'Done');
}
