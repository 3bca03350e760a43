import {createCrashReportQueries} from './queries/crashReportQueries';
import {createLogQueries} from './queries/logQueries';
import {createPreferenceQueries} from './queries/preferenceQueries';
import {createTargetQueries} from './queries/targetQueries';
import {logTable, revisionTable, targetTable} from './tables';

function createTransaction(execute) {
  const preferenceQueries = createPreferenceQueries(execute);
  return {
    ...createTargetQueries(execute),
    ...createLogQueries(execute),
    ...createCrashReportQueries(execute),
    ...preferenceQueries,

    /** Clears every table, then stores `data`. */
    async replaceAllData(data) {
      await execute('DELETE FROM crash_reports');
      // Clearing the logs first is faster than the cascade, which deletes row by row.
      await logTable.deleteRows(execute);
      await targetTable.replaceRows(execute, data.targets);
      await revisionTable.insertRows(execute, data.revisions);
      await logTable.insertRows(execute, data.logs);
      await preferenceQueries.replaceSlotChecks(data.slotChecks);
      await preferenceQueries.replaceReminders(data.reminders);
      await preferenceQueries.replacePrayerSlots(data.prayerSlots);
      await preferenceQueries.saveSettings(data.settings);
    },
  };
}

/**
 * The repository has one method. `runTransaction(work)` calls `work` with the queries above,
 * commits if it resolves and rolls back if it throws. Transactions run one at a time.
 */
export function createSqliteRepository(database) {
  return {
    runTransaction: work =>
      database.runTransaction(execute => work(createTransaction(execute))),
  };
}
