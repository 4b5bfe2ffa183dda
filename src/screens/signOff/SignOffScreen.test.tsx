import { act, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

async function openSignOff(fixture = createFixture()) {
  const records = fixture.seed.createPinWithAncestors();
  const app = await renderApp(fixture);
  await app.navigate('SignOff', { projectId: records.project.id, galleryId: records.gallery.id });
  const listSignOffs = () => app.server.listRecords(app.owner.orgId, 'signOffs');
  return { ...app, ...records, listSignOffs };
}

async function signAs(name: string) {
  await fillIn('Your name', name);
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('signature'), [
      { x: 40, y: 100 },
      { x: 120, y: 40 },
      { x: 200, y: 140 },
      { x: 300, y: 60 },
    ]),
  );
}

describe('Sign-off', () => {
  it('stores the signer, the declaration and the totals', async () => {
    const { sync, listSignOffs, gallery } = await openSignOff();

    await signAs('Jo Okafor');
    await press('Accept with 1 outstanding');
    await screen.findByText('Accepted with 1 outstanding');
    await sync();

    expect(listSignOffs()).toMatchObject([
      {
        galleryId: gallery.id,
        signerName: 'Jo Okafor',
        declaration:
          'I have inspected Flat 1 and accept the work, with the 1 outstanding item listed above.',
        resolvedCount: 0,
        outstandingCount: 1,
      },
    ]);
  });

  it('lists every outstanding snag on request', async () => {
    const { seed, photo, sync } = await openSignOff();
    for (let count = 0; count < 11; count++) seed.createPin(photo.id);
    await sync();

    await press('Show all 12 outstanding');

    expect(await screen.findByText('S-12')).toBeOnTheScreen();
  });

  it('is refused without a signature', async () => {
    const { sync, listSignOffs } = await openSignOff();

    await fillIn('Your name', 'Jo Okafor');
    await press(/^Accept/);
    await sync();

    expect(screen.getByRole('alert', { name: 'Sign in the box with a finger.' })).toBeOnTheScreen();
    expect(listSignOffs()).toEqual([]);
  });

  it('keeps the signed list when a snag arrives during signing, and marks the change', async () => {
    const { seed, photo, sync } = await openSignOff();
    await signAs('Jo Okafor');

    seed.createPin(photo.id);
    await sync();
    await press('Accept with 1 outstanding');

    expect(await screen.findByText('Changed since sign-off')).toBeOnTheScreen();
  });

  it('shows the current list again once the signature is cleared', async () => {
    const { seed, photo, sync } = await openSignOff();
    await signAs('Jo Okafor');
    seed.createPin(photo.id);
    await sync();

    await press('Clear signature');

    expect(screen.getByRole('button', { name: 'Accept with 2 outstanding' })).toBeOnTheScreen();
  });

  it('keeps the signature when the save fails', async () => {
    const { device } = await openSignOff();
    await signAs('Jo Okafor');
    device.disk.isFull = true;
    await press(/^Accept/);
    await screen.findByText(/storage is full/);

    device.disk.isFull = false;
    await press(/^Accept/);

    expect(await screen.findByText('Accepted with 1 outstanding')).toBeOnTheScreen();
  });

  it('asks before Back discards a signature', async () => {
    await openSignOff();
    await signAs('Jo Okafor');

    await press('Back');

    expect(await screen.findByText('Discard this sign-off?')).toBeOnTheScreen();
  });

  it('shows no form while the first download is incomplete', async () => {
    const { services, owner, setOnline } = await openSignOff();
    await setOnline(false);
    const store = services.getWorkspace()?.getOrganisation(owner.orgId).store;

    await act(async () => {
      await store?.records.storeCursor({ role: 'owner', isComplete: false });
      store?.finishPull();
    });

    expect(screen.getByText('Some snags are still downloading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  });

  it('shows a viewer no form', async () => {
    await openSignOff(createFixture({ role: 'viewer' }));

    expect(screen.getByText("Viewers can't take a sign-off")).toBeOnTheScreen();
  });
});

describe('a signed-off gallery', () => {
  it('is marked as changed by a snag made offline before the signature and synced later', async () => {
    const fixture = createFixture();
    const { seed } = fixture;
    const { project, gallery, photo } = seed.createPinWithAncestors();
    seed.createSignOff(project.id, { galleryId: gallery.id, outstandingCount: 1 });
    const { sync } = await renderApp(fixture);
    await press(/^Riverside Court/);
    await screen.findByText('Signed off');

    seed.createPin(photo.id, { updatedAt: '2020-01-01T09:00:00.000Z' });
    await sync();

    expect(screen.getByText('Changed since sign-off')).toBeOnTheScreen();
  });

  it("stays in the project's past sign-offs after it is deleted", async () => {
    const fixture = createFixture();
    const { project, gallery } = fixture.seed.createPinWithAncestors();
    fixture.seed.createSignOff(project.id, { galleryId: gallery.id });
    fixture.seed.delete('gallery', gallery.id);
    await renderApp(fixture);

    await press(/^Riverside Court/);
    await press('Project menu');
    await press('Past sign-offs');

    expect(await screen.findByText('Alex Morgan')).toBeOnTheScreen();
  });
});
