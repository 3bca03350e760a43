import {fireEvent, screen} from '@testing-library/react-native';

import {buildLongTarget} from '../../dev/sampleData/buildLongHistory';
import {buildData, createData, repeatValue, TODAY} from '../support/records';
import {
  advanceTime,
  getLabel,
  getText,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

const TEN_DAYS = createData({
  startDate: '2027-01-02',
  pagesPerDay: 10,
  dailyPages: [...repeatValue(10, 7), 0, 12],
});
const COMPLETED = createData({
  startDate: '2027-01-01',
  plannedDays: 2,
  dailyPages: [300, 304],
});

async function openHistory(data) {
  const app = await renderApp({data});
  await press('tabs.history');
  return app;
}

test('the summary has the pages read, the daily average and the streak', async () => {
  await openHistory(TEN_DAYS);
  expect(
    ['pagesRead', 'dailyAverage', 'streak'].map(name =>
      getText(`history.${name}`),
    ),
  ).toEqual(['82', '8.2', '1']);
});

test("the chart labels each day's actual pages", async () => {
  await openHistory(TEN_DAYS);
  fireEvent(screen.getByTestId('history.chart'), 'layout', {
    nativeEvent: {layout: {width: 350}},
  });
  await advanceTime();
  expect(getText('history.chart')).toContain('101010100120');
});

test('the chart steps back a week, as far as the first day', async () => {
  await openHistory(TEN_DAYS);
  expect(getText('history.weekRange')).toBe('5–11 Jan');

  await press('history.previousWeek');
  expect(getText('history.weekRange')).toBe('2–8 Jan');
  expect(screen.getByTestId('history.previousWeek')).toBeDisabled();
});

test('a forgotten entry added to its day updates that row', async () => {
  await openHistory(TEN_DAYS);
  await press('history.day.2027-01-09', 'day.addLog');
  typeText('log.inputValue', '8');
  await press('log.save', 'screen.back');
  expect(getLabel('history.day.2027-01-09')).toBe(
    '9 Jan, Target 10, read 8, difference −2, 80%',
  );
});

test('a 3650-day target mounts at most 40 day rows', async () => {
  await openHistory(buildData([buildLongTarget(3650, TODAY)]));
  expect(screen.getAllByTestId(/^history\.day\./).length).toBeLessThanOrEqual(
    40,
  );
});

test("a past target's days open read-only", async () => {
  await openHistory(COMPLETED);
  await press('history.pastTarget.0', 'history.day.2027-01-02');
  expect(getText('logs.2')).toContain('304 pages');
  expect(screen.queryByTestId('logs.2.edit')).toBeNull();
});

test("a failed load of a past target's days can be retried", async () => {
  const {repository} = await openHistory(COMPLETED);
  repository.failNextTransaction(new Error('disk I/O error'));
  await press('history.pastTarget.0');
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTime();
  expect(screen.getByTestId('history.day.2027-01-02')).toBeOnTheScreen();
});

test('a past target can be deleted', async () => {
  await openHistory(COMPLETED);
  await press('history.pastTarget.0.delete', 'dialog.confirm');
  expect(screen.getByText('No reading yet')).toBeOnTheScreen();
});

test('reopening names the last log and deletes it', async () => {
  await openHistory(COMPLETED);
  await press('history.reopen');
  expect(getText('dialog.message')).toContain('“304 pages read” on 2 Jan');

  await press('dialog.confirm', 'tabs.home');
  expect(getText('home.currentPage')).toBe('300');
});
