import {openStore} from '../../support/openStore';
import {buildData, buildReminder, createRecord} from '../../support/records';

/** Returns `[title, body]` of a reminder at `hour`, as scheduled at noon on 11 January. */
async function getScheduledText(hour, targetFields, options) {
  const records = targetFields
    ? [createRecord({pagesPerDay: 20, ...targetFields})]
    : [];
  const {notifier} = await openStore({
    data: buildData(records, {reminders: [buildReminder(hour)]}),
    ...options,
  });
  return [notifier.scheduled[0].title, notifier.scheduled[0].body];
}

test('names the pages due', async () => {
  expect(await getScheduledText(20, {startPage: 41})).toEqual([
    "Today's target: 20 pages",
    'Pages 41–60 · as of 11 Jan',
  ]);
});

test('names what is left of a partly read day', async () => {
  expect(await getScheduledText(20, {startPage: 41, dailyPages: [8]})).toEqual([
    "Today's target: 20 pages",
    '12 left, pages 49–60 · as of 11 Jan',
  ]);
});

test("names tomorrow's target once today's is met", async () => {
  expect(await getScheduledText(20, {startPage: 41, dailyPages: [20]})).toEqual(
    ['Next target: 20 pages', 'Pages 61–80 on 12 Jan'],
  );
});

test('skips the days that an excess covers', async () => {
  expect(await getScheduledText(20, {dailyPages: [105]})).toEqual([
    'Next target: 15 pages',
    'Pages 106–120 on 16 Jan',
  ]);
});

test('names the first day of a target that has not started', async () => {
  expect(await getScheduledText(20, {startDate: '2027-02-08'})).toEqual([
    'Next target: 20 pages',
    'Pages 1–20 on 8 Feb',
  ]);
});

test('a 05:00 reminder after 6 of 10 pages at 21:00 says 14', async () => {
  const options = {now: '2027-01-11T21:00:00+07:00'};
  expect(
    await getScheduledText(5, {pagesPerDay: 10, dailyPages: [6]}, options),
  ).toEqual(["Today's target: 14 pages", 'Pages 7–20 · as of 12 Jan']);
});

test('asks for a target when there is none', async () => {
  expect(await getScheduledText(20, null)).toEqual([
    'Set a reading target',
    undefined,
  ]);
});
