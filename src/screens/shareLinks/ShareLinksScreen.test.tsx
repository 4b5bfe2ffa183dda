import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import type { Role } from '@/types/api';

import type { CreateFields } from '../../../test/builders/ops';
import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

/** Opens the links of a gallery whose owner has made the link "Buyer". */
async function openLinks({
  role,
  fields,
}: { role?: Role; fields?: CreateFields<'shareLink'> } = {}) {
  const fixture = createFixture({ role });
  const records = fixture.seed.createPinWithAncestors();
  const scope = { projectId: records.project.id, galleryId: records.gallery.id };
  const link = fixture.seed.createShareLink({
    galleryId: scope.galleryId,
    label: 'Buyer',
    ...fields,
  });
  const app = await renderApp(fixture);
  await app.navigate('ShareLinks', scope);

  async function readLatestLink() {
    await app.sync();
    return app.server.listRecords(app.owner.orgId, 'shareLinks').at(-1);
  }
  return { ...app, ...records, link, readLatestLink };
}

async function startLink(label: string) {
  await press('New link');
  await fillIn('Label', label);
}

describe('a new link', () => {
  it('allows only viewing and commenting by default', async () => {
    const { readLatestLink } = await openLinks();

    await startLink('Jo Okafor');
    await press('Create link');

    expect(await readLatestLink()).toMatchObject({
      label: 'Jo Okafor',
      allowDownload: false,
      allowFixReports: false,
      allowSignOff: false,
    });
  });

  it("covers one trade's snags and takes fix reports", async () => {
    const { readLatestLink } = await openLinks();

    await startLink('Sparks Ltd');
    await press('For a trade', 'tab');
    await press('Trade: Choose a trade');
    await press('Electrician');
    await press('Create link');

    expect(await readLatestLink()).toMatchObject({ trade: 'Electrician', allowFixReports: true });
  });

  it('needs a trade when it is for a trade', async () => {
    await openLinks();

    await startLink('Sparks Ltd');
    await press('For a trade', 'tab');
    await press('Create link');

    expect(await screen.findByText('Choose whose snags the link shows.')).toBeOnTheScreen();
  });

  it('expires at the end of the chosen day', async () => {
    const { readLatestLink } = await openLinks();

    await startLink('Jo Okafor');
    await press('Expires: Never');
    await press(/In a week/);
    await press('Create link');

    expect((await readLatestLink())?.expiresAt).toBe(
      endOfDay(addDays(new Date(), 7)).toISOString(),
    );
  });

  it('names an organisation that is still "My organisation"', async () => {
    const { server, owner } = await openLinks();

    await startLink('Jo Okafor');
    await fillIn('Your company name (optional)', 'Harlow Build');
    await press('Create link');

    await waitFor(() => expect(server.getMe(owner).memberships[0]?.orgName).toBe('Harlow Build'));
  });

  it('reads "Ready once synced" with no signal', async () => {
    const { setOnline } = await openLinks();
    await setOnline(false);

    await startLink('Jo Okafor');
    await press('Create link');

    expect(await screen.findByText('Ready once synced')).toBeOnTheScreen();
  });
});

describe('an existing link', () => {
  it('is sent through the share sheet', async () => {
    const { device, link } = await openLinks();

    await press('Send Buyer');

    expect(device.output.sharedTexts).toEqual([link.url]);
  });

  it('can be given sign-off', async () => {
    const { readLatestLink } = await openLinks();

    await press('Edit Buyer');
    await press('Can sign off', 'switch');
    await press('Save');

    expect(await readLatestLink()).toMatchObject({ label: 'Buyer', allowSignOff: true });
  });

  it('reads "Still live until synced" when revoked with no signal', async () => {
    const { setOnline } = await openLinks();
    await setOnline(false);

    await press('Revoke Buyer');
    await press('Revoke link');

    expect(await screen.findByText('Still live until synced')).toBeOnTheScreen();
  });

  it('cannot be sent once expired', async () => {
    await openLinks({ fields: { expiresAt: '2020-01-01T00:00:00Z' } });

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByText('Send')).toBeNull();
  });

  it('lists its gallery and pin comments in one thread', async () => {
    const { server, link, pin, sync } = await openLinks();
    server.postLinkComment(link.token, { name: 'Jo', text: 'Thanks for this.' });
    server.postLinkComment(link.token, { name: 'Jo', text: 'Still sticks.', pinId: pin.id });
    await sync();

    await press('2 comments on Buyer');

    expect(await screen.findByText('Thanks for this.')).toBeOnTheScreen();
    expect(screen.getByText('Still sticks.')).toBeOnTheScreen();
  });
});

describe('restrictions', () => {
  it("lets a member send a colleague's link but not change it", async () => {
    await openLinks({ role: 'member' });

    expect(await screen.findByText('Send')).toBeOnTheScreen();
    expect(screen.queryByText('Revoke')).toBeNull();
    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it('shows a viewer the link without its actions', async () => {
    await openLinks({ role: 'viewer' });

    expect(await screen.findByText('Buyer')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Send|Copy|Revoke|New link)$/)).toBeNull();
  });

  it('still revokes in an archived project', async () => {
    const { seed, project, sync, readLatestLink } = await openLinks();
    seed.update('project', project.id, { archived: true });
    await sync();

    await press('Revoke Buyer');
    await press('Revoke link');

    expect(await readLatestLink()).toMatchObject({ revoked: true });
  });

  it('says when the gallery is deleted while the screen is open', async () => {
    const { seed, gallery, sync } = await openLinks();

    seed.delete('gallery', gallery.id);
    await sync();

    expect(await screen.findByText('This gallery was deleted')).toBeOnTheScreen();
  });
});
