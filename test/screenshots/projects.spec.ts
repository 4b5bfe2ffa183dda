import type { Route } from '@playwright/test';

import { buildDeleteOp } from '../builders/ops';
import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';

const LONG_NAME = 'The Old Granary and Maltings Conversion, Phase 2 (North Courtyard)';

test('projects and galleries', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.owner);
  await expect(getControl(page, 'Sync status: Synced')).toBeVisible();
  await captureScreen(page, 'projects');
  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill('harbour');
  await captureScreen(page, 'projects-no-matches');

  await pressButtons(page, 'Close search', /^Kingfisher Wharf/);
  await captureScreen(page, 'galleries');
  await pressButtons(page, 'Project menu');
  await captureScreen(page, 'project-menu');
  await pressButtons(page, 'Export');
  await captureScreen(page, 'project-export');
  await pressButtons(page, 'Close', 'Project menu', 'Delete');
  await captureScreen(page, 'project-delete');
  await pressButtons(page, 'Close', 'Add gallery');
  await fillField(page, 'Gallery name', 'Flat');
  await getControl(page, 'Numbered set', 'switch').click();
  await fillField(page, 'Last number', '40');
  await captureScreen(page, 'galleries-create-set');
});

test('a first project, offline', async ({ createUser, openPhone }) => {
  const phone = await openPhone(await createUser());
  const { page } = phone;
  await expect(page.getByText('No projects yet — create one')).toBeVisible();
  await phone.setOffline(true);
  await captureScreen(page, 'projects-empty-offline');
  await pressButtons(page, 'New project', 'Create project');
  await captureScreen(page, 'project-create-invalid');
  await fillField(page, 'Project name', LONG_NAME);
  await pressButtons(page, 'Create project');
  await captureScreen(page, 'galleries-empty');
  await pressButtons(page, 'New gallery');
  await fillField(page, 'Gallery name', 'Flat 1');
  await pressButtons(page, 'Create', 'Back', 'Report');
  await captureScreen(page, 'report-offline');
  await pressButtons(page, 'Close', 'Back');
  await captureScreen(page, 'projects-long-name');
});

test('an archived project, then a deleted one', async ({ createUser, openPhone }) => {
  const owner = await createUser();
  const project = await owner.create('project', { name: 'Orchard Court', siteRef: 'OC-05' });
  const gallery = await owner.create('gallery', { projectId: project.id, name: LONG_NAME });
  await owner.create('pin', { photoId: (await owner.createPhoto(gallery.id)).id });
  await owner.create('signOff', {
    projectId: project.id,
    blobKey: await owner.upload(new Blob(['{"snags":{}}'])),
  });
  await owner.update('project', project, { archived: true });
  const { page } = await openPhone(owner);

  await getControl(page, 'Archived', 'tab').click();
  await expect(getControl(page, /^Orchard Court/)).toBeVisible();
  await captureScreen(page, 'projects-archived');
  await pressButtons(page, /^Orchard Court/);
  await captureScreen(page, 'galleries-archived');
  await owner.applyOp(buildDeleteOp('project', project.id));
  await expect(page.getByText('This project was deleted')).toBeVisible();
  await captureScreen(page, 'galleries-deleted');
});

test('before the first download', async ({ createUser, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const heldPulls: Route[] = [];
  await page.route(/\/sync\?/, (route) => heldPulls.push(route));
  await phone.signIn(await createUser());
  await expect.poll(() => heldPulls.length).toBeGreaterThan(0);
  await captureScreen(page, 'projects-loading');

  await page.route(/\/sync\?/, (route) => route.abort());
  await Promise.all(heldPulls.map((route) => route.abort()));
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'projects-error');
});
