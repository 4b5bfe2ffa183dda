import type { Role } from '@/types/api';

import { createInMemoryServer } from '../server/inMemoryServer';
import type { Collection } from '../server/types';
import { createSeeder } from './seedRecords';
import { TestPhone, type TestPhoneOptions } from './testPhone';

export type SyncedSite = Awaited<ReturnType<typeof createSyncedSite>>;

/**
 * An in-memory server with one project, gallery, photo and pin, which `seed` wrote as the owner,
 * and the synced phone of a member. The clock advances 1 ms per reading, or by `advanceTime`.
 */
export async function createSyncedSite(options: Partial<TestPhoneOptions> & { role?: Role } = {}) {
  let time = Date.parse('2027-03-01T09:00:00Z');
  const server = createInMemoryServer({ now: () => (time += 1) });
  const owner = server.createAccount();
  const seed = createSeeder(server, owner);

  async function addPhone({ role = 'member', ...phoneOptions }: typeof options = {}) {
    const account = server.createAccount({ orgId: owner.orgId, role });
    const phone = new TestPhone({ server, account, ...phoneOptions });
    await phone.sync();
    return { phone, account };
  }

  const records = seed.createPinWithAncestors();
  return {
    server,
    owner,
    seed,
    ...records,
    ...(await addPhone(options)),
    addPhone,
    advanceTime: (durationMs: number) => void (time += durationMs),
    listOnServer: <C extends Collection>(collection: C) =>
      server.listRecords(owner.orgId, collection),
  };
}
