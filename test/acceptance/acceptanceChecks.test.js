import {act, screen} from '@testing-library/react-native';

import {createData} from '../support/records';
import {
  advanceTime,
  getLabel,
  getText,
  logReading,
  press,
  renderApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';

test('1. first launch shows no active target and lists no data', async () => {
  await renderApp();
  expect(screen.getByText('No active target')).toBeOnTheScreen();

  await press('tabs.history');
  expect(screen.getByText('No reading yet')).toBeOnTheScreen();
});

test('2. 30 days give 20.5 pages today and finish on today + 29', async () => {
  await renderApp();
  await press('home.createTarget', 'setup.next', 'setup.mode.days');
  typeText('setup.plannedDays', '30');
  await press('setup.next', 'setup.save');

  expect(getText('home.todayTarget')).toBe('20.5');
  expect(getText('home.endDate')).toBe('9 Feb');
});

test('3. page 305 with a finish date in 10 days leaves 300 pages at 30 a day', async () => {
  await renderApp();
  await press('home.createTarget');
  typeText('setup.startPage', '305');
  await press('setup.next', 'setup.mode.date');
  typeText('setup.endDate', '2027-01-20');
  await press('setup.next', 'setup.save');

  expect(getText('home.pagesRemaining')).toBe('300');
  expect(getText('home.todayTarget')).toBe('30');
});

test('4. 10 pages a day are estimated to end on today + 60', async () => {
  await renderApp();
  await press('home.createTarget', 'setup.next', 'setup.mode.pagesPerDay');
  typeText('setup.pagesPerDay', '10');
  await press('setup.next', 'setup.save');

  expect(getText('home.endDate')).toBe('12 Mar');
  expect(getText('home.daysRemaining')).toBe('61');
});

test('5. 6 of 10 pages carry a shortfall of 4 into the next day', async () => {
  const {clock} = await renderApp({data: createData({pagesPerDay: 10})});
  await logReading('pagesRead', '6');
  clock.advanceDays(1);
  await returnToForeground();

  expect(getText('home.todayTarget')).toBe('14');
  expect(getText('home.carriedPages')).toBe('Shortfall 4');
});

test('6. reaching page 52 from 40 adds 12 pages, and 50 is then rejected', async () => {
  await renderApp({data: createData({startPage: 41, plannedDays: 30})});
  await logReading('pageReached', '52');
  expect(getText('home.todayActualPages')).toBe('12');
  expect(getText('home.currentPage')).toBe('52');

  await logReading('pageReached', '50');
  expect(getText('log.inputValue.error')).toBe(
    'Page must be after your current page (52)',
  );
});

test('7. reading 8 pages from 52 reaches page 60 and updates the percentage', async () => {
  await renderApp({data: createData({startPage: 53, pagesPerDay: 20})});
  await logReading('pagesRead', '8');

  expect(getText('home.currentPage')).toBe('60');
  expect(getText('home.todayPercent')).toBe('40%');
});

test('8. a target of 20 gives each of five slots 4 consecutive pages', async () => {
  await renderApp({data: createData({pagesPerDay: 20})});

  const labels = screen
    .getAllByRole('checkbox')
    .map(slot => slot.props.accessibilityLabel);
  expect(labels).toEqual([
    'After Fajr, Pages 1–4 · 4 pages',
    'After Dhuhr, Pages 5–8 · 4 pages',
    'After Asr, Pages 9–12 · 4 pages',
    'After Maghrib, Pages 13–16 · 4 pages',
    'After Isha, Pages 17–20 · 4 pages',
  ]);
});

test('9. a reminder one minute ahead is scheduled, and its tap opens Home', async () => {
  const {notifier, clock} = await renderApp({
    data: createData({pagesPerDay: 20}),
  });
  await press('tabs.settings', 'settings.addReminder');
  typeText('reminder.time', '12:01');
  await press('dialog.confirm');
  expect(notifier.scheduled).toMatchObject([
    {
      title: "Today's target: 20 pages",
      timestamp: clock.getTimestamp() + 60000,
    },
  ]);

  act(() => notifier.tapNotification());
  await advanceTime();
  expect(screen.getByTestId('tabs.home')).toBeSelected();
});

test('10. with permission denied the reminder is saved, and a banner links to the system settings', async () => {
  const {notifier} = await renderApp({permission: {status: 'denied'}});
  await press('tabs.settings', 'settings.addReminder', 'dialog.confirm');
  expect(getLabel('settings.reminder.0')).toBe('20:00, Not delivered');
  expect(getLabel('settings.notificationsOff.action')).toBe(
    'Open system settings',
  );

  await press('settings.notificationsOff.action');
  expect(notifier.openSettings).toHaveBeenCalledTimes(1);
});

test('11. the last 5 pages complete the target, move it to History and disable logging', async () => {
  await renderApp({data: createData({plannedDays: 30, dailyPages: [599]})});
  await logReading('pagesRead', '5');
  expect(getText('completion.message')).toBe('You have completed the Quran.');

  await press('completion.done');
  expect(screen.getByTestId('home.logReading')).toBeDisabled();

  await press('tabs.history');
  expect(getLabel('history.pastTarget.0')).toBe(
    'Completed, 11 Jan\n604 pages · 1 day · 100%',
  );
});

describe('12. deleting one of two logs of a day recalculates the page, the day and later targets', () => {
  const startDate = '2027-01-10';

  async function expectOnlySixPagesYesterday() {
    expect(getText('day.actualPages')).toBe('6');
    await press('screen.back', 'tabs.home');
    expect(getText('home.currentPage')).toBe('6');
    expect(getText('home.todayTarget')).toBe('14');
  }

  test('with "Pages read" logs', async () => {
    await renderApp({
      data: createData({startDate, pagesPerDay: 10, dailyPages: [[4, 6]]}),
    });
    await press(
      'tabs.history',
      'history.day.2027-01-10',
      'logs.1.delete',
      'dialog.confirm',
    );

    await expectOnlySixPagesYesterday();
  });

  test('with the last "Page reached" log', async () => {
    const data = createData({startDate, pagesPerDay: 10, dailyPages: [[6, 4]]});
    const logs = data.logs.map(log => ({
      ...log,
      inputMode: 'pageReached',
      inputValue: log.pageAfter,
    }));
    await renderApp({data: {...data, logs}});
    await press(
      'tabs.history',
      'history.day.2027-01-10',
      'logs.2.delete',
      'dialog.confirm',
    );

    await expectOnlySixPagesYesterday();
  });
});
