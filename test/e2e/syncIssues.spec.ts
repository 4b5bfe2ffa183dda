import { buildDeleteOp } from '../builders/ops';
import { openFirstFlat, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { takePhotosOffline } from './support/offlineWork';

test('a photo whose gallery was deleted survives a restart and moves to another gallery', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const { id: projectId } = await user.create('project', { name: 'Kingfisher Wharf' });
  const deletedGallery = await user.create('gallery', { projectId, name: 'Flat 1' });
  const otherGallery = await user.create('gallery', { projectId, name: 'Flat 2' });
  const phone = await openPhone(user);
  const { page } = phone;
  await openFirstFlat(page);
  await takePhotosOffline(phone, 1);
  await user.applyOp(buildDeleteOp('gallery', deletedGallery.id));
  await phone.setOffline(false);
  await expect(page.getByText(/kept in Sync issues/)).toBeVisible();

  await phone.restart();
  await pressButtons(page, 'Sync status: Error · 1 issue', 'Add to a gallery', /^Flat 2/);

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await user.list('photos')).toMatchObject([{ galleryId: otherGallery.id }]);
});
