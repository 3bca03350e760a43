import {installNativeSqlite} from './support/installNativeSqlite';

let native;
let openSqliteDatabase;

beforeEach(async () => {
  native = await installNativeSqlite();
  ({openSqliteDatabase} = require('../../services/openSqliteDatabase'));
});

async function openDatabaseWithTables() {
  const database = await openSqliteDatabase();
  await database.runTransaction(async execute => {
    await execute('CREATE TABLE parents (id INTEGER PRIMARY KEY, name TEXT)');
    await execute(
      'CREATE TABLE children (parent_id REFERENCES parents DEFERRABLE INITIALLY DEFERRED)',
    );
  });
  return database;
}

function listRows(database, table) {
  return database.runTransaction(execute => execute(`SELECT * FROM ${table}`));
}

test('opens itmam.db', async () => {
  await openSqliteDatabase();

  expect(native.open).toHaveBeenCalledWith({name: 'itmam.db'});
});

test('enables foreign keys', async () => {
  const database = await openSqliteDatabase();

  expect(
    await database.runTransaction(execute => execute('PRAGMA foreign_keys')),
  ).toEqual([{foreign_keys: 1}]);
});

test('keeps temporary storage in memory', async () => {
  const database = await openSqliteDatabase();

  expect(
    await database.runTransaction(execute => execute('PRAGMA temp_store')),
  ).toEqual([{temp_store: 2}]);
});

test('binds parameters and commits', async () => {
  const database = await openDatabaseWithTables();

  await database.runTransaction(execute =>
    execute('INSERT INTO parents VALUES (?, ?)', [1, 'first']),
  );

  expect(await listRows(database, 'parents')).toEqual([{id: 1, name: 'first'}]);
});

test('rolls back and rejects when work throws', async () => {
  const database = await openDatabaseWithTables();

  await expect(
    database.runTransaction(async execute => {
      await execute("INSERT INTO parents VALUES (1, 'first')");
      throw new Error('work failed');
    }),
  ).rejects.toThrow('work failed');

  expect(await listRows(database, 'parents')).toEqual([]);
});

test('rolls back and rejects when COMMIT fails', async () => {
  const database = await openDatabaseWithTables();

  // The deferred foreign key is checked at COMMIT.
  await expect(
    database.runTransaction(execute =>
      execute('INSERT INTO children VALUES (404)'),
    ),
  ).rejects.toThrow('FOREIGN KEY constraint failed');

  expect(await listRows(database, 'children')).toEqual([]);
});

test('runs concurrent transactions one after the other', async () => {
  const database = await openDatabaseWithTables();
  const insertNextRow = () =>
    database.runTransaction(async execute => {
      const {length: rowCount} = await execute('SELECT id FROM parents');
      await execute('INSERT INTO parents (id) VALUES (?)', [rowCount]);
      return rowCount;
    });

  expect(await Promise.all([insertNextRow(), insertNextRow()])).toEqual([0, 1]);
});

test('closes the handle and keeps the file when the pragma fails', async () => {
  native.connection.execute.mockRejectedValue(new Error('disk I/O error'));

  await expect(openSqliteDatabase()).rejects.toThrow('disk I/O error');

  expect(native.connection.close).toHaveBeenCalledTimes(1);
  expect(native.connection.delete).not.toHaveBeenCalled();
});

test('close closes the handle', async () => {
  const database = await openSqliteDatabase();

  database.close();

  expect(native.connection.close).toHaveBeenCalledTimes(1);
});
