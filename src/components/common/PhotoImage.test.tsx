import { screen, waitFor } from '@testing-library/react-native';

import { createFixture, renderApp } from '../../../test/native/renderApp';

/** Thumbnails of an archived project are not prefetched, so PhotoImage has to download them. */
async function renderWithGallery({ isArchived }: { isArchived: boolean }) {
  const fixture = createFixture();
  const { project, gallery, photo } = fixture.seed.createPinWithAncestors();
  const uncoveredPhoto = fixture.seed.createPhoto(gallery.id);
  fixture.seed.update('gallery', gallery.id, { coverPhotoId: photo.id });
  fixture.seed.update('project', project.id, { archived: isArchived });
  const app = await renderApp(fixture);
  return {
    ...app,
    thumbnailName: `${uncoveredPhoto.blobKey}.thumbnail`,
    openGallery: () => app.navigate('Gallery', { galleryId: gallery.id }),
  };
}

function listShownFileNames(): string[] {
  return screen
    .queryAllByTestId('photo-image')
    .map(({ props }) => props.source[0].uri.split('/').at(-1));
}

describe('PhotoImage', () => {
  it('shows a prefetched thumbnail with no signal', async () => {
    const app = await renderWithGallery({ isArchived: false });
    await waitFor(() =>
      expect([...app.device.disk.files.keys()].join()).toContain(app.thumbnailName),
    );
    await app.setOnline(false);

    await app.openGallery();

    await waitFor(() => expect(listShownFileNames()).toContain(app.thumbnailName));
  });

  it('says that a photo is not available with no signal and no copy', async () => {
    const app = await renderWithGallery({ isArchived: true });
    await app.setOnline(false);

    await app.openGallery();

    expect(await screen.findAllByLabelText('Photo not available')).toHaveLength(2);
  });

  it('loads the photo once the signal returns', async () => {
    const app = await renderWithGallery({ isArchived: true });
    await app.setOnline(false);
    await app.openGallery();
    await screen.findAllByLabelText('Photo not available');

    await app.setOnline(true);

    await waitFor(() => expect(listShownFileNames()).toContain(app.thumbnailName));
  });
});
