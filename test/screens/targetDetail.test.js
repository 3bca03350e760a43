import {screen} from '@testing-library/react-native';

import {createData, repeatValue} from '../support/records';
import {
  getLabel,
  getText,
  press,
  renderApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';

const THREE_DAYS_MET = createData({
  startDate: '2027-01-08',
  pagesPerDay: 10,
  dailyPages: [10, 10, 10],
});

async function pauseForSevenDays(data) {
  const {clock} = await renderApp({data});
  await press(
    'home.targetCard',
    'detail.pause',
    'dialog.confirm',
    'screen.back',
  );
  clock.advanceDays(7);
  await returnToForeground();
}

test('changing 10 pages a day to 20 keeps days 1 to 3 at 100% and makes today 20', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press('home.targetCard', 'detail.changePagesPerDay');
  typeText('detail.pagesPerDay', '20');
  await press('dialog.confirm', 'screen.back');
  expect(getText('home.todayTarget')).toBe('20');

  await press('tabs.history');
  expect(
    ['08', '09', '10'].map(day => getLabel(`history.day.2027-01-${day}`)),
  ).toEqual(
    [8, 9, 10].map(day => `${day} Jan, Target 10, read 10, difference 0, 100%`),
  );
});

test('a new finish date shows its daily target before saving', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press('home.targetCard', 'detail.changeEndDate');
  typeText('detail.endDate', '2027-01-20');
  expect(getText('detail.preview')).toContain('57.5 pages a day');
});

test("an unchanged pace previews its shortfall as today's target only", async () => {
  await renderApp({
    data: createData({
      startDate: '2027-01-10',
      pagesPerDay: 10,
      dailyPages: [6],
    }),
  });
  await press('home.targetCard', 'detail.changePagesPerDay');
  expect(getText('detail.preview')).toContain('14 pages today');
});

test('an invalid pace is rejected and keeps the dialog open', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press('home.targetCard', 'detail.changePagesPerDay');
  typeText('detail.pagesPerDay', '4.3');
  await press('dialog.confirm');
  expect(getText('detail.pagesPerDay.error')).toBe(
    'Use whole or half pages, from 0.5 to 604.',
  );
});

test('the original and the recalculated daily target are both shown', async () => {
  await renderApp({
    data: createData({startDate: '2027-01-10', plannedDays: 30}),
  });
  await press('home.targetCard');
  expect([
    getText('detail.originalDailyTarget'),
    getText('detail.currentDailyTarget'),
  ]).toEqual(['20.5', '21']);
});

test('seven paused days at 20 pages a day leave a target of 20', async () => {
  await pauseForSevenDays(
    createData({
      startDate: '2027-01-06',
      pagesPerDay: 20,
      dailyPages: repeatValue(20, 5),
    }),
  );
  await press('home.resume', 'dialog.confirm');
  expect(getText('home.todayTarget')).toBe('20');
});

test('resuming a plan with a finish date offers both daily targets', async () => {
  await pauseForSevenDays(
    createData({
      startDate: '2027-01-06',
      plannedDays: 30,
      dailyPages: repeatValue(20.5, 5),
    }),
  );
  await press('home.resume');
  expect(getLabel('resume.keep')).toBe(
    'Keep finish date, 28 pages a day · until 4 Feb',
  );
  expect(getLabel('resume.move')).toBe(
    'Move finish date, 20.5 pages a day · until 11 Feb',
  );
});

test('resuming a target that was paused while overdue asks for a new date', async () => {
  await pauseForSevenDays(
    createData({startDate: '2026-12-01', plannedDays: 30, dailyPages: [563]}),
  );
  await press('home.resume', 'dialog.confirm');
  expect(getText('home.endDate')).toBe('19 Jan');
});

test('a paused day reads "Paused" in History', async () => {
  await pauseForSevenDays(THREE_DAYS_MET);
  await press('tabs.history');
  expect(
    screen.getByTestId('history.dayFigures.2027-01-14', {
      includeHiddenElements: true,
    }),
  ).toHaveTextContent(/Paused/);
});

test('the juz grid names the status of each juz', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press('home.targetCard');
  expect([1, 2, 3].map(number => getLabel(`detail.juz.${number}`))).toEqual([
    'Juz 1, Read',
    'Juz 2, In progress',
    'Juz 3, To come',
  ]);
});

test('three days of reading give a projected finish date', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press('home.targetCard');
  expect(getText('detail.projectedFinish')).toBe('9 Mar 2027');
});

test('abandoning moves the target to History', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press(
    'home.targetCard',
    'detail.abandon',
    'dialog.confirm',
    'tabs.history',
  );
  expect(getLabel('history.pastTarget.0')).toBe(
    'Abandoned, 8–11 Jan\n30 pages · 4 days · 4.9%',
  );
});

test('deleting says what will be lost, then empties Home', async () => {
  await renderApp({data: THREE_DAYS_MET});
  await press('home.targetCard', 'detail.delete');
  expect(getText('dialog.message')).toContain('3 entries and 30 pages');

  await press('dialog.confirm');
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});
