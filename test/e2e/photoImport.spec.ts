import { join } from 'node:path';

import { getControl, openFirstFlat } from './support/controls';
import { expect, test } from './support/fixtures';

const fixturesDirectory: string | undefined = process.env.PHOTO_FIXTURES_DIR;

test('an imported photo keeps its own time and location', async ({ createUser, openPhone }) => {
  test.skip(!fixturesDirectory, 'PHOTO_FIXTURES_DIR is not set.');
  const user = await createUser();
  const project = await user.create('project', { name: 'Kingfisher Wharf' });
  await user.create('gallery', { projectId: project.id, name: 'Flat 1' });
  const phone = await openPhone(user);
  await openFirstFlat(phone.page);

  const path = join(fixturesDirectory ?? '', 'phone-iphone-5-gps.jpg');
  await phone.pickFiles(getControl(phone.page, 'Import'), path);

  // The file says 16:11:25 with no offset, which is read as British Summer Time.
  await expect
    .poll(() => user.list('photos'))
    .toMatchObject([
      {
        takenAt: '2012-09-29T15:11:25Z',
        lat: expect.closeTo(47.6272, 3),
        lng: expect.closeTo(-122.3373, 3),
      },
    ]);
});
