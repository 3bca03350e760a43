import {open} from '@op-engineering/op-sqlite';

// The backup rules in android/app/src/main/res/xml name this file.
const DATABASE_NAME = 'itmam.db';

/**
 * Opens the app's database and resolves to `{runTransaction, close}`.
 *
 * `runTransaction(work)` calls `work(execute)` and resolves to its result after COMMIT. A failure of
 * `work` or of COMMIT rolls back and rejects. Transactions are queued, so a nested call deadlocks.
 */
export async function openSqliteDatabase() {
  const connection = open({name: DATABASE_NAME});

  try {
    // SQLite ignores this pragma inside a transaction.
    await connection.execute('PRAGMA foreign_keys = ON');
    // A large statement, as in an import, needs temporary storage, and Android may offer SQLite no
    // writable temporary directory.
    await connection.execute('PRAGMA temp_store = MEMORY');
  } catch (error) {
    connection.close();
    throw error;
  }

  async function runTransaction(work) {
    let result;
    await connection.transaction(async transaction => {
      result = await work(async (sql, parameters = []) => {
        const {rows} = await transaction.execute(sql, parameters);
        return rows;
      });
    });
    return result;
  }

  return {runTransaction, close: () => connection.close()};
}
