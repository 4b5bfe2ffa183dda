import { screen } from '@testing-library/react-native';

import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

async function openProject(fixture = createFixture()) {
  const records = fixture.seed.createPinWithAncestors();
  const app = await renderApp(fixture);
  await press(/^Riverside Court/);
  return { ...app, ...records };
}

describe('Projects', () => {
  it('creates a project with its site reference and opens it', async () => {
    const { server, owner, sync } = await renderApp();

    await press('New project');
    await fillIn('Project name', ' Mill Lane ');
    await fillIn('Site reference (optional)', 'ML-17');
    await press('Create project');
    await sync();

    expect(await screen.findByText('No galleries yet')).toBeOnTheScreen();
    expect(server.listRecords(owner.orgId, 'projects')).toMatchObject([
      { name: 'Mill Lane', siteRef: 'ML-17' },
    ]);
  });

  it("shows a project's counts and progress", async () => {
    const fixture = createFixture();
    const { photo, pin } = fixture.seed.createPinWithAncestors();
    fixture.seed.createPin(photo.id);
    fixture.seed.update('pin', pin.id, { status: 'resolved' });

    await renderApp(fixture);

    expect(queryButton('Riverside Court · 1 gallery · 1 open')).toHaveTextContent(/50%/);
  });

  it('finds a project by its site reference', async () => {
    const fixture = createFixture();
    fixture.seed.createProject({ name: 'Mill Lane', siteRef: 'ML-17' });
    fixture.seed.createProject({ name: 'Orchard Court' });
    await renderApp(fixture);

    await press('Search');
    await fillIn('Search projects', 'ml-17');

    expect(queryButton(/^Mill Lane/)).toBeOnTheScreen();
    expect(queryButton(/^Orchard Court/)).toBeNull();
  });

  it('does not claim that there are no projects before the first download', async () => {
    const fixture = createFixture();
    fixture.server.switches.isOffline = true;

    await renderApp(fixture);

    expect(await screen.findByText('Nothing on this phone yet')).toBeOnTheScreen();
  });

  it('offers a viewer no way to create a project', async () => {
    await renderApp(createFixture({ role: 'viewer' }));

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(queryButton(/(Add|New) project/)).toBeNull();
  });
});

describe('Galleries', () => {
  it('creates a numbered set in natural order, without the gallery that exists', async () => {
    await openProject();

    await press('Add gallery');
    await fillIn('Gallery name', 'Flat');
    await press('Numbered set', 'switch');
    await fillIn('Last number', '10');
    await press('Create');

    expect(await screen.findByText('9 galleries created.')).toBeOnTheScreen();
    const names = (await screen.findAllByText(/^Flat \d+$/)).map(({ props }) => props.children);
    expect(names).toEqual(Array.from({ length: 10 }, (_, index) => `Flat ${index + 1}`));
  });

  it('creates and opens one gallery after Numbered set is switched off again', async () => {
    const { navigation } = await openProject();
    await press('Add gallery');
    await press('Numbered set', 'switch');
    await press('Numbered set', 'switch');

    await fillIn('Gallery name', 'Stairs');
    await press('Create');

    expect(await screen.findByRole('heading', { name: 'Stairs' })).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('Gallery');
  });

  it('renames the project', async () => {
    await openProject();

    await press('Project menu');
    await press('Rename');
    await fillIn('Project name', 'Riverside Quay');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'Riverside Quay' })).toBeOnTheScreen();
  });

  it('makes an archived project editable again', async () => {
    const { seed, project, sync } = await openProject();
    seed.update('project', project.id, { archived: true });
    await sync();

    await press('Project menu');
    await press('Unarchive');

    expect(await screen.findByRole('button', { name: 'Add gallery' })).toBeOnTheScreen();
  });

  it('keeps the project when another name is typed to delete it', async () => {
    const { server, owner, sync } = await openProject();

    await press('Project menu');
    await press('Delete');
    await fillIn(/to confirm/, 'Riverside');
    await press('Delete project');
    await sync();

    expect(screen.getByText("That isn't the project's name.")).toBeOnTheScreen();
    expect(server.listRecords(owner.orgId, 'projects')).toHaveLength(1);
  });

  it('deletes the project when its name is typed, and returns to Projects', async () => {
    await openProject();

    await press('Project menu');
    await press('Delete');
    await fillIn(/to confirm/, 'riverside court');
    await press('Delete project');

    expect(await screen.findByText('No projects yet — create one')).toBeOnTheScreen();
  });

  it('says so when someone else deletes the open project', async () => {
    const { seed, project, sync } = await openProject();

    seed.delete('project', project.id);
    await sync();

    expect(screen.getByText('This project was deleted')).toBeOnTheScreen();
  });

  it('counts the photos that are kept on this phone', async () => {
    await openProject();

    await press('Project menu');
    await press(/^Keep on this phone/);
    await press('Project menu');

    expect(await screen.findByText('1 of 1 photo downloaded')).toBeOnTheScreen();
  });

  it("hides the owner's actions from a member", async () => {
    await openProject(createFixture({ role: 'member' }));

    await press('Project menu');

    expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
    expect(queryButton(/^(Export|Archive|Delete)$/)).toBeNull();
  });

  it('gives a viewer reports but no editing control', async () => {
    await openProject(createFixture({ role: 'viewer' }));

    expect(queryButton('Report')).toBeOnTheScreen();
    expect(queryButton(/^(Add gallery|Sign off)$/)).toBeNull();
  });
});
