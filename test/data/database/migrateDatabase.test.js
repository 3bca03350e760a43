import {createRepositoryOpener} from '../../../data/database/createRepositoryOpener';
import {migrateDatabase} from '../../../data/database/migrateDatabase';
import {MIGRATIONS} from '../../../data/database/migrations';
import {openSqlJsDatabase} from '../../support/openSqliteRepository';

const FIRST = ['CREATE TABLE items (name TEXT)'];
const SECOND = ['ALTER TABLE items ADD COLUMN size INTEGER'];

async function openMigratedDatabase(migrations) {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, migrations);
  return database;
}

test('applies only the migrations that the database lacks', async () => {
  const database = await openMigratedDatabase([FIRST]);
  await migrateDatabase(database, [FIRST, SECOND]);
  expect(
    await database.runTransaction(execute => execute('PRAGMA user_version')),
  ).toEqual([{user_version: 2}]);
});

test('a failed migration leaves the file as it was', async () => {
  const database = await openMigratedDatabase([FIRST]);
  const bytes = database.exportBytes();
  await expect(
    migrateDatabase(database, [FIRST, SECOND, ['INVALID SQL']]),
  ).rejects.toMatchObject({code: 'migrationFailed'});
  expect(database.exportBytes()).toEqual(bytes);
});

test('a newer schema is refused and left as it was', async () => {
  const database = await openMigratedDatabase([FIRST, SECOND]);
  const bytes = database.exportBytes();
  await expect(migrateDatabase(database, [FIRST])).rejects.toMatchObject({
    code: 'newerSchema',
  });
  expect(database.exportBytes()).toEqual(bytes);
});

test('a file that is not a database is refused', async () => {
  const bytes = new Uint8Array(4096).fill(7);
  const openRepository = createRepositoryOpener(() =>
    openSqlJsDatabase({bytes}),
  );
  await expect(openRepository()).rejects.toThrow('not a database');
});

test('the opener tries again after a failure, then shares one connection', async () => {
  const openDatabase = jest
    .fn(() => openMigratedDatabase(MIGRATIONS))
    .mockRejectedValueOnce(new Error('Locked'));
  const openRepository = createRepositoryOpener(openDatabase);
  await expect(openRepository()).rejects.toThrow('Locked');
  expect(await openRepository()).toBe(await openRepository());
});
