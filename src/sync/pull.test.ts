import { createSyncedSite } from '../../test/builders/syncedSite';
import { dropRequest, interceptRoute, respondWith } from '../../test/builders/testPhone';

describe('a pull', () => {
  it('does not overwrite an unsent edit', async () => {
    const { phone, seed, project } = await createSyncedSite();
    await phone.actions.updateProject(project.id, { name: 'Mine' });
    seed.update('project', project.id, { siteRef: 'KW-2' });
    phone.interceptor = interceptRoute('/sync/ops', dropRequest);

    await phone.sync();

    expect(phone.getRecord('project', project.id)).toMatchObject({ name: 'Mine', siteRef: 'KW-2' });
  });

  it('keeps a child that arrives a page before its parent', async () => {
    const { seed, project, pin, addPhone } = await createSyncedSite();
    seed.createPinNote(pin.id);
    seed.update('pin', pin.id, { x: 0.9 });
    seed.update('project', project.id, { name: 'Renamed last' });

    const { phone } = await addPhone({ pageSize: 1 });

    expect(phone.getRecord('pin', pin.id)).toBeDefined();
    expect(await phone.listChildren('pinNote', pin.id)).toHaveLength(1);
  });

  it('removes the descendants of a deleted record from storage, unloaded notes included', async () => {
    const { phone, seed, gallery, photo, pin } = await createSyncedSite();
    seed.createPinNote(pin.id);
    seed.createStroke(photo.id);
    await phone.sync();
    await phone.restart();

    seed.delete('gallery', gallery.id);
    await phone.sync();

    const storedText = [...phone.disk.storage.values()].join();
    expect([gallery.id, photo.id, pin.id].filter((id) => storedText.includes(id))).toEqual([]);
  });

  it('keeps the pins of a photo that moved out of a deleted gallery on a later page', async () => {
    const { phone, seed, project, gallery, photo, pin } = await createSyncedSite({ pageSize: 1 });
    const otherGallery = seed.createGallery(project.id);
    seed.update('photo', photo.id, { galleryId: otherGallery.id });
    seed.delete('gallery', gallery.id);
    seed.update('photo', photo.id, { lat: 1, lng: 1 });

    await phone.sync();

    expect(phone.getRecord('pin', pin.id)).toBeDefined();
  });

  it('keeps a sign-off whose project is deleted', async () => {
    const { phone, seed, project } = await createSyncedSite();
    const signOff = seed.createSignOff(project.id);
    await phone.sync();

    seed.delete('project', project.id);
    await phone.sync();

    expect(phone.getRecord('signOff', signOff.id)).toBeDefined();
  });

  it('never replaces a record with an older version', async () => {
    const { phone, seed, project } = await createSyncedSite();
    seed.update('project', project.id, { name: 'Newer' });
    await phone.sync();

    await phone.store.records.store('project', [project]);

    expect(phone.getRecord('project', project.id)?.name).toBe('Newer');
  });

  it('starts again after a role change, so a new viewer loses the link tokens', async () => {
    const { server, phone, account, seed, gallery } = await createSyncedSite();
    const link = seed.createShareLink({ galleryId: gallery.id });
    await phone.sync();

    server.setRole(account, 'viewer');
    await phone.sync();

    expect([...phone.disk.storage.values()].join()).not.toContain(link.token);
    expect(phone.notices).toMatchObject([{ type: 'accessChanged' }]);
  });

  it('removes the organisation’s records after a 403', async () => {
    const { server, phone, account, project } = await createSyncedSite();

    server.removeMember(account);
    await phone.sync();

    expect(phone.getRecord('project', project.id)).toBeUndefined();
    expect([...phone.disk.storage.keys()].filter((key) => key.includes(account.orgId))).toEqual([]);
  });

  it('reports an error, not offline, when a reachable server fails', async () => {
    const { phone } = await createSyncedSite();
    phone.interceptor = interceptRoute(
      '/sync',
      respondWith(500, { code: 'internal', message: 'Fault' }),
    );

    await phone.sync();

    expect(phone.status).toMatchObject({ hasError: true, isOffline: false });
  });

  it('repeats a page that a full disk could not store', async () => {
    const { phone, seed, project } = await createSyncedSite();
    const gallery = seed.createGallery(project.id);
    phone.disk.isFull = true;
    await phone.sync();
    await phone.sync();

    phone.disk.isFull = false;
    await phone.sync();
    await phone.restart();

    expect(phone.getRecord('gallery', gallery.id)).toBeDefined();
    expect(phone.notices).toMatchObject([{ type: 'storageFull' }]);
  });
});
