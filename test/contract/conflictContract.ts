import { buildDeleteOp, buildUpdateOp } from '../builders/ops';
import type { ContractContext } from './contractUser';

const EARLIER_TIME = '2020-01-01T09:00:00.000Z';
const LATER_TIME = '2020-01-01T10:00:00.000Z';
const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

export function describeConflicts(context: ContractContext): void {
  async function renameProject(storedTime: string, editTime: string) {
    const fields = { name: 'Stored', updatedAt: storedTime };
    const project = await context.owner.createRecord('project', fields);
    const edit = { name: 'Edited', updatedAt: editTime };
    return context.member.pushOp(buildUpdateOp('project', project, edit));
  }

  it('applies an edit with a later updatedAt', async () => {
    expect(await renameProject(EARLIER_TIME, LATER_TIME)).toMatchObject({
      status: 'applied',
      record: { name: 'Edited' },
    });
  });

  it.each([
    ['an earlier', EARLIER_TIME],
    ['an equal', LATER_TIME],
  ])('supersedes an edit with %s updatedAt', async (_, editTime) => {
    expect(await renameProject(LATER_TIME, editTime)).toMatchObject({
      status: 'superseded',
      record: { name: 'Stored' },
    });
  });

  it('caps an updatedAt in the future', async () => {
    const { owner } = context;
    const project = await owner.createRecord('project');
    const op = buildUpdateOp('project', project, { name: 'Edited', updatedAt: FUTURE_TIME });

    const { updatedAt } = await owner.applyOp<'project'>(op);

    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now() + 1);
  });

  it('keeps an older assignment beside a newer resolve', async () => {
    const { owner, member } = context;
    const { pin } = await owner.createPinWithAncestors();
    await owner.applyOp(buildUpdateOp('pin', pin, { status: 'resolved' }));

    const op = buildUpdateOp('pinTask', pin, { trade: 'Joiner', updatedAt: EARLIER_TIME });

    expect(await member.pushOp(op)).toMatchObject({ status: 'applied' });
  });

  it('lets a delete win over a later edit', async () => {
    const { pin } = await context.owner.createPinWithAncestors();
    await context.owner.applyOp(buildDeleteOp('pin', pin.id));

    const op = buildUpdateOp('pin', pin, { x: 0.1, updatedAt: FUTURE_TIME });

    expect(await context.member.pushOp(op)).toMatchObject({ status: 'gone' });
  });

  it('revokes a link whatever the time of the op', async () => {
    const project = await context.owner.createRecord('project');
    const link = await context.owner.createRecord('shareLink', { projectId: project.id });

    const op = buildUpdateOp('shareLink', link, { revoked: true, updatedAt: EARLIER_TIME });

    expect(await context.owner.applyOp(op)).toMatchObject({ revoked: true });
  });

  it('never restores a revoked link', async () => {
    const { owner } = context;
    const project = await owner.createRecord('project');
    const link = await owner.createRecord('shareLink', { projectId: project.id });
    await owner.applyOp(buildUpdateOp('shareLink', link, { revoked: true }));

    const op = buildUpdateOp('shareLink', link, { revoked: false, updatedAt: FUTURE_TIME });

    expect(await owner.pushOp(op)).toMatchObject({ status: 'gone' });
  });

  it('stops sharing a note whatever the time of the op', async () => {
    const { owner } = context;
    const { pin } = await owner.createPinWithAncestors();
    const note = await owner.createRecord('pinNote', { pinId: pin.id, isShared: true });

    const op = buildUpdateOp('pinNote', note, { isShared: false, updatedAt: EARLIER_TIME });

    expect(await owner.applyOp(op)).toMatchObject({ isShared: false });
  });
}
