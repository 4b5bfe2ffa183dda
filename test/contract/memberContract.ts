import { ContractUser, expectError, generateEmail, type ContractContext } from './contractUser';

export function describeMembers(context: ContractContext): void {
  async function createTeam() {
    const owner = await context.owner.createOrganisation();
    return { owner, member: await owner.addMember(context.member, 'member') };
  }

  const requestPage = (user: ContractUser) =>
    user.sendRequest('get', '/sync', undefined, { orgId: user.orgId });

  it('lists a pending invitation without granting access', async () => {
    const owner = await context.owner.createOrganisation();
    const invitee = context.outsider.switchOrganisation(owner.orgId);

    await owner.sendInvitation(invitee.session.user.email.toUpperCase(), 'viewer');

    expect((await invitee.getMe()).memberships).toContainEqual(
      expect.objectContaining({ orgId: owner.orgId, role: 'viewer', status: 'invited' }),
    );
    expectError(await requestPage(invitee), 403, 'forbidden');
  });

  it('refuses to invite an existing member', async () => {
    const { owner, member } = context;

    const response = await owner.sendInvitation(member.session.user.email, 'viewer');

    expectError(response, 409, 'alreadyMember');
  });

  it('lets only an owner invite', async () => {
    expectError(await context.member.sendInvitation(generateEmail(), 'viewer'), 403, 'forbidden');
  });

  it('reports a changed role in the next pull', async () => {
    const { owner, member } = await createTeam();

    await owner.sendRequest('patch', await member.getMembershipUrl(), { role: 'viewer' });

    expect((await member.pullPage()).role).toBe('viewer');
  });

  it('refuses a pull by a removed member', async () => {
    const { owner, member } = await createTeam();

    await owner.sendRequest('delete', await member.getMembershipUrl());

    expectError(await requestPage(member), 403, 'forbidden');
  });

  it('syncs a member who left as a tombstone', async () => {
    const { owner, member } = await createTeam();
    const { nextSince } = await owner.pullPage();

    await member.sendRequest('delete', await member.getMembershipUrl());

    expect((await owner.pullPage({ since: nextSince })).members).toMatchObject([{ deleted: true }]);
  });

  it('syncs a changed display name', async () => {
    const { owner, member } = context;

    await member.sendRequest('patch', '/me', { displayName: ' Zoë Hale ' });

    expect(await owner.pullRecords('members')).toContainEqual(
      expect.objectContaining({ userId: member.userId, displayName: 'Zoë Hale' }),
    );
  });

  it.each([
    ['demoted', 'patch', { role: 'member' }],
    ['removed', 'delete', undefined],
  ])('keeps the last owner from being %s', async (_, method, body) => {
    const { owner } = context;

    const response = await owner.sendRequest(method, await owner.getMembershipUrl(), body);

    expectError(response, 409, 'lastOwner');
  });

  it("keeps the account of a team's last owner", async () => {
    expectError(await context.owner.sendRequest('delete', '/me'), 409, 'lastOwner');
  });

  it('ends the session of a deleted account', async () => {
    const user = await ContractUser.signIn(context.target);

    await user.sendRequest('delete', '/me');

    expectError(await user.sendRequest('get', '/me'), 401, 'unauthorised');
  });
}
