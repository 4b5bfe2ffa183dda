import { buildCreateOp, buildUpdateOp } from '../builders/ops';
import { expectError, type ContractContext } from './contractUser';

export function describePush(context: ContractContext): void {
  it('returns a created record with trimmed text and its server-owned fields', async () => {
    const { owner } = context;
    const op = buildCreateOp('project', { name: ' Mill Lane ' });

    expect(await owner.pushOp(op)).toMatchObject({
      opId: op.id,
      status: 'applied',
      record: { id: op.entityId, name: 'Mill Lane', archived: false, createdBy: owner.userId },
    });
  });

  it('applies a parent and its child in one batch', async () => {
    const project = buildCreateOp('project');
    const gallery = buildCreateOp('gallery', { projectId: project.entityId });

    const results = await context.owner.pushOps([project, gallery]);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });

  it('answers a replayed op with the current record', async () => {
    const { owner } = context;
    const op = buildCreateOp('project');
    const project = await owner.applyOp<'project'>(op);
    const renamed = await owner.applyOp(buildUpdateOp('project', project, { name: 'Renamed' }));

    expect(await owner.pushOp(op)).toMatchObject({ status: 'applied', record: renamed });
  });

  it('clears a field that an update sets to null', async () => {
    const { owner } = context;
    const project = await owner.createRecord('project', { siteRef: 'RC-1' });

    const updated = await owner.applyOp(buildUpdateOp('project', project, { siteRef: null }));

    expect(updated).not.toHaveProperty('siteRef');
  });

  it('counts a length limit in code points', async () => {
    const name = '🏠'.repeat(80);

    expect(await context.owner.createRecord('project', { name })).toMatchObject({ name });
  });

  it.each([
    ['a blank name', { name: '  ' }, 'name'],
    ['a name above its limit', { name: 'a'.repeat(81) }, 'name'],
    ['a NUL character', { name: 'a\0b' }, 'name'],
    ['a server-owned field', { name: 'Mill Lane', createdBy: 'someone' }, 'createdBy'],
  ])('rejects %s as invalid, naming the field', async (_, fields, fieldName) => {
    expect(await context.owner.pushOp(buildCreateOp('project', fields))).toMatchObject({
      status: 'invalid',
      message: expect.stringContaining(fieldName),
    });
  });

  it('skips the ops that follow a rejected create', async () => {
    const ops = [buildCreateOp('project', { name: '' }), buildCreateOp('project')];

    const results = await context.owner.pushOps(ops);

    expect(results).toMatchObject([{ status: 'invalid' }, { status: 'skipped' }]);
  });

  it('continues after a rejected update', async () => {
    const project = await context.owner.createRecord('project');
    const ops = [buildUpdateOp('project', project, { name: '' }), buildCreateOp('project')];

    const results = await context.owner.pushOps(ops);

    expect(results).toMatchObject([{ status: 'invalid' }, { status: 'applied' }]);
  });

  it("reports another organisation's blob as missing and skips the rest", async () => {
    const { owner, outsider } = context;
    const { gallery } = await owner.createPinWithAncestors();
    const blobKey = await outsider.uploadBlob();

    const results = await owner.pushOps([
      buildCreateOp('photo', { galleryId: gallery.id, blobKey }),
      buildCreateOp('project'),
    ]);

    expect(results).toMatchObject([{ status: 'blobMissing' }, { status: 'skipped' }]);
  });

  it('evaluates a rejected op afresh when it is sent again', async () => {
    const project = buildCreateOp('project');
    const gallery = buildCreateOp('gallery', { projectId: project.entityId });
    await context.owner.pushOp(gallery);
    await context.owner.applyOp(project);

    expect(await context.owner.pushOp(gallery)).toMatchObject({ status: 'applied' });
  });

  it("treats another organisation's parent as unknown", async () => {
    const project = await context.outsider.createRecord('project');

    const result = await context.owner.pushOp(buildCreateOp('gallery', { projectId: project.id }));

    expect(result.status).toBe('invalid');
  });

  it('refuses a push by a user who is not a member', async () => {
    const body = { orgId: context.owner.orgId, ops: [buildCreateOp('project')] };

    expectError(await context.outsider.sendRequest('post', '/sync/ops', body), 403, 'forbidden');
  });

  it('refuses a batch of more than 500 ops', async () => {
    const { owner } = context;
    const ops = Array.from({ length: 501 }, () => buildCreateOp('project'));

    const response = await owner.sendRequest('post', '/sync/ops', { orgId: owner.orgId, ops });

    expectError(response, 400, 'invalidRequest');
  });
}
