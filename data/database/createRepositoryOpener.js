import {createSqliteRepository} from './createSqliteRepository';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';

async function openMigratedRepository(openDatabase) {
  const database = await openDatabase();
  try {
    await migrateDatabase(database, MIGRATIONS);
  } catch (error) {
    database.close();
    throw error;
  }
  return createSqliteRepository(database);
}

/**
 * Returns an `openRepository()` that shares one connection and tries again after a failure.
 * `openDatabase` resolves to a SQLite driver: `{runTransaction(execute => ...), close()}`.
 */
export function createRepositoryOpener(openDatabase) {
  let repositoryPromise = null;
  return function openRepository() {
    repositoryPromise ??= openMigratedRepository(openDatabase).catch(error => {
      repositoryPromise = null;
      throw error;
    });
    return repositoryPromise;
  };
}
