import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';
import initSqlJs from 'sql.js';
import wasmAssetId from 'sql.js/dist/sql-wasm-browser.wasm';

import {createRepositoryOpener} from '../../data/database/createRepositoryOpener';
import {createSqlJsDatabase} from './createSqlJsDatabase';
import {readDatabaseFile, writeDatabaseFile} from './databaseFile';

// The statements that each value of the `fault` parameter makes fail.
const FAILING_STATEMENTS = {
  openFailed: /^PRAGMA user_version$/,
  migrationFailed: /^CREATE TABLE reminders/,
  diskFull: /^(INSERT|DELETE)/,
};

function loadSqlJs() {
  const {httpServerLocation, name, type} = getAssetByID(wasmAssetId);
  return initSqlJs({locateFile: () => `${httpServerLocation}/${name}.${type}`});
}

/** Builds a database file that holds `data`, outside the app's own connection. */
async function createScenarioFile(SQL, data, fault) {
  const database = createSqlJsDatabase(SQL);
  const repository = await createRepositoryOpener(async () => database)();
  await repository.runTransaction(transaction =>
    transaction.replaceAllData(data),
  );
  if (fault === 'newerSchema') {
    await database.runTransaction(execute =>
      execute('PRAGMA user_version = 999'),
    );
  }
  return database.exportBytes();
}

/** Without `scenarioData` the file is kept across reloads. With it, nothing is kept. */
export async function createPreviewRepositoryOpener({scenarioData, fault}) {
  const SQL = await loadSqlJs();
  const scenarioBytes =
    scenarioData && fault !== 'migrationFailed'
      ? await createScenarioFile(SQL, scenarioData, fault)
      : undefined;

  function injectFault(sql) {
    if (FAILING_STATEMENTS[fault]?.test(sql)) {
      throw new Error(`Injected fault ${fault}`);
    }
  }

  return createRepositoryOpener(async () =>
    createSqlJsDatabase(SQL, {
      bytes: scenarioData ? scenarioBytes : await readDatabaseFile(),
      onChange: scenarioData ? undefined : writeDatabaseFile,
      onStatement: injectFault,
    }),
  );
}
