import { buildUpdateOp } from '../builders/ops';
import type { Schemas } from '../server/types';
import { expectError, type ContractContext } from './contractUser';

function listCursors(page: Schemas['SyncPage']): string[] {
  const records: { serverChangedAt: string }[] = Object.values(page).filter(Array.isArray).flat();
  return records.map((record) => record.serverChangedAt).sort();
}

export function describePull(context: ContractContext): void {
  it('returns every row once, in order, across pages', async () => {
    const owner = await context.owner.createOrganisation();
    await owner.createPinWithAncestors();
    await owner.createPinWithAncestors();

    const pages = [await owner.pullPage({ limit: 3 })];
    while (pages.at(-1)?.hasMore) {
      pages.push(await owner.pullPage({ limit: 3, since: pages.at(-1)?.nextSince }));
    }

    expect(pages.map((page) => listCursors(page).length)).toEqual([3, 3, 3, 3, 1]);
    expect(pages.flatMap(listCursors)).toEqual(listCursors(await owner.pullPage()));
  });

  it('reports no further page when the rows exactly fill the limit', async () => {
    const owner = await context.owner.createOrganisation();

    expect(await owner.pullPage({ limit: 1 })).toMatchObject({ members: [{}], hasMore: false });
  });

  it('returns a cursor with six decimal places', async () => {
    const { nextSince } = await context.owner.pullPage();

    expect(nextSince).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{6}Z$/);
  });

  it('keeps the cursor when nothing changed', async () => {
    const owner = await context.owner.createOrganisation();
    const { nextSince } = await owner.pullPage();

    const page = await owner.pullPage({ since: nextSince });

    expect(page).toMatchObject({ members: [], nextSince, hasMore: false });
  });

  it('returns an edit whose updatedAt is older than the cursor', async () => {
    const { owner } = context;
    const project = await owner.createRecord('project', { updatedAt: '2020-01-01T09:00:00Z' });
    const { nextSince } = await owner.pullPage();
    const edit = { name: 'Edited offline', updatedAt: '2020-01-01T10:00:00Z' };

    const edited = await owner.applyOp(buildUpdateOp('project', project, edit));

    expect((await owner.pullPage({ since: nextSince })).projects).toEqual([edited]);
  });

  it('gives a new member the whole history', async () => {
    const owner = await context.owner.createOrganisation();
    const { pin } = await owner.createPinWithAncestors();

    const viewer = await owner.addMember(context.viewer, 'viewer');

    expect(await viewer.pullRecords('pins')).toEqual([pin]);
  });

  it.each([{ since: 'yesterday' }, { limit: 0 }])('refuses the query %j', async (query) => {
    const { owner } = context;
    const params = { orgId: owner.orgId, ...query };

    expectError(await owner.sendRequest('get', '/sync', undefined, params), 400, 'invalidRequest');
  });
}
