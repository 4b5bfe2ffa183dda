import { buildCreateOp, buildDeleteOp, buildUpdateOp } from '../builders/ops';
import type { Schemas } from '../server/types';
import type { ContractContext, ContractUser } from './contractUser';

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type Action = (fixture: Fixture) => Schemas['SyncOp'];

async function createFixture(author: ContractUser) {
  const records = await author.createPinWithAncestors();
  const stroke = await author.createRecord('stroke', { photoId: records.photo.id });
  const linkFields = { galleryId: records.gallery.id, allowDownload: true };
  return { ...records, stroke, link: await author.createRecord('shareLink', linkFields) };
}

const actions = {
  'add a note': ({ pin }) => buildCreateOp('pinNote', { pinId: pin.id }),
  'add a pin': ({ photo }) => buildCreateOp('pin', { photoId: photo.id }),
  'resolve a pin': ({ pin }) => buildUpdateOp('pin', pin, { status: 'resolved' }),
  'create a link': ({ gallery }) => buildCreateOp('shareLink', { galleryId: gallery.id }),
  'revoke a link': ({ link }) => buildUpdateOp('shareLink', link, { revoked: true }),
  'relabel a link': ({ link }) => buildUpdateOp('shareLink', link, { label: 'Architect' }),
  'disable downloads': ({ link }) => buildUpdateOp('shareLink', link, { allowDownload: false }),
  'delete a pin': ({ pin }) => buildDeleteOp('pin', pin.id),
  'delete a stroke': ({ stroke }) => buildDeleteOp('stroke', stroke.id),
  'delete a gallery': ({ gallery }) => buildDeleteOp('gallery', gallery.id),
  'rename a project': ({ project }) => buildUpdateOp('project', project, { name: 'Renamed' }),
  'archive a project': ({ project }) => buildUpdateOp('project', project, { archived: true }),
  'unarchive a project': ({ project }) => buildUpdateOp('project', project, { archived: false }),
  'delete a project': ({ project }) => buildDeleteOp('project', project.id),
} satisfies Record<string, Action>;

type ActionName = keyof typeof actions;
type RoleRule = [
  actor: Schemas['Role'],
  action: ActionName,
  author: Schemas['Role'],
  expectedStatus: Schemas['OpStatus'],
];

const ROLE_RULES: RoleRule[] = [
  ['viewer', 'add a note', 'owner', 'applied'],
  ['viewer', 'add a pin', 'owner', 'forbidden'],
  ['viewer', 'resolve a pin', 'owner', 'forbidden'],
  ['viewer', 'create a link', 'owner', 'forbidden'],
  ['viewer', 'rename a project', 'owner', 'forbidden'],
  ['member', 'resolve a pin', 'owner', 'applied'],
  ['member', 'rename a project', 'owner', 'applied'],
  ['member', 'delete a pin', 'member', 'applied'],
  ['member', 'delete a pin', 'owner', 'forbidden'],
  ['member', 'delete a gallery', 'member', 'applied'],
  ['member', 'delete a gallery', 'owner', 'forbidden'],
  ['member', 'delete a stroke', 'member', 'applied'],
  ['member', 'revoke a link', 'member', 'applied'],
  ['member', 'revoke a link', 'owner', 'forbidden'],
  ['member', 'archive a project', 'member', 'forbidden'],
  ['member', 'delete a project', 'member', 'forbidden'],
  ['owner', 'delete a pin', 'member', 'applied'],
  ['owner', 'revoke a link', 'member', 'applied'],
  ['owner', 'delete a stroke', 'member', 'forbidden'],
];

const ARCHIVE_RULES: [action: ActionName, expectedStatus: Schemas['OpStatus']][] = [
  ['add a note', 'forbidden'],
  ['resolve a pin', 'forbidden'],
  ['delete a pin', 'forbidden'],
  ['rename a project', 'forbidden'],
  ['relabel a link', 'forbidden'],
  ['revoke a link', 'applied'],
  ['disable downloads', 'applied'],
  ['unarchive a project', 'applied'],
  ['delete a project', 'applied'],
];

export function describeRoles(context: ContractContext): void {
  it.each(ROLE_RULES)(
    "the %s's op to %s in the %s's work is %s",
    async (actor, action, author, expectedStatus) => {
      const fixture = await createFixture(context[author]);

      const result = await context[actor].pushOp(actions[action](fixture));

      expect(result.status).toBe(expectedStatus);
    },
  );

  it.each(ARCHIVE_RULES)(
    "the owner's op to %s in an archived project is %s",
    async (action, expectedStatus) => {
      const fixture = await createFixture(context.owner);
      const project = await context.owner.applyOp<'project'>(actions['archive a project'](fixture));

      const result = await context.owner.pushOp(actions[action]({ ...fixture, project }));

      expect(result.status).toBe(expectedStatus);
    },
  );

  it("keeps a member from deleting their photo once it holds someone else's pin", async () => {
    const { photo } = await context.member.createPinWithAncestors();
    await context.owner.createRecord('pin', { photoId: photo.id });

    const result = await context.member.pushOp(buildDeleteOp('photo', photo.id));

    expect(result.status).toBe('forbidden');
  });

  it("withholds a link's token from a viewer", async () => {
    const { link } = await createFixture(context.owner);
    const { token, url, ...expectedLink } = link;

    expect(token).toMatch(/^[\w-]{32}$/);
    expect(await context.viewer.pullRecord('shareLinks', link.id)).toEqual(expectedLink);
  });
}
