import {EMPTY_DATA} from '../../../data/emptyData';
import {readAllData} from '../../../data/readAllData';
import {createMemoryRepository} from '../../fakes/createMemoryRepository';
import {openSqliteRepository} from '../../support/openSqliteRepository';
import {buildData, buildReminder, createRecord} from '../../support/records';

const ABANDONED = createRecord({
  id: 'a',
  startDate: '2026-12-30',
  pagesPerDay: 2,
  dailyPages: [2, [1, 0.5], 0, 4],
  abandonedOn: '2027-01-03',
});
const COMPLETED = createRecord({
  id: 'b',
  startDate: '2027-01-03',
  totalPages: 10,
  plannedDays: 2,
  dailyPages: [5, 5],
});
const ACTIVE = createRecord({
  id: 'c',
  plannedDays: 30,
  dailyPages: [[3, 4, 5]],
  revisions: [
    {effectiveDate: '2027-01-12', mode: 'paused', endDate: '2027-02-09'},
  ],
});
const DATA = buildData([ABANDONED, COMPLETED, ACTIVE], {
  reminders: [buildReminder(5, 15), buildReminder(20, 0, false)],
  slotChecks: [
    {targetId: 'c', date: '2027-01-11', key: 'subuh', position: 'after'},
  ],
});

describe.each([
  ['SQLite', async () => (await openSqliteRepository()).repository],
  ['in-memory', async () => createMemoryRepository()],
])('the %s repository', (_, openRepository) => {
  let repository;
  const runQuery = (name, ...args) =>
    repository.runTransaction(transaction => transaction[name](...args));
  const readData = () => repository.runTransaction(readAllData);

  beforeEach(async () => {
    repository = await openRepository();
    await runQuery('replaceAllData', DATA);
  });

  test('starts with the default slots and settings only', async () => {
    repository = await openRepository();
    expect(await readData()).toEqual(EMPTY_DATA);
  });

  test('returns what it stored', async () => {
    expect(await readData()).toEqual(DATA);
  });

  test('keeps the order of creation when a target is updated', async () => {
    await runQuery('saveTarget', {
      ...ABANDONED.target,
      updatedAt: '2027-01-11T00:00:00+07:00',
    });
    expect((await runQuery('listTargets')).map(target => target.id)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test('keeps the logs of a target when it is updated', async () => {
    await runQuery('saveTarget', {...ACTIVE.target, plannedDays: 31});
    expect(await runQuery('listLogs', 'c')).toEqual(ACTIVE.logs);
  });

  test('rejects a second active target', async () => {
    await expect(
      runQuery('saveTarget', {...ACTIVE.target, id: 'd'}),
    ).rejects.toThrow(/UNIQUE|active/);
  });

  test('rejects a log of an unknown target', async () => {
    const log = {...ACTIVE.logs[0], id: 'log', targetId: 'unknown'};
    await expect(
      runQuery('replaceLogsAfter', 'unknown', 0, [log]),
    ).rejects.toThrow(/FOREIGN KEY|no target/);
  });

  test('rejects two reminders at one time', async () => {
    const reminders = [buildReminder(5), {...buildReminder(5), id: 'other'}];
    await expect(runQuery('replaceReminders', reminders)).rejects.toThrow(
      /UNIQUE|same hour/,
    );
  });

  test('deletes the logs, revisions and slot checks of a deleted target', async () => {
    await runQuery('deleteTarget', 'c');
    expect(await readData()).toMatchObject({
      logs: [...ABANDONED.logs, ...COMPLETED.logs],
      revisions: [],
      slotChecks: [],
    });
  });

  test('replaces only the logs after the kept ones', async () => {
    const log = {...ACTIVE.logs[1], id: 'replacement'};
    await runQuery('replaceLogsAfter', 'c', 1, [log]);
    expect(await runQuery('listLogs', 'c')).toEqual([ACTIVE.logs[0], log]);
  });

  test('aggregates the logs of each past target', async () => {
    expect(await runQuery('listPastLogAggregates')).toEqual([
      {targetId: 'a', logCount: 4, lastPage: 7.5, lastLogDate: '2027-01-02'},
      {targetId: 'b', logCount: 2, lastPage: 10, lastLogDate: '2027-01-04'},
    ]);
  });

  test('joins consecutive reading dates across past targets', async () => {
    expect(await runQuery('listPastReadingRanges')).toEqual([
      {firstDate: '2026-12-30', lastDate: '2026-12-31'},
      {firstDate: '2027-01-02', lastDate: '2027-01-04'},
    ]);
  });

  test('rolls back a transaction that throws', async () => {
    const transactionResult = repository.runTransaction(async transaction => {
      await transaction.deleteTarget('c');
      throw new Error('Failure after a write');
    });
    await expect(transactionResult).rejects.toThrow('Failure after a write');
    expect(await readData()).toEqual(DATA);
  });

  test('stores text that looks like SQL as text', async () => {
    const report = {message: "'); DROP TABLE targets; --"};
    await runQuery('addCrashReport', report, 20);
    expect(await runQuery('listCrashReports')).toMatchObject([{report}]);
  });

  test('drops the oldest crash reports beyond the capacity', async () => {
    for (const message of ['first', 'second', 'third']) {
      await runQuery('addCrashReport', {message}, 2);
    }
    expect(
      (await runQuery('listCrashReports')).map(item => item.report.message),
    ).toEqual(['second', 'third']);
  });

  test('clears the crash reports with all other data', async () => {
    await runQuery('addCrashReport', {message: 'crash'}, 20);
    await runQuery('replaceAllData', EMPTY_DATA);
    expect(await runQuery('listCrashReports')).toEqual([]);
  });
});
