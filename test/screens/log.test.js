import {fireEvent, screen} from '@testing-library/react-native';

import {TargetCard} from '../../screens/Home/TargetCard';
import {createData} from '../support/records';
import {
  getText,
  logReading,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

jest.mock('../../screens/Home/TargetCard', () => ({
  TargetCard: jest.fn(
    jest.requireActual('../../screens/Home/TargetCard').TargetCard,
  ),
}));

const SECOND_DAY = createData({
  startDate: '2027-01-10',
  pagesPerDay: 20,
  dailyPages: [20, 5],
});

function createPageReachedData(dailyPages) {
  const data = createData({pagesPerDay: 20, dailyPages});
  return {
    ...data,
    logs: data.logs.map(log => ({
      ...log,
      inputMode: 'pageReached',
      inputValue: log.pageAfter,
    })),
  };
}

test('the resulting page and its position are shown before saving', async () => {
  await renderApp({data: SECOND_DAY});
  await press('home.logReading', 'log.mode.pagesRead');
  typeText('log.inputValue', '4,5');
  expect(getText('log.preview')).toContain(
    '4.5 pages, to page 29.5Juz 2 · Al-Baqara 191\n10.5 pages left for today',
  );
});

test('typing re-renders the form and not Home beneath it', async () => {
  await renderApp({data: SECOND_DAY});
  await press('home.logReading');
  const renderCount = TargetCard.mock.calls.length;
  typeText('log.inputValue', '12');
  expect(renderCount).toBeGreaterThan(0);
  expect(TargetCard).toHaveBeenCalledTimes(renderCount);
});

test.each([
  ['pageReached', '32'],
  ['pagesRead', '7'],
])('a slot shortcut in %s mode fills in %s', async (inputMode, expected) => {
  await renderApp({data: SECOND_DAY});
  await press(
    'home.logReading',
    `log.mode.${inputMode}`,
    'log.shortcut.ashar.after',
  );
  expect(screen.getByTestId('log.inputValue')).toHaveDisplayValue(expected);
});

test('a slot that is already read has no shortcut', async () => {
  await renderApp({data: SECOND_DAY});
  await press('home.logReading');
  expect(screen.getAllByTestId(/^log\.shortcut/)).toHaveLength(4);
});

test('an empty value is rejected with the valid range', async () => {
  await renderApp({data: SECOND_DAY});
  await logReading('pagesRead', '');
  expect(getText('log.inputValue.error')).toBe(
    'Enter a number from 0.5 to 579.',
  );
});

test('a double tap on Save adds one log', async () => {
  await renderApp({data: SECOND_DAY});
  await press('home.logReading', 'log.mode.pagesRead');
  typeText('log.inputValue', '3');
  fireEvent.press(screen.getByTestId('log.save'));
  await press('log.save');
  expect(getText('home.currentPage')).toBe('28');
});

test('a full disk keeps the form and the typed value, and saves nothing', async () => {
  const {repository, store} = await renderApp({data: SECOND_DAY});
  repository.failNextTransaction(new Error('database or disk is full'));
  await logReading('pagesRead', '3');
  expect(getText('errorNotice')).toContain('could not be saved');
  expect(screen.getByTestId('log.inputValue')).toHaveDisplayValue('3');
  expect(store.getState().activeRecord.logs).toEqual(SECOND_DAY.logs);
});

test('reading at 00:30 can be given to yesterday in one tap', async () => {
  const data = createData({startDate: '2027-01-10', pagesPerDay: 20});
  await renderApp({data, now: '2027-01-11T00:30:00+07:00'});
  await press('home.logReading', 'log.date.yesterday');
  typeText('log.inputValue', '20');
  await press('log.save');
  expect(getText('home.todayActualPages')).toBe('0');
  expect(getText('home.todayTarget')).toBe('20');
});

test("today's entry can be edited", async () => {
  await renderApp({data: SECOND_DAY});
  await press('home.logReading', 'logs.2.edit');
  typeText('log.inputValue', '9');
  await press('log.save');
  expect(getText('logs.2')).toContain('9 pagesReached page 29');
});

test('a rejected edit names the later entry and changes nothing', async () => {
  const data = createPageReachedData([[40, 12]]);
  const {store} = await renderApp({data});
  await press('home.logReading', 'logs.1.edit');
  typeText('log.inputValue', '55');
  await press('log.save');
  expect(getText('log.inputValue.error')).toContain(
    '“Reached page 52” on 11 Jan',
  );
  expect(store.getState().activeRecord.logs).toEqual(data.logs);
});

test('the delete confirmation states the resulting page', async () => {
  await renderApp({data: SECOND_DAY});
  await press('home.logReading', 'logs.2.delete');
  expect(getText('dialog.message')).toContain('Your current page will be 20.');
});

test('the delete confirmation says why a later "Page reached" keeps the current page', async () => {
  await renderApp({data: createPageReachedData([[40, 12]])});
  await press('home.logReading', 'logs.1.delete');
  expect(getText('dialog.message')).toContain(
    'stays 52, because the later entry “Reached page 52”',
  );
});
