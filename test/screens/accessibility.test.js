import {screen} from '@testing-library/react-native';

import {createData} from '../support/records';
import {
  getLabel,
  listAnnouncements,
  logReading,
  press,
  renderApp,
} from '../support/renderApp';

const DATA = createData({
  startDate: '2027-01-10',
  pagesPerDay: 20,
  dailyPages: [21, 5],
});

test('the target card speaks each figure with its meaning', async () => {
  await renderApp({data: DATA});
  expect(getLabel('home.targetCard')).toBe(
    'Progress 4.3%, current page 26 of 604, Next: Juz 2 · Al-Baqara 177, 578 pages left, 30 days left, 9 Feb estimated finish',
  );
});

test("today's card speaks each figure with its meaning", async () => {
  await renderApp({data: DATA});
  expect(getLabel('home.todayCard')).toBe(
    'Today’s target, 19 pages, Excess 1, Read today: 5 pages, 26%, To page 40 · excess taken off today',
  );
});

test("the chart's content is spoken", async () => {
  await renderApp({data: DATA});
  await press('tabs.history');
  expect(getLabel('history.chart')).toBe(
    'Chart of target and pages read. Sunday, 10 January: target 20, read 21. Monday, 11 January: target 19, read 5.',
  );
});

test('a validation error is announced', async () => {
  await renderApp({data: DATA});
  await logReading('pageReached', '3');
  expect(listAnnouncements()).toContain(
    'Page must be after your current page (26)',
  );
});

test('the result of a save is announced', async () => {
  await renderApp({data: DATA});
  await logReading('pagesRead', '4');
  expect(listAnnouncements()).toContain('4 pages logged. Now at page 30.');
});

test('a stepped value is announced', async () => {
  await renderApp();
  await press('home.createTarget', 'setup.next', 'setup.plannedDays.increase');
  expect(listAnnouncements().at(-1)).toBe('31');
});

test('the edit and delete buttons name their entry', async () => {
  await renderApp({data: DATA});
  await press('home.logReading');
  expect(getLabel('logs.2.edit')).toBe('Edit “5 pages read” on 11 Jan');
  expect(getLabel('logs.2.delete')).toBe('Delete “5 pages read” on 11 Jan');
});

test('each prayer switch names its slot', async () => {
  await renderApp();
  await press('tabs.settings');
  expect(screen.getByRole('switch', {name: 'After Maghrib'})).toBeChecked();
});

test('labels follow the language', async () => {
  await renderApp({data: DATA, languageCode: 'ar'});
  expect(getLabel('home.targetCard')).toContain('الصفحة الحالية ٢٦ من ٦٠٤');
});
