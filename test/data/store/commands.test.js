import {EMPTY_DATA} from '../../../data/emptyData';
import {readAllData} from '../../../data/readAllData';
import {buildLongTarget} from '../../../dev/sampleData/buildLongHistory';
import {openSqliteRepository} from '../../support/openSqliteRepository';
import {flushPromises, openStore} from '../../support/openStore';
import {
  buildData,
  buildReminder,
  createData,
  createDraft,
  createPagesRead,
  TODAY,
} from '../../support/records';

const THIRTY_DAYS = createDraft({mode: 'days', plannedDays: 30});

test('a new target abandons the active one', async () => {
  const {commands} = await openStore({data: createData({pagesPerDay: 10})});
  const {activeRecord, pastTargets} = await commands.createTarget(THIRTY_DAYS);
  expect(activeRecord.target.plannedDays).toBe(30);
  expect(pastTargets).toMatchObject([
    {target: {status: 'abandoned', abandonedAt: '2027-01-11T12:00:00+07:00'}},
  ]);
});

test('the first saved target sets onboardingDone', async () => {
  const {commands} = await openStore();
  expect(
    (await commands.createTarget(THIRTY_DAYS)).settings.onboardingDone,
  ).toBe(true);
});

test('a log at 04:45 in Jakarta is dated today, although it is yesterday in UTC', async () => {
  const {commands} = await openStore({
    data: createData({plannedDays: 30}),
    now: '2027-01-10T21:45:00Z',
  });
  expect(
    (await commands.addLog(createPagesRead(1))).activeRecord.logs[0].date,
  ).toBe(TODAY);
});

test('a log in Arabic is stored with an ASCII date', async () => {
  const {commands} = await openStore({
    data: createData({plannedDays: 30}),
    now: '2027-02-08T12:00:00+07:00',
    languageCode: 'ar',
  });
  expect(
    (await commands.addLog(createPagesRead(1))).activeRecord.logs[0].date,
  ).toBe('2027-02-08');
});

test('in London, the day after the clocks change has 6 days left and one row a date', async () => {
  const {getProgress} = await openStore({
    data: createData({startDate: '2027-03-25', plannedDays: 10}),
    now: '2027-03-29T00:30:00+01:00',
    timeZone: 'Europe/London',
  });
  expect(getProgress().daysRemaining).toBe(6);
  expect(getProgress().daySummaries.map(day => day.date.slice(8))).toEqual([
    '25',
    '26',
    '27',
    '28',
    '29',
  ]);
});

test('a completed target takes no further log', async () => {
  const {commands} = await openStore({
    data: createData({plannedDays: 30, dailyPages: [604]}),
  });
  await expect(commands.addLog(createPagesRead(1))).rejects.toMatchObject({
    code: 'noActiveTarget',
  });
});

test('undoing a completion by an edit restores the edited log', async () => {
  const data = createData({plannedDays: 30, dailyPages: [[300, 300]]});
  const {commands} = await openStore({data});
  await commands.editLog(data.logs[0].id, createPagesRead(304, TODAY));
  expect((await commands.undoCompletion()).activeRecord.logs).toEqual(
    data.logs,
  );
});

test('a completed target cannot be reopened while another is active', async () => {
  const {commands} = await openStore({
    data: createData({plannedDays: 30, dailyPages: [604]}),
  });
  await commands.createTarget(THIRTY_DAYS);
  await expect(commands.reopenTarget('target')).rejects.toMatchObject({
    code: 'targetNotReopenable',
  });
});

test('two simultaneous requests to log the rest of today save once', async () => {
  const {commands, getProgress} = await openStore({
    data: createData({pagesPerDay: 10}),
  });
  await Promise.allSettled([
    commands.logRestOfToday(),
    commands.logRestOfToday(),
  ]);
  expect(getProgress().currentPage).toBe(10);
});

test('reset restores the content of a new database', async () => {
  const data = createData(
    {plannedDays: 30, dailyPages: [5]},
    {reminders: [buildReminder(5)], settings: {appearance: 'dark'}},
  );
  const {commands, repository} = await openStore({data});
  await commands.setPrayerSlotEnabled({key: 'isya', position: 'before'}, true);
  await commands.resetAllData();
  expect(await repository.runTransaction(readAllData)).toEqual(EMPTY_DATA);
});

test('appending to 3649 logs writes one row', async () => {
  const {repository, database} = await openSqliteRepository({
    data: buildData([buildLongTarget(3650, TODAY)]),
  });
  const {commands} = await openStore({repository});
  const changeCount = database.countChanges();
  await commands.addLog(createPagesRead(1));
  await flushPromises();
  expect(database.countChanges() - changeCount).toBe(1);
});
