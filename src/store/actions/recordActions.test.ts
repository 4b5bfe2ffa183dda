import type { Point } from '@/types/records';

import { createSyncedSite } from '../../../test/builders/syncedSite';
import { listSnags } from '../selectors/snags';

const MEGABYTE = 1024 * 1024;
const STROKE = { colour: '#FF3B30', width: 6, points: [[0.1, 0.1]] as Point[] };

describe('record actions', () => {
  it('keep a pending pin after a restart', async () => {
    const { phone, photo } = await createSyncedSite();
    const pinId = await phone.actions.createPin(photo.id, { x: 0.5, y: 0.5 });

    await phone.restart();

    expect(phone.getRecord('pin', pinId)).toMatchObject({
      x: 0.5,
      y: 0.5,
      number: 2,
      status: 'open',
    });
  });

  it('report a full disk and do not show the change, then or after a later write', async () => {
    const { phone, pin } = await createSyncedSite();
    phone.disk.isFull = true;

    await expect(phone.actions.addNote(pin.id, 'Not saved')).rejects.toThrow('storage is full');
    phone.disk.isFull = false;
    await phone.actions.addNote(pin.id, 'Saved');
    await phone.restart();

    expect(await phone.listChildren('pinNote', pin.id)).toMatchObject([{ text: 'Saved' }]);
  });

  it('trim text, and clear a field that is blank', async () => {
    const { phone, pin, listOnServer } = await createSyncedSite();
    await phone.actions.updateTasks([pin.id], { title: 'Old', room: 'Hall' });

    await phone.actions.updateTasks([pin.id], { title: ' Loose hinge ', room: '  ' });
    await phone.sync();

    expect(listOnServer('pinTasks')[0]?.title).toBe('Loose hinge');
    expect(listOnServer('pinTasks')[0]).not.toHaveProperty('room');
  });

  it('queue nothing for an edit that changes nothing', async () => {
    const { phone, project } = await createSyncedSite();

    await phone.actions.updateProject(project.id, { name: project.name, siteRef: '' });

    expect(phone.status.pendingCount).toBe(0);
  });

  it('keep a shot for Sync issues when its gallery was deleted a moment before', async () => {
    const { phone, seed, gallery } = await createSyncedSite();
    seed.delete('gallery', gallery.id);
    await phone.sync();

    await phone.takePhoto(gallery.id);
    await phone.sync();

    expect(phone.issues).toMatchObject([{ reason: 'gone', canAddToGallery: true }]);
  });

  it.each(['before', 'after'])('add a location that arrives %s the upload', async (when) => {
    const { phone, gallery, listOnServer } = await createSyncedSite();
    const photoId = await phone.takePhoto(gallery.id);
    if (when === 'after') await phone.sync();

    await phone.actions.setPhotoLocation(photoId, { lat: 51.5, lng: -0.1 });
    const { pendingCount } = phone.status;
    await phone.sync();

    expect(pendingCount).toBe(1);
    expect(listOnServer('photos')[1]).toMatchObject({ lat: 51.5, lng: -0.1 });
  });

  it('undo the user’s own latest stroke', async () => {
    const { phone, seed, photo } = await createSyncedSite();
    const firstId = await phone.actions.addStroke(photo.id, STROKE);
    await phone.actions.addStroke(photo.id, STROKE);
    const ownersStroke = seed.createStroke(photo.id);
    await phone.sync();
    await phone.restart();

    await phone.actions.undoStroke(photo.id);

    expect(await phone.listChildren('stroke', photo.id)).toMatchObject([
      { id: firstId },
      { id: ownersStroke.id },
    ]);
  });

  it('clear only the user’s own strokes', async () => {
    const { phone, seed, photo, listOnServer } = await createSyncedSite();
    const ownersStroke = seed.createStroke(photo.id);
    await phone.actions.addStroke(photo.id, STROKE);
    await phone.sync();
    await phone.actions.addStroke(photo.id, STROKE);

    await phone.actions.clearMyStrokes(photo.id);
    await phone.sync();

    expect(listOnServer('strokes')).toMatchObject([{ id: ownersStroke.id }]);
  });

  it('give a link its address once synced', async () => {
    const { phone, project, gallery } = await createSyncedSite();
    const linkId = await phone.actions.createShareLink({
      projectId: project.id,
      galleryId: gallery.id,
      label: 'Client',
    });
    const offlineLink = phone.getRecord('shareLink', linkId);

    await phone.sync();

    expect(offlineLink).toMatchObject({ label: 'Client', allowDownload: false });
    expect(offlineLink?.url).toBeUndefined();
    expect(phone.getRecord('shareLink', linkId)?.url).toContain('/s/');
  });

  it('store the signed list as the sign-off’s file, keyed by pin id', async () => {
    const { phone, project, pin, listOnServer } = await createSyncedSite();
    await phone.actions.createSignOff({
      projectId: project.id,
      signerName: 'Priya Nair',
      signerCompany: '',
      signature: [STROKE.points],
      declaration: 'I have inspected the work.',
      snags: listSnags(phone.store.view, undefined),
    });
    const snapshot = JSON.parse(
      String(phone.disk.files.get(phone.listQueuedFiles()[0] ?? '')?.bytes),
    );

    await phone.sync();

    expect(snapshot).toEqual({
      snags: {
        [pin.id]: { snagReference: 'S-1', number: 1, galleryName: 'Flat 1', state: 'open' },
      },
    });
    expect(listOnServer('signOffs')).toMatchObject([{ resolvedCount: 0, outstandingCount: 1 }]);
  });
});

describe('addAttachment', () => {
  it.each([
    ['reports', 30 * MEGABYTE],
    ['hides', 0],
  ])(
    'refuses a 30 MB file whose picker %s its size, and keeps nothing',
    async (_case, sizeBytes) => {
      const { phone, pin } = await createSyncedSite();
      const file = {
        ...phone.device.capture.createDocument({ sizeBytes: 30 * MEGABYTE }),
        sizeBytes,
      };

      await expect(phone.actions.addAttachment(pin.id, file)).rejects.toThrow(
        'File too large (max 25 MB)',
      );

      expect(phone.status.pendingCount).toBe(0);
      expect(phone.listQueuedFiles()).toEqual([]);
    },
  );

  it('refuses the eleventh of eleven simultaneous files', async () => {
    const { phone, pin } = await createSyncedSite();
    const addFile = () =>
      phone.actions.addAttachment(pin.id, phone.device.capture.createDocument());

    const results = await Promise.allSettled(Array.from({ length: 11 }, addFile));

    expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(1);
    expect(phone.listQueuedFiles()).toHaveLength(10);
  });

  it('stores a file whose name is a path inside the queue directory', async () => {
    const { phone, pin, account } = await createSyncedSite();

    await phone.actions.addAttachment(
      pin.id,
      phone.device.capture.createDocument({ fileName: '../../x.html' }),
    );

    expect([...phone.disk.files.keys()]).toEqual([
      expect.stringMatching(`^queue/${account.user.id}/[0-9a-f-]+\\.html$`),
    ]);
  });
});
