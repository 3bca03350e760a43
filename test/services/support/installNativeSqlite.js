import initSqlJs from 'sql.js';
import {NativeModules} from 'react-native';

/** Implements the host object of op-sqlite's cpp/ directory on sql.js. */
function createNativeConnection(database) {
  function executeSync(sql, parameters) {
    const rows = [];
    database.each(sql, parameters ?? [], row => rows.push(row));
    return {rows, rowsAffected: database.getRowsModified()};
  }

  return {
    executeSync,
    execute: jest.fn(async (sql, parameters) => executeSync(sql, parameters)),
    flushPendingReactiveQueries: async () => {},
    close: jest.fn(() => database.close()),
    delete: jest.fn(),
  };
}

/**
 * Replaces only op-sqlite's native layer, so its own transaction queue and rollback run on real SQLite.
 * Call it before requiring the library.
 */
export async function installNativeSqlite() {
  const SQL = await initSqlJs();
  const connection = createNativeConnection(new SQL.Database());
  const open = jest.fn(() => connection);

  NativeModules.OPSQLite = {};
  global.__OPSQLiteProxy = Object.assign(global.__OPSQLiteProxy ?? {}, {open});

  return {connection, open};
}
