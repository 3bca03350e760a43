import {StorageError} from './StorageError';

/** Applies the `migrations` that `database` lacks, all in one transaction. */
export async function migrateDatabase(database, migrations) {
  const [{user_version: version}] = await database.runTransaction(execute =>
    execute('PRAGMA user_version'),
  );
  if (version > migrations.length) {
    throw new StorageError(
      'newerSchema',
      `Schema version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) {
    return;
  }
  try {
    await database.runTransaction(async execute => {
      for (const statement of migrations.slice(version).flat()) {
        await execute(statement);
      }
      await execute(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (error) {
    throw new StorageError(
      'migrationFailed',
      `Migration from schema version ${version} failed: ${error.message}`,
    );
  }
}
