import { getControl, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { seedSnags } from './support/seedSnags';

test('snags found by a search are assigned, dated and resolved in bulk, offline', async ({
  createUser,
  openPhone,
}) => {
  const owner = await createUser();
  await seedSnags(owner, [
    { title: 'Cracked tile', room: 'Łazienka' },
    { title: 'Door sticks', room: 'Hall' },
    { title: 'Grout missing', room: 'Łazienka' },
  ]);
  const phone = await openPhone(owner);
  const { page } = phone;
  const rows = getControl(page, /^S-\d+ /);
  await getControl(page, 'Snags', 'tab').click();
  await expect(rows).toHaveCount(3);
  await phone.setOffline(true);

  await page.getByRole('searchbox').fill('s2');
  await expect(rows).toHaveText([/Door sticks/]);
  await page.getByRole('searchbox').fill('lazienka');
  await pressButtons(page, 'Select snags', 'Select all', 'Trade', 'Tiler', 'Assign');
  await getControl(page, /Maya Patel \(you\)/, 'radio').click();
  await pressButtons(page, 'Due date', /^Tomorrow/);
  await expect(getControl(page, /Tiler · Due tomorrow$/, 'checkbox')).toHaveCount(2);
  await pressButtons(page, 'Resolve', 'Resolve 2 snags');
  await expect(getControl(page, 'Resolved 2')).toBeVisible();
  await phone.setOffline(false);

  await expect(getControl(page, 'Sync status: Synced')).toBeVisible();
  const resolvedIds = (await owner.list('pins'))
    .filter(({ status }) => status === 'resolved')
    .map(({ id }) => id);
  const tasks = (await owner.list('pinTasks')).filter(({ id }) => resolvedIds.includes(id));
  const expectedTask = { room: 'Łazienka', trade: 'Tiler', assigneeUserId: owner.user.id };
  expect(tasks).toMatchObject([expectedTask, expectedTask]);
});

for (const timezoneId of ['Europe/London', 'Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a due date is the day that was set', async ({ createUser, openPhone }) => {
      const owner = await createUser();
      await seedSnags(owner, [{ dueDate: '2099-06-01' }]);
      const { page } = await openPhone(owner);

      await getControl(page, 'Snags', 'tab').click();

      await expect(page.getByText('Due 1 Jun 2099')).toBeVisible();
      expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
        timezoneId,
      );
    });
  });
}
