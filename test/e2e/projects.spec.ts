import { getControl, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { seedSnags } from './support/seedSnags';

test('acceptance check 11: an archived project shows only under Archived, with read-only galleries', async ({
  createUser,
  openPhone,
}) => {
  const owner = await createUser();
  await seedSnags(owner, [{ title: 'Cracked tile' }]);
  const { page } = await openPhone(owner);
  const projectCard = getControl(page, /^Riverside Court/);
  const captureButtons = getControl(page, /^(Camera|Import)$/);
  await pressButtons(page, /^Riverside Court/, /^Flat 1 /);
  await expect(captureButtons).toHaveCount(2);

  await pressButtons(page, 'Back', 'Project menu', 'Archive', 'Archive project', 'Back');

  await expect(page.getByText('No active projects')).toBeVisible();
  await expect(projectCard).toBeHidden();
  await getControl(page, 'Archived', 'tab').click();
  await projectCard.click();
  await expect(getControl(page, /^Flat 1 /)).toBeVisible();
  await expect(getControl(page, /^(Add gallery|Sign off)$/)).toHaveCount(0);
  await pressButtons(page, /^Flat 1 /);
  await expect(getControl(page, 'Flat 1', 'heading')).toBeVisible();
  await expect(captureButtons).toHaveCount(0);
  await expect.poll(() => owner.list('projects')).toMatchObject([{ archived: true }]);
});
