import initSqlJs from 'sql.js';

import {createRepositoryOpener} from '../../data/database/createRepositoryOpener';
import {createSqlJsDatabase} from '../../dev/standIns/createSqlJsDatabase';

export async function openSqlJsDatabase(options) {
  return createSqlJsDatabase(await initSqlJs(), options);
}

/** Opens the real repository on an in-memory SQLite database that holds `data`. */
export async function openSqliteRepository({data, ...options} = {}) {
  const database = await openSqlJsDatabase(options);
  const repository = await createRepositoryOpener(async () => database)();
  if (data) {
    await repository.runTransaction(transaction =>
      transaction.replaceAllData(data),
    );
  }
  return {repository, database};
}
