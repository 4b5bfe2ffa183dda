import { createSyncedSite } from '../../test/builders/syncedSite';

const POSITION = { x: 0.5, y: 0.5 };

/** Queues two photos, and moves the first to Sync issues. */
async function createSiteWithFailedPhoto() {
  const { phone, gallery } = await createSyncedSite();
  const failedPhotoId = await phone.takePhoto(gallery.id);
  const pendingPhotoId = await phone.takePhoto(gallery.id);
  const { queue, projector } = phone.store;
  const failedOps = projector.listOps('photo', failedPhotoId);
  await queue.update(failedOps, () => ({ failure: { reason: 'attemptsExhausted' } }));
  return { phone, queue, failedOps, failedPhotoId, pendingPhotoId };
}

describe('the counts of a queue', () => {
  it('put a new op under the failed create that it needs', async () => {
    const { phone, queue, failedPhotoId, pendingPhotoId } = await createSiteWithFailedPhoto();

    await phone.actions.createPin(failedPhotoId, POSITION);
    await phone.actions.createPin(pendingPhotoId, POSITION);

    expect(queue.getCounts()).toEqual({ pendingCount: 2, uploadCount: 1, issueCount: 1 });
  });

  it('return the dependants of a retried create to pending', async () => {
    const { phone, queue, failedOps, failedPhotoId } = await createSiteWithFailedPhoto();
    await phone.actions.createPin(failedPhotoId, POSITION);

    await queue.update(failedOps, () => ({ failure: undefined }));

    expect(queue.getCounts()).toEqual({ pendingCount: 3, uploadCount: 2, issueCount: 0 });
  });
});
