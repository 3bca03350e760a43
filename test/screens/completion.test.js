import {screen} from '@testing-library/react-native';

import {createData} from '../support/records';
import {
  getText,
  logReading,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

const NEARLY_DONE = createData({
  startDate: '2027-01-10',
  plannedDays: 30,
  dailyPages: [590, 9],
});

test('"Undo last entry" makes the target active again', async () => {
  await renderApp({data: NEARLY_DONE});
  await logReading('pageReached', '604');
  await press('completion.undo');
  expect(getText('home.currentPage')).toBe('599');
});

test('an edit that reaches the last page completes the target', async () => {
  await renderApp({data: NEARLY_DONE});
  await press('home.logReading', 'logs.2.edit');
  typeText('log.inputValue', '14');
  await press('log.save');
  expect(screen.getByText('Alhamdulillah')).toBeOnTheScreen();
});

test('a log added from History can complete the target', async () => {
  await renderApp({data: NEARLY_DONE});
  await press('tabs.history', 'history.day.2027-01-10', 'day.addLog');
  typeText('log.inputValue', '5');
  await press('log.save', 'completion.done');
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});

test('"Start new target" leads through Setup to a new target on Home', async () => {
  await renderApp({data: NEARLY_DONE});
  await logReading('pagesRead', '5');
  await press(
    'completion.startNewTarget',
    'setup.next',
    'setup.next',
    'setup.save',
  );
  expect(getText('home.pagesRemaining')).toBe('604');
});

test('during Ramadan another khatam is offered for the days that remain', async () => {
  await renderApp({data: NEARLY_DONE, now: '2027-02-17T12:00:00+07:00'});
  await logReading('pagesRead', '5');
  await press('completion.anotherInRamadan');
  expect(getText('setup.dayCount')).toBe('20');
});

test('a completion is shared as plain text', async () => {
  const {sharing} = await renderApp({data: NEARLY_DONE});
  await logReading('pagesRead', '5');
  await press('completion.share');
  expect(sharing.shareText).toHaveBeenCalledWith(
    'Alhamdulillah, I have completed the Quran.\n604 pages · 2 days · 10–11 Jan',
  );
});
