import { createSyncedSite } from '../../../test/builders/syncedSite';
import { listLatestTitledSnags } from './titles';

describe('listLatestTitledSnags', () => {
  it('keeps the latest snag of each title and trade across projects, newest first', async () => {
    const { phone, seed, photo } = await createSyncedSite();
    const otherPhoto = seed.createPinWithAncestors().photo;
    await phone.sync();
    const createSnag = (photoId: string, title: string, trade: string) =>
      phone.actions.createPin(photoId, { x: 0.5, y: 0.5 }, { title, trade });

    await createSnag(photo.id, 'Cracked tile', 'Tiler');
    const flooringId = await createSnag(photo.id, 'Cracked tile', 'Flooring');
    const doorId = await createSnag(photo.id, 'Door sticks', 'Joiner');
    const tilerId = await createSnag(otherPhoto.id, 'Cracked tile', 'Tiler');

    const ids = listLatestTitledSnags(phone.store.view).map(({ id }) => id);
    expect(ids).toEqual([tilerId, doorId, flooringId]);
  });

  it('follows a change of title', async () => {
    const { phone, pin } = await createSyncedSite();
    await phone.actions.updateTasks([pin.id], { title: 'Cracked tile' });
    listLatestTitledSnags(phone.store.view);

    await phone.actions.updateTasks([pin.id], { title: 'Loose tile' });

    expect(listLatestTitledSnags(phone.store.view)).toMatchObject([
      { task: { title: 'Loose tile' } },
    ]);
  });
});
