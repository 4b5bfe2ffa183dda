import { act, screen, waitFor } from '@testing-library/react-native';

import { PhotoImage } from '@/components/common/PhotoImage';
import type { RecordActions } from '@/store/actions/recordActions';

import { press } from '../../test/native/interactions';
import { createFixture, renderApp } from '../../test/native/renderApp';

/** The test viewport holds 20 rows, and the list draws a few more on each side. */
const MAX_DRAWN_ROW_COUNT = 40;

/** The photos of "Flat 2" share a blob. The project's cover is in "Flat 1" and has another. */
async function openOrganisation(photoCount: number, pinsPerPhoto: number) {
  const fixture = createFixture();
  const { seed, server, owner } = fixture;
  const project = seed.createProject();
  seed.createPhoto(seed.createGallery(project.id, { name: 'Flat 1' }).id);
  const gallery = seed.createGallery(project.id, { name: 'Flat 2' });
  const blobKey = server.storeBlob(owner.orgId);
  const pins = Array.from({ length: photoCount }).flatMap(() => {
    const photo = seed.createPhoto(gallery.id, { blobKey });
    return Array.from({ length: pinsPerPhoto }, () => seed.createPin(photo.id));
  });
  const app = await renderApp(fixture);

  const listImageProps = () =>
    screen
      .UNSAFE_queryAllByType(PhotoImage)
      .map(({ props }) => props)
      .filter(({ media }) => media.blobKey === blobKey);

  return {
    pins,
    listImageProps,
    openGrid: () => app.navigate('Gallery', { galleryId: gallery.id }),
    listDownloadedFiles: () =>
      [...app.device.disk.files.keys()].filter((path) => path.includes(blobKey)),
    /** Returns the photo ids of the rows that `edit` re-rendered, which gives them new props. */
    async listRerenderedPhotoIds(edit: (actions: RecordActions) => Promise<void>) {
      const previousProps = new Set(listImageProps());
      const actions = app.services.getWorkspace()?.getOrganisation(owner.orgId).actions;
      await act(async () => actions && edit(actions));
      return listImageProps()
        .filter((props) => !previousProps.has(props))
        .map(({ media }) => media.id);
    },
  };
}

describe('a long list', () => {
  it('draws only the visible tiles of 1,000 photos, from thumbnails', async () => {
    const { openGrid, listImageProps, listDownloadedFiles } = await openOrganisation(1000, 0);

    await openGrid();

    await screen.findByRole('button', { name: /^Photo 1,/ });
    expect(listImageProps().length).toBeLessThan(2 * MAX_DRAWN_ROW_COUNT);
    expect(new Set(listImageProps().map(({ size }) => size))).toEqual(new Set(['thumbnail']));
    await waitFor(() =>
      expect(listDownloadedFiles()).toEqual([expect.stringMatching(/thumbnail/)]),
    );
  });

  it('draws only the visible rows of 6,000 snags, from thumbnails', async () => {
    const { listImageProps, listDownloadedFiles } = await openOrganisation(600, 10);

    await press('Snags', 'tab');

    await screen.findByText('S-6000');
    expect(listImageProps().length).toBeLessThan(MAX_DRAWN_ROW_COUNT);
    expect(new Set(listImageProps().map(({ size }) => size))).toEqual(new Set(['thumbnail']));
    await waitFor(() =>
      expect(listDownloadedFiles()).toEqual([expect.stringMatching(/thumbnail/)]),
    );
  });
});

describe('an edit of one pin', () => {
  const title = 'Cracked tile';

  async function openSmallOrganisation() {
    const app = await openOrganisation(4, 1);
    const { id = '', photoId } = app.pins[1] ?? {};
    return { ...app, pinIds: [id], photoId };
  }

  it('re-renders only its tile in the grid', async () => {
    const { pinIds, photoId, openGrid, listRerenderedPhotoIds } = await openSmallOrganisation();
    await openGrid();
    await screen.findByRole('button', { name: /^Photo 4,/ });

    const ids = await listRerenderedPhotoIds((actions) => actions.setPinStatus(pinIds, 'resolved'));

    expect(ids).toEqual([photoId]);
  });

  it('re-renders only its row in Snags', async () => {
    const { pinIds, photoId, listRerenderedPhotoIds } = await openSmallOrganisation();
    await press('Snags', 'tab');
    await screen.findByText('S-1');

    const ids = await listRerenderedPhotoIds((actions) => actions.updateTasks(pinIds, { title }));

    expect(ids).toEqual([photoId]);
  });

  it('reaches a hidden Snags tab only when the user returns to it', async () => {
    const { pinIds, listRerenderedPhotoIds } = await openSmallOrganisation();
    await press('Snags', 'tab');
    await screen.findByText('S-1');
    await press('Account', 'tab');

    const ids = await listRerenderedPhotoIds((actions) => actions.updateTasks(pinIds, { title }));
    await press('Snags', 'tab');

    expect(ids).toEqual([]);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});
