import {EMPTY_DATA} from '../../../data/emptyData';
import {readAllData} from '../../../data/readAllData';
import {loadState} from '../../../data/store/loadState';
import {createPaceChange} from '../../../logic/targets/revisePlan';
import {openSqliteRepository} from '../../support/openSqliteRepository';
import {flushPromises, openStore} from '../../support/openStore';
import {
  buildData,
  buildReminder,
  createData,
  createDraft,
  createPagesRead,
  createRecord,
} from '../../support/records';

const ACTIVE = createRecord({
  startDate: '2027-01-09',
  plannedDays: 30,
  dailyPages: [20, 21],
  revisions: [
    {effectiveDate: '2027-01-10', mode: 'pagesPerDay', pagesPerDay: 20},
  ],
});
const REMINDER = buildReminder(5);
const ACTIVE_DATA = buildData([ACTIVE], {reminders: [REMINDER]});
const SLOT = {key: 'subuh', position: 'after'};
const completeTarget = commands => commands.addLog(createPagesRead(563));

// Each case is `[command name, arguments, {data, prepare}]`.
const CASES = [
  ['createTarget', [createDraft({mode: 'days', plannedDays: 7})]],
  ['changePlan', [createPaceChange(5)]],
  ['pauseTarget', []],
  [
    'startTargetToday',
    [],
    {data: createData({startDate: '2027-02-08', plannedDays: 29})},
  ],
  ['abandonTarget', []],
  ['deleteTarget', [ACTIVE.target.id]],
  ['addLog', [createPagesRead(3)]],
  ['addLog', [createPagesRead(563)]],
  ['editLog', [ACTIVE.logs[0].id, createPagesRead(3, '2027-01-10')]],
  ['deleteLog', [ACTIVE.logs[0].id]],
  ['logRestOfToday', []],
  ['undoCompletion', [], {prepare: completeTarget}],
  ['reopenTarget', [ACTIVE.target.id], {prepare: completeTarget}],
  ['updateSettings', [{appearance: 'dark'}]],
  ['setPrayerSlotEnabled', [SLOT, false]],
  ['setSlotChecked', [SLOT, true]],
  ['addReminder', [{hour: 6, minute: 0}]],
  ['updateReminder', [REMINDER.id, {hour: 7}]],
  ['deleteReminder', [REMINDER.id]],
  [
    'replaceAllData',
    [createData({id: 'imported', plannedDays: 7, dailyPages: [1]})],
  ],
  ['resetAllData', []],
];

/** Replaces the random ids, so that the results of two runs can be compared. */
function maskGeneratedIds(data) {
  return JSON.stringify(data).replace(/[0-9a-f-]{36}/g, 'generated-id');
}

/** Runs the command with the statement at `failingIndex` failing, reminder writes included. */
async function runWithFault(
  [name, args, {data = ACTIVE_DATA, prepare} = {}],
  failingIndex,
) {
  let statementIndex = null;
  const {repository} = await openSqliteRepository({
    data,
    onStatement() {
      if (statementIndex !== null && statementIndex++ === failingIndex) {
        throw new Error('database or disk is full');
      }
    },
  });
  const {store, commands} = await openStore({
    repository,
    permission: {status: 'denied'},
  });
  await prepare?.(commands);
  await flushPromises();
  const before = maskGeneratedIds(await repository.runTransaction(readAllData));

  statementIndex = 0;
  const [{status}] = await Promise.allSettled([commands[name](...args)]);
  await flushPromises();
  const statementCount = statementIndex;
  statementIndex = null;

  expect(store.getState()).toEqual(
    expect.objectContaining(await repository.runTransaction(loadState)),
  );
  const after = maskGeneratedIds(await repository.runTransaction(readAllData));
  return {before, after, statementCount, isCommitted: status === 'fulfilled'};
}

test.each(CASES.map(testCase => [testCase[0], testCase]))(
  'a failure of any statement of %s leaves exactly the state before or after',
  async (_, testCase) => {
    const {before, after, statementCount} = await runWithFault(testCase, -1);
    expect(after).not.toBe(before);
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      const result = await runWithFault(testCase, failingIndex);
      expect(result.after).toBe(result.isCommitted ? after : before);
    }
  },
);

test('the cases cover every command', async () => {
  const {commands} = await openStore({data: EMPTY_DATA});
  expect(new Set(CASES.map(([name]) => name))).toEqual(
    new Set(Object.keys(commands)),
  );
});
