import type { KeyValueStorage } from '../../services/storage';

export const SCHEMA_VERSION_KEY = 'schemaVersion';

export type Migration = (storage: KeyValueStorage) => void;

/** The migration at index `i` upgrades schema version `i + 1`. Each must be safe to repeat after a crash. */
const MIGRATIONS: readonly Migration[] = [];

/** Storage without a version key holds schema version 1. */
export function migrateStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): void {
  const storedVersion = Number(storage.getString(SCHEMA_VERSION_KEY) ?? 1);
  migrations.forEach((migrate, index) => {
    const targetVersion = index + 2;
    if (targetVersion > storedVersion) {
      migrate(storage);
      storage.set(SCHEMA_VERSION_KEY, String(targetVersion));
    }
  });
}
