// The files in test/fixtures were written by their format version and never change.
import fs from 'node:fs';
import path from 'node:path';

import {MIGRATIONS} from '../../data/database/migrations';
import {readAllData} from '../../data/readAllData';
import {parseBackup} from '../../logic/backup/parseBackup';
import {BACKUP_FORMAT_VERSION} from '../../logic/backup/serializeBackup';
import {openSqliteRepository} from '../support/openSqliteRepository';
import {openStore} from '../support/openStore';

function readFixture(version, fileName) {
  return fs.readFileSync(
    path.join(__dirname, `../fixtures/version${version}`, fileName),
  );
}

function listVersions(latestVersion) {
  return Array.from({length: latestVersion}, (_, index) => index + 1);
}

async function expectFixtureContent(repository) {
  const {store, getProgress} = await openStore({repository});
  expect(getProgress()).toMatchObject({
    currentPage: 354.5,
    todayTarget: 55,
    endDate: '2027-01-27',
  });
  expect(store.getState()).toMatchObject({
    pastTargets: [
      {target: {status: 'abandoned'}, logCount: 2},
      {target: {status: 'completed'}, logCount: 2},
    ],
    reminders: [
      {hour: 5, minute: 15, enabled: true},
      {hour: 20, minute: 0, enabled: false},
    ],
    slotChecks: [{key: 'subuh', position: 'after'}],
    settings: {appearance: 'dark', hijriAdjustment: -1, defaultTotalPages: 611},
  });
}

test.each(listVersions(MIGRATIONS.length))(
  'a database of schema version %d opens whole',
  async version => {
    const {repository} = await openSqliteRepository({
      bytes: readFixture(version, 'itmam.db'),
    });
    await expectFixtureContent(repository);
  },
);

test.each(listVersions(BACKUP_FORMAT_VERSION))(
  'a backup of format version %d imports whole',
  async version => {
    const {data} = parseBackup(readFixture(version, 'backup.json').toString());
    const {repository} = await openSqliteRepository({data});
    await expectFixtureContent(repository);
  },
);

test('the first database and backup fixtures hold the same data', async () => {
  const {repository} = await openSqliteRepository({
    bytes: readFixture(1, 'itmam.db'),
  });
  expect(await repository.runTransaction(readAllData)).toEqual(
    parseBackup(readFixture(1, 'backup.json').toString()).data,
  );
});
