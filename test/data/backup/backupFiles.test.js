import fc from 'fast-check';

import {
  pickBackupFile,
  shareBackupFile,
} from '../../../data/backup/backupFiles';
import {readAllData} from '../../../data/readAllData';
import {buildCompletedKhatams} from '../../../dev/sampleData/buildLongHistory';
import {assertProperty} from '../../support/assertProperty';
import {openSqliteRepository} from '../../support/openSqliteRepository';
import {flushPromises, openStore} from '../../support/openStore';
import {runStep, stepsArbitrary} from '../../support/randomHistory';
import {buildData, TODAY} from '../../support/records';

async function exportResetAndImport({services, sharing, commands}) {
  await shareBackupFile(services);
  const [{text}] = sharing.shareFile.mock.lastCall;
  await commands.resetAllData();
  sharing.pickFile.mockResolvedValue({
    size: text.length,
    readText: async () => text,
  });
  const backup = await pickBackupFile(services);
  return commands.replaceAllData(backup.data);
}

test('export, reset and import give identical data, on another day and in another time zone', () =>
  assertProperty(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const {repository} = await openSqliteRepository();
      // Without permission no reminder has a notification id, which a backup leaves out.
      const app = await openStore({repository, permission: {status: 'denied'}});
      for (const step of steps) {
        await runStep(app, step);
      }
      await flushPromises();
      const expectedData = await repository.runTransaction(readAllData);
      const {activeRecord, pastTargets} = app.store.getState();

      app.clock.advanceDays(40);
      app.clock.setTimeZone('America/Los_Angeles');
      const state = await exportResetAndImport(app);

      expect(await repository.runTransaction(readAllData)).toEqual(
        expectedData,
      );
      expect(state).toMatchObject({activeRecord, pastTargets});
    }),
    40,
  ));

test('a backup of 120 targets and 18,000 logs imports', async () => {
  const {repository} = await openSqliteRepository({
    data: buildData(buildCompletedKhatams(120, TODAY)),
  });
  const {pastTargets} = await exportResetAndImport(
    await openStore({repository}),
  );
  expect(pastTargets.map(pastTarget => pastTarget.logCount)).toEqual(
    Array(120).fill(150),
  );
});

test('a file over 20 MB is rejected without being read', async () => {
  const {services, sharing} = await openStore();
  const readText = jest.fn();
  sharing.pickFile.mockResolvedValue({size: 30e6, readText});
  await expect(pickBackupFile(services)).rejects.toMatchObject({
    code: 'backupTooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});
