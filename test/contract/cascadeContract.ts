import { buildCreateOp, buildDeleteOp, buildUpdateOp } from '../builders/ops';
import type { ContractContext } from './contractUser';

export function describeCascades(context: ContractContext): void {
  it('announces a delete with one tombstone that has no content', async () => {
    const { owner } = context;
    const { photo } = await owner.createPinWithAncestors();
    const { nextSince } = await owner.pullPage();

    await owner.applyOp(buildDeleteOp('photo', photo.id));

    const { photos, pins } = await owner.pullPage({ since: nextSince });
    expect(photos).toEqual([{ id: photo.id, deleted: true, serverChangedAt: expect.any(String) }]);
    expect(pins).toEqual([]);
  });

  it("returns no content of a deleted project's descendants", async () => {
    const owner = await context.owner.createOrganisation();
    const { project, photo, pin } = await owner.createPinWithAncestors();
    await owner.createRecord('pinNote', { pinId: pin.id });
    await owner.createRecord('attachment', { pinId: pin.id, blobKey: await owner.uploadBlob() });
    await owner.createRecord('stroke', { photoId: photo.id });

    await owner.applyOp(buildDeleteOp('project', project.id));

    const { members, ...page } = await owner.pullPage();
    const records = Object.values(page).filter(Array.isArray).flat();
    expect(records.filter((record) => !record.deleted)).toEqual([]);
  });

  it('tells a device about a photo that moved into a gallery before its delete', async () => {
    const { owner } = context;
    const { project, photo } = await owner.createPinWithAncestors();
    const destination = await owner.createRecord('gallery', { projectId: project.id });
    const { nextSince } = await owner.pullPage();

    await owner.applyOp(buildUpdateOp('photo', photo, { galleryId: destination.id }));
    await owner.applyOp(buildDeleteOp('gallery', destination.id));

    const { photos } = await owner.pullPage({ since: nextSince });
    expect(photos).toMatchObject([{ id: photo.id, deleted: true }]);
  });

  it('keeps a photo that moved out of a gallery before its delete', async () => {
    const { owner } = context;
    const { project, gallery, photo, pin } = await owner.createPinWithAncestors();
    const destination = await owner.createRecord('gallery', { projectId: project.id });
    await owner.applyOp(buildUpdateOp('photo', photo, { galleryId: destination.id }));

    await owner.applyOp(buildDeleteOp('gallery', gallery.id));

    expect(await owner.pullRecord('pins', pin.id)).toEqual(pin);
  });

  it('answers gone to a create under a deleted ancestor', async () => {
    const { gallery, pin } = await context.owner.createPinWithAncestors();
    await context.owner.applyOp(buildDeleteOp('gallery', gallery.id));

    const result = await context.member.pushOp(buildCreateOp('pinNote', { pinId: pin.id }));

    expect(result.status).toBe('gone');
  });

  it('applies the delete of a record that is already deleted', async () => {
    const { photo, pin } = await context.owner.createPinWithAncestors();
    await context.owner.applyOp(buildDeleteOp('photo', photo.id));

    const result = await context.owner.pushOp(buildDeleteOp('pin', pin.id));

    expect(result).toMatchObject({ status: 'applied', record: { deleted: true } });
  });

  it("revokes a deleted gallery's links", async () => {
    const { owner } = context;
    const { gallery } = await owner.createPinWithAncestors();
    const link = await owner.createRecord('shareLink', { galleryId: gallery.id });

    await owner.applyOp(buildDeleteOp('gallery', gallery.id));

    expect(await owner.pullRecord('shareLinks', link.id)).toMatchObject({ revoked: true });
  });

  it('stores a sign-off of a deleted gallery', async () => {
    const { owner } = context;
    const { project, gallery } = await owner.createPinWithAncestors();
    const blobKey = await owner.uploadBlob(Buffer.from(JSON.stringify({ snags: {} })));
    await owner.applyOp(buildDeleteOp('gallery', gallery.id));

    const scope = { projectId: project.id, galleryId: gallery.id };
    const signOff = await owner.createRecord('signOff', { ...scope, blobKey });

    expect(signOff).toMatchObject({ scopeName: gallery.name, method: 'inPerson' });
  });
}
