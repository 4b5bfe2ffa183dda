import { screen } from '@testing-library/react-native';

import { press } from '../../../test/native/interactions';
import { createFixture, launchApp, renderApp } from '../../../test/native/renderApp';

function createSite(fixture = createFixture({ role: 'member' })) {
  const records = fixture.seed.createPinWithAncestors();
  const link = fixture.seed.createShareLink({
    galleryId: records.gallery.id,
    allowFixReports: true,
  });
  const postComment = (text: string) =>
    fixture.server.postLinkComment(link.token, { name: 'Jo Okafor', text, pinId: records.pin.id });
  return { ...fixture, ...records, link, postComment };
}

describe('Activity', () => {
  it('lists comments, fix reports, assignments and sign-offs as unread', async () => {
    const site = createSite();
    const { server, seed, link, pin, project, account } = site;
    site.postComment('Still drips');
    server.postLinkComment(link.token, { name: 'Jo Okafor', text: 'Thank you' });
    server.postFixReport(link.token, { name: 'Dan', pinId: pin.id });
    seed.update('pinTask', pin.id, { assigneeUserId: account.user.id });
    seed.createSignOff(project.id);
    await renderApp(site);

    await press('Activity, 5 unread', 'tab');

    for (const name of [
      /^Unread · Jo Okafor commented · S-1 .* Still drips/,
      /^Unread · Jo Okafor commented · Thank you/,
      /^Unread · Dan reported a fix/,
      /^Unread · Maya Patel assigned you a snag/,
      /^Unread · Alex Morgan signed off Riverside Court/,
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it("does not count the user's own assignment or sign-off as unread", async () => {
    const site = createSite(createFixture());
    site.seed.update('pinTask', site.pin.id, { assigneeUserId: site.owner.user.id });
    site.seed.createSignOff(site.project.id);
    site.postComment('Still drips');

    await renderApp(site);

    expect(await screen.findByRole('tab', { name: 'Activity, 1 unread' })).toBeOnTheScreen();
  });

  it('counts only what arrived since the last visit, after a restart', async () => {
    const site = createSite();
    site.postComment('Still drips');
    const { quit } = await renderApp(site);
    await press('Activity, 1 unread', 'tab');
    quit();

    site.postComment('Any news?');
    await (await launchApp(site)).sync();

    expect(await screen.findByRole('tab', { name: 'Activity, 1 unread' })).toBeOnTheScreen();
  });

  it('opens the pin that a comment is about', async () => {
    const site = createSite();
    site.postComment('Still drips');
    const { navigation } = await renderApp(site);

    await press(/^Activity/, 'tab');
    await press(/Still drips/);

    expect(navigation.getCurrentRoute()?.params).toEqual({
      photoId: site.photo.id,
      pinId: site.pin.id,
    });
  });
});
