import { TRANSFER_IDLE_TIMEOUT_MS } from '@/api/transfer';

import { createSyncedSite } from '../../test/builders/syncedSite';
import { dropResponse, interceptRoute, type TestPhone } from '../../test/builders/testPhone';

const MEGABYTE = 1024 * 1024;

function listUploadSizes(phone: TestPhone): number[] {
  return phone.requests.flatMap(({ data }) =>
    data instanceof FormData
      ? [...(data as unknown as Iterable<[string, Blob]>)].flatMap(([, part]) => part.size ?? [])
      : [],
  );
}

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('send the compressed photo with its final size, and move it to the media cache', async () => {
    const { phone, gallery, listOnServer } = await createSyncedSite();
    const photoId = await phone.takePhoto(gallery.id, { width: 3000, height: 4000 });

    await phone.sync();

    const { blobKey = '', localUri } = phone.getRecord('photo', photoId) ?? {};
    expect(listOnServer('photos')[1]).toMatchObject({ width: 1920, height: 2560, blobKey });
    expect(localUri).toBeUndefined();
    expect(phone.workspace.mediaCache.findPath({ blobKey, size: 'original' })).toBeDefined();
  });

  it('continue past an unreadable photo and a missing file', async () => {
    const { phone, gallery, listOnServer } = await createSyncedSite();
    const unreadableId = await phone.takePhoto(gallery.id, { isUnreadable: true });
    await phone.actions.createPin(unreadableId, { x: 0.1, y: 0.1 });
    const missingId = await phone.takePhoto(gallery.id);
    phone.disk.files.delete(phone.getRecord('photo', missingId)?.localPath ?? '');
    const goodId = await phone.takePhoto(gallery.id);

    await phone.sync();

    expect(listOnServer('photos').slice(1)).toMatchObject([{ id: goodId }]);
    expect(phone.issues).toMatchObject([
      { reason: 'unreadableImage', dependants: [{ title: 'New pin 1' }] },
      { reason: 'fileMissing' },
    ]);
  });

  it('resend at most 2 MB of an interrupted 25 MB file, across a restart', async () => {
    const { server, phone, pin, listOnServer } = await createSyncedSite();
    const bytes = Buffer.alloc(25 * MEGABYTE, 'snaglens!');
    await phone.actions.addAttachment(pin.id, phone.device.capture.createDocument({ bytes }));
    phone.interceptor = interceptRoute('/media', (request, send) =>
      listUploadSizes(phone).length === 7 ? dropResponse(request, send) : send(),
    );

    await phone.sync();
    await phone.restart();
    await phone.sync();

    const sentByteCount = listUploadSizes(phone).reduce((total, size) => total + size);
    expect(sentByteCount).toBe(27 * MEGABYTE);
    expect(
      bytes.equals(
        server.readBlob(listOnServer('attachments')[0]?.blobKey ?? '') ?? Buffer.alloc(0),
      ),
    ).toBe(true);
  });

  it('run 3 at a time, with a push after each 10', async () => {
    const { phone, gallery } = await createSyncedSite();
    for (let index = 0; index < 12; index += 1) await phone.takePhoto(gallery.id);
    phone.requests.length = 0;
    let runningCount = 0;
    let maxRunningCount = 0;
    phone.interceptor = (_request, send) => {
      maxRunningCount = Math.max(maxRunningCount, (runningCount += 1));
      return send().finally(() => (runningCount -= 1));
    };

    await phone.sync();

    const pushIndexes = phone.requests.flatMap(({ url }, index) =>
      url === '/sync/ops' ? index : [],
    );
    expect(maxRunningCount).toBe(3);
    expect(pushIndexes).toEqual([10, 13]);
  });

  it('repeat when the server no longer has the blob', async () => {
    const { server, phone, gallery, listOnServer } = await createSyncedSite();
    await phone.takePhoto(gallery.id);
    phone.interceptor = interceptRoute('/sync/ops', (request, send) => {
      server.deleteBlob(JSON.parse(request.data).ops[0].payload.blobKey);
      phone.interceptor = undefined;
      return send();
    });

    await phone.sync();

    expect(listUploadSizes(phone)).toHaveLength(2);
    expect(server.readBlob(listOnServer('photos')[1]?.blobKey ?? '')).toBeDefined();
  });

  it('count an attempt after 30 s without progress', async () => {
    const { phone, gallery } = await createSyncedSite();
    await phone.takePhoto(gallery.id);
    jest.useFakeTimers();
    phone.interceptor = interceptRoute(
      '/media',
      ({ signal }) => new Promise((_, reject) => signal?.addEventListener?.('abort', reject)),
    );

    const cycle = phone.sync();
    await jest.advanceTimersByTimeAsync(TRANSFER_IDLE_TIMEOUT_MS);
    await cycle;

    expect(phone.store.queue.list()).toMatchObject([{ attempts: 1 }]);
  });

  it('skip a photo that was deleted before its upload, with its pins', async () => {
    const { phone, gallery } = await createSyncedSite();
    const photoId = await phone.takePhoto(gallery.id);
    await phone.actions.createPin(photoId, { x: 0.1, y: 0.1 });

    await phone.actions.deletePhotos([photoId]);

    expect(phone.status.pendingCount).toBe(0);
    expect(phone.listQueuedFiles()).toEqual([]);
  });

  it('leave no file behind from a capture that was killed before its op was stored', async () => {
    const { phone, gallery } = await createSyncedSite();
    phone.killAfterWrites(1);
    await expect(phone.takePhoto(gallery.id)).rejects.toThrow();
    const filesAfterCrash = phone.listQueuedFiles();

    await phone.restart();
    await phone.sync();

    expect(filesAfterCrash).toHaveLength(1);
    expect(phone.listQueuedFiles()).toEqual([]);
  });
});
