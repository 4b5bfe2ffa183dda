import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { UpdateFields } from '../../../test/builders/ops';
import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

const listReferences = () =>
  screen
    .queryAllByText(/^S-\d+$/)
    .map(({ props }) => props.children)
    .sort();

/** S-1 and S-2 are open, and S-3 is resolved. */
async function openSnags(fixture = createFixture()) {
  const { seed } = fixture;
  const project = seed.createProject();
  const photo = seed.createPhoto(seed.createGallery(project.id).id);
  const createSnag = (task: UpdateFields<'pinTask'>) =>
    seed.update('pinTask', seed.createPin(photo.id).id, task).id;
  const tileId = createSnag({ title: 'Cracked tile', trade: 'Tiler', dueDate: '2020-01-01' });
  createSnag({ title: 'Door sticks', trade: 'Joiner' });
  seed.update('pin', createSnag({ title: 'Loose socket' }), { status: 'resolved' });
  const app = await renderApp(fixture);
  await press('Snags', 'tab');
  return { ...app, project, photo, tileId };
}

describe('Snags', () => {
  it('starts with the open snags', async () => {
    await openSnags();

    expect(listReferences()).toEqual(['S-1', 'S-2']);
  });

  it('filters by a status chip that shows its count', async () => {
    await openSnags();

    await press('Overdue 1');

    expect(listReferences()).toEqual(['S-1']);
  });

  it('offers a search match that has another status', async () => {
    await openSnags();

    await fillIn('Search snags', 'socket');
    await press('Show 1 other snag');

    expect(listReferences()).toEqual(['S-3']);
  });

  it('mounts only the rows near the viewport', async () => {
    const { seed, photo, sync } = await openSnags();

    for (let count = 0; count < 298; count++) seed.createPin(photo.id);
    await sync();

    expect(screen.getByText('Open 300')).toBeOnTheScreen();
    expect(listReferences().length).toBeLessThan(50);
  });

  it('opens the photo on the pressed snag', async () => {
    const { navigation, photo, tileId } = await openSnags();

    await press(/^S-1 · Cracked tile/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PhotoViewer',
      params: { photoId: photo.id, pinId: tileId },
    });
  });

  it("shows an archived project's snags only when it is chosen, read-only", async () => {
    const { seed, project, sync } = await openSnags();
    seed.update('project', project.id, { archived: true });
    await sync();
    expect(listReferences()).toEqual([]);

    await press(/switch project/);
    await press(/^Riverside Court/, 'radio');

    expect(await screen.findByRole('button', { name: 'Open 2' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Select snags' })).toBeNull();
  });

  it('leaves a selected snag that the search hides out of a bulk action', async () => {
    const { server, owner, sync } = await openSnags();
    await press('Select snags');
    await press('Select all');

    await fillIn('Search snags', 'door');
    await press('Resolve');
    await press('Resolve 1 snag');
    await sync();

    const statuses = server.listRecords(owner.orgId, 'pins').map(({ status }) => status);
    expect(statuses).toEqual(['open', 'resolved', 'resolved']);
  });
});

describe('a bulk due date', () => {
  it('opens the calendar on a valid date when a selected snag has one', async () => {
    const fixture = createFixture();
    fixture.device.pickers.DatePicker = function Calendar({ value }) {
      return <Text>Calendar on {value}</Text>;
    };
    await openSnags(fixture);
    await press('Select snags');
    await press('Select all');

    await press('Due date');
    await press('Choose a date');

    expect(screen.getByText(/^Calendar on \d{4}-\d\d-\d\d$/)).toBeOnTheScreen();
  });
});

describe('a report', () => {
  it('requests the filtered snags without internal notes, and shares the file', async () => {
    const { device, tileId } = await openSnags();
    await press('Filter by trade or gallery');
    await press('Tiler');
    await press('Show 1 snag');

    await press('Report on these snags');
    await press('Spreadsheet', 'tab');
    await press('Create report');

    await waitFor(() => expect(device.output.sharedFiles).toHaveLength(1));
    const request: unknown = JSON.parse(
      Buffer.from(device.output.sharedFiles[0]?.bytes ?? []).toString(),
    );
    expect(request).toMatchObject({
      format: 'xlsx',
      pinIds: [tileId],
      filterDescription: 'Open · Tiler',
      includeInternalNotes: false,
    });
  });

  it('saves the company name that an owner enters', async () => {
    const { server, owner } = await openSnags();

    await press('Report on these snags');
    await fillIn('Your company name (optional)', 'Harlow Build');
    await press('Create report');

    await screen.findByText('Ready to send or save');
    expect(server.getMe(owner).memberships).toMatchObject([{ orgName: 'Harlow Build' }]);
  });

  it('is created on Retry after its job failed', async () => {
    const { server } = await openSnags();
    server.setReportOutcome('failed');
    await press('Report on these snags');
    await press('Create report');
    await screen.findByText("The report couldn't be created.");

    server.setReportOutcome('done');
    await press('Retry');

    expect(await screen.findByText('Ready to send or save')).toBeOnTheScreen();
  });

  it('keeps its options open and says why when the server refuses it', async () => {
    const { server } = await openSnags();
    await press('Report on these snags');
    server.switches.isForbidden = true;

    await press('Create report');

    expect(await screen.findByText("Your role doesn't allow that.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create report' })).toBeEnabled();
  });

  it('says that it needs signal', async () => {
    const { setOnline } = await openSnags();
    await setOnline(false);

    await press('Report on these snags');

    expect(await screen.findByText(/need signal to create the report/)).toBeOnTheScreen();
  });

  it('warns that unsynced changes will be missing', async () => {
    const { server } = await openSnags();
    server.switches.getInjectedOpStatus = () => 'error';
    await press('Select snags');
    await press(/^S-1 /, 'checkbox');
    await press('Resolve');
    await press('Resolve 1 snag');

    await press('Report on these snags');

    expect(await screen.findByText(/^1 change hasn't synced yet/)).toBeOnTheScreen();
  });
});
