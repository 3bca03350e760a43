import {createSerialQueue} from '../../data/createSerialQueue';

/**
 * The SQLite driver on sql.js, with the interface of services/openSqliteDatabase.js.
 * `onChange(bytes)` is awaited with the file's content after each commit that wrote something.
 * `onStatement(sql)` is called before each statement, and can throw to inject a fault.
 */
export function createSqlJsDatabase(SQL, {bytes, onChange, onStatement} = {}) {
  const database = new SQL.Database(bytes);
  const enqueue = createSerialQueue();
  const enableForeignKeys = () => database.run('PRAGMA foreign_keys = ON');
  enableForeignKeys();

  async function execute(sql, parameters = []) {
    onStatement?.(sql);
    const statement = database.prepare(sql);
    try {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function countChanges() {
    return database.exec('SELECT total_changes()')[0].values[0][0];
  }

  function exportBytes() {
    // sql.js reopens the connection to export it, which resets the pragma.
    const exportedBytes = database.export();
    enableForeignKeys();
    return exportedBytes;
  }

  async function commitWork(work) {
    await execute('BEGIN');
    try {
      const result = await work(execute);
      await execute('COMMIT');
      return result;
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }

  return {
    runTransaction: work =>
      enqueue(async () => {
        const changeCount = countChanges();
        const result = await commitWork(work);
        if (onChange && countChanges() !== changeCount) {
          await onChange(exportBytes());
        }
        return result;
      }),
    close: () => database.close(),
    countChanges,
    exportBytes,
  };
}
