import { randomUUID } from 'node:crypto';

import { buildCreateOp, buildDeleteOp, buildUpdateOp } from '../builders/ops';
import type { ContractContext } from './contractUser';

export function describeSnags(context: ContractContext): void {
  it('numbers pins within a photo and snag references within a project', async () => {
    const { owner, member } = context;
    const { gallery, photo, pin } = await owner.createPinWithAncestors();
    const otherPhoto = await owner.createPhoto(gallery.id);

    const secondPin = await member.createRecord('pin', { photoId: photo.id });
    const otherPin = await owner.createRecord('pin', { photoId: otherPhoto.id });

    expect([pin, secondPin, otherPin]).toMatchObject([
      { number: 1, snagReference: 'S-1' },
      { number: 2, snagReference: 'S-2' },
      { number: 1, snagReference: 'S-3' },
    ]);
  });

  it("never reuses a deleted pin's number or reference", async () => {
    const { photo, pin } = await context.owner.createPinWithAncestors();
    await context.owner.applyOp(buildDeleteOp('pin', pin.id));

    const nextPin = await context.owner.createRecord('pin', { photoId: photo.id });

    expect(nextPin).toMatchObject({ number: 2, snagReference: 'S-2' });
  });

  it("advances a photo's lastPinNumber without changing its updatedAt", async () => {
    const { photo } = await context.owner.createPinWithAncestors();

    expect(await context.owner.pullRecord('photos', photo.id)).toMatchObject({
      lastPinNumber: 1,
      updatedAt: photo.updatedAt,
    });
  });

  it('creates an empty task dated at the Unix epoch with each pin', async () => {
    const { pin } = await context.owner.createPinWithAncestors();

    const task = await context.owner.pullRecord('pinTasks', pin.id);

    expect(task?.priority).toBe('normal');
    expect(Date.parse(task?.updatedAt ?? '')).toBe(0);
  });

  it('records who resolved a pin and when', async () => {
    const { owner, member } = context;
    const { pin } = await owner.createPinWithAncestors();

    const resolved = await member.applyOp<'pin'>(buildUpdateOp('pin', pin, { status: 'resolved' }));

    expect(resolved).toMatchObject({ resolvedBy: member.userId, resolvedAt: resolved.updatedAt });
  });

  it('writes an event for each step in the life of a snag', async () => {
    const { owner } = context;
    const { pin } = await owner.createPinWithAncestors();

    await owner.applyOp(buildUpdateOp('pinTask', pin, { trade: 'Painter' }));
    await owner.createRecord('pinNote', { pinId: pin.id, rejectsFix: true });
    const resolved = await owner.applyOp<'pin'>(buildUpdateOp('pin', pin, { status: 'resolved' }));
    await owner.applyOp(buildUpdateOp('pin', resolved, { status: 'open' }));

    const events = await owner.pullRecords('pinEvents');
    expect(events.filter((event) => event.pinId === pin.id)).toMatchObject([
      { type: 'created', actorUserId: owner.userId },
      { type: 'assigned', trade: 'Painter' },
      { type: 'fixRejected' },
      { type: 'resolved' },
      { type: 'reopened' },
    ]);
  });

  it('writes no event when a trade is cleared', async () => {
    const owner = await context.owner.createOrganisation();
    const { pin } = await owner.createPinWithAncestors();
    const task = await owner.applyOp<'pinTask'>(buildUpdateOp('pinTask', pin, { trade: 'Tiler' }));

    await owner.applyOp(buildUpdateOp('pinTask', task, { trade: null }));

    expect(await owner.pullRecords('pinEvents')).toMatchObject([
      { type: 'created' },
      { type: 'assigned' },
    ]);
  });

  it('rejects an assignee who is not a member', async () => {
    const { pin } = await context.owner.createPinWithAncestors();

    const op = buildUpdateOp('pinTask', pin, { assigneeUserId: context.outsider.userId });

    expect(await context.owner.pushOp(op)).toMatchObject({ status: 'invalid' });
  });

  it('rejects the delete of a note', async () => {
    const { pin } = await context.owner.createPinWithAncestors();
    const note = await context.owner.createRecord('pinNote', { pinId: pin.id });

    const result = await context.owner.pushOp(buildDeleteOp('pinNote', note.id));

    expect(result.status).toBe('invalid');
  });

  it('applies the delete of a pin that never reached the server', async () => {
    const result = await context.owner.pushOp(buildDeleteOp('pin', randomUUID()));

    expect(result.status).toBe('applied');
  });

  it('rejects the eleventh attachment of a pin', async () => {
    const { pin } = await context.owner.createPinWithAncestors();
    const fields = { pinId: pin.id, blobKey: await context.owner.uploadBlob() };
    const ops = Array.from({ length: 11 }, () => buildCreateOp('attachment', fields));

    const results = await context.owner.pushOps(ops);

    expect(results.slice(9)).toMatchObject([{ status: 'applied' }, { status: 'invalid' }]);
  });

  it("rejects a photo's move to another project", async () => {
    const { photo } = await context.owner.createPinWithAncestors();
    const { gallery } = await context.owner.createPinWithAncestors();

    const op = buildUpdateOp('photo', photo, { galleryId: gallery.id });

    expect(await context.owner.pushOp(op)).toMatchObject({ status: 'invalid' });
  });
}
