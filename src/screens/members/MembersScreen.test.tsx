import { screen, waitFor } from '@testing-library/react-native';

import { createSeeder } from '../../../test/builders/seedRecords';
import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

/** Opens Members as the owner of a team in which Tom Reid has made a link. */
async function openTeam() {
  const fixture = createFixture();
  const { server, owner, seed } = fixture;
  const member = server.createAccount({ displayName: 'Tom Reid', orgId: owner.orgId });
  createSeeder(server, member).createShareLink({
    projectId: seed.createProject().id,
    label: 'Buyer',
  });
  const app = await renderApp(fixture);
  await app.navigate('Members');
  return { ...app, listMembers: () => server.listRecords(owner.orgId, 'members') };
}

async function invite(email: string) {
  await press('Invite someone');
  await fillIn('Their e-mail', email);
  await press(/^Viewer/, 'radio');
  await press('Send invitation');
}

describe('Members', () => {
  it('lists a sent invitation as Invited', async () => {
    const { listMembers } = await openTeam();

    await invite('ben@example.com');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
    expect(listMembers().at(-1)).toMatchObject({ email: 'ben@example.com', role: 'viewer' });
  });

  it('says when the address already belongs to a member', async () => {
    await openTeam();

    await invite('MAYA@example.com');

    expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  });

  it('names an organisation that is still "My organisation" in the invitation', async () => {
    const { server } = await openTeam();

    await press('Invite someone');
    await fillIn('Their e-mail', 'ben@example.com');
    await fillIn('Your company name (optional)', 'Harlow Build');
    await press('Send invitation');

    await screen.findByText('Invited');
    expect(server.inbox.listMail('ben@example.com')[0]?.subject).toContain('Harlow Build');
  });

  it('mails an invitation again', async () => {
    const { server } = await openTeam();
    await invite('ben@example.com');

    await press(/ben@example.com/);
    await press('Send again');

    expect(await screen.findByText('Invitation sent again.')).toBeOnTheScreen();
    expect(server.inbox.listMail('ben@example.com')).toHaveLength(2);
  });

  it('cancels an invitation', async () => {
    const { listMembers } = await openTeam();
    await invite('ben@example.com');

    await press(/ben@example.com/);
    await press('Cancel invitation');

    await waitFor(() => expect(screen.queryByText('Invited')).toBeNull());
    expect(listMembers()).toHaveLength(2);
  });

  it("changes a member's role", async () => {
    await openTeam();

    await press(/Tom Reid/);
    await press(/^Viewer/, 'radio');

    expect(await screen.findByRole('button', { name: /Tom Reid.*Viewer/ })).toBeOnTheScreen();
  });

  it('explains that the last owner cannot step down', async () => {
    await openTeam();

    await press(/Maya Patel \(you\)/);
    await press(/^Member/, 'radio');
    await press('Change my role');

    expect(await screen.findByText(/Make someone else an owner first/)).toBeOnTheScreen();
  });

  it("revokes a removed member's links on request", async () => {
    const { server, owner, sync } = await openTeam();

    await press(/Tom Reid/);
    await press('Remove from organisation');
    await press('Also revoke their 1 link', 'switch');
    await press('Remove');
    await sync();

    expect(await screen.findByText('Team · 1')).toBeOnTheScreen();
    expect(server.listRecords(owner.orgId, 'shareLinks')).toMatchObject([{ revoked: true }]);
  });

  it('shows the synced team with no signal', async () => {
    const app = await renderApp();
    await app.setOnline(false);

    await app.navigate('Members');

    expect(await screen.findByText(/Changes need a connection/)).toBeOnTheScreen();
    expect(screen.getByText('Maya Patel (you)')).toBeOnTheScreen();
  });

  it('gives a member no controls', async () => {
    const app = await renderApp(createFixture({ role: 'member' }));

    await app.navigate('Members');

    await screen.findByText('Maya Patel');
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });
});
