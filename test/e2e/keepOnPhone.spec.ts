import type { Locator } from '@playwright/test';

import { pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';

function getDecodedWidth(container: Locator) {
  return container
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}

test('a kept project shows a photo at full size after a restart with no signal', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const project = await user.create('project', { name: 'Mill Lane' });
  const gallery = await user.create('gallery', { projectId: project.id, name: 'Plot 1' });
  const photo = await user.createPhoto(gallery.id);
  const phone = await openPhone(user);
  const { page } = phone;
  await pressButtons(page, /^Mill Lane/, 'Project menu', /^Keep on this phone/, 'Project menu');
  await expect(page.getByText('1 of 1 photo downloaded')).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await pressButtons(page, /^Mill Lane/, /^Plot 1 /, /^Photo 1/);

  await expect.poll(() => getDecodedWidth(page.getByTestId('active-photo'))).toBe(photo.width);
});
