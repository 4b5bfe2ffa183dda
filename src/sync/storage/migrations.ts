import type { KeyValueStorage } from '@/device/types';
import { UserFacingError } from '@/utils/describeError';

import { getWorkspaceKeys } from './storageKeys';

/** Must be safe to repeat, because the app can be killed before the version is written. */
export type Migration = (storage: KeyValueStorage, userId: string) => Promise<void>;

const FIRST_FORMAT_VERSION = 1;

/** The migration at index n upgrades format n + 1 to n + 2. */
const MIGRATIONS: readonly Migration[] = [];

/** Brings the user's stored data to the current format. Runs before any other read. */
export async function migrateStorage(
  storage: KeyValueStorage,
  userId: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const versionKey = getWorkspaceKeys(userId).formatVersion;
  const currentVersion = FIRST_FORMAT_VERSION + migrations.length;
  const storedVersion = await storage.getItem(versionKey);
  if (storedVersion === null) return storage.setItem(versionKey, String(currentVersion));

  let version = Number(storedVersion);
  if (version > currentVersion) {
    throw new UserFacingError('Your work was saved by a newer Snaglens. Please update the app.');
  }
  for (const migrate of migrations.slice(version - FIRST_FORMAT_VERSION)) {
    await migrate(storage, userId);
    version += 1;
    await storage.setItem(versionKey, String(version));
  }
}
