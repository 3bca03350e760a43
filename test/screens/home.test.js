import {fireEvent, screen} from '@testing-library/react-native';

import {createData, repeatValue} from '../support/records';
import {
  advanceTime,
  getText,
  press,
  renderApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';

const TEN_A_DAY = createData({pagesPerDay: 10});
const FAJR_SLOT = 'home.slot.subuh.after';

describe('"Done for today"', () => {
  test('logs the rest of the target in one tap and then hides', async () => {
    await renderApp({data: createData({pagesPerDay: 10, dailyPages: [3.5]})});
    await press('home.doneForToday');
    expect(getText('home.currentPage')).toBe('10');
    expect(screen.queryByTestId('home.doneForToday')).toBeNull();
  });

  test('can be undone', async () => {
    await renderApp({data: createData({pagesPerDay: 10, dailyPages: [3.5]})});
    await press('home.doneForToday', 'toast.action');
    expect(getText('home.currentPage')).toBe('3.5');
  });

  test('saves once on a double tap', async () => {
    const {store} = await renderApp({data: TEN_A_DAY});
    fireEvent.press(screen.getByTestId('home.doneForToday'));
    await press('home.doneForToday');
    expect(store.getState().activeRecord.logs).toHaveLength(1);
  });

  test('offers a retry after a failed write', async () => {
    const {repository} = await renderApp({data: TEN_A_DAY});
    repository.failNextTransaction(new Error('database or disk is full'));
    await press('home.doneForToday');
    expect(getText('home.currentPage')).toBe('0');

    await press('toast.action');
    expect(getText('home.currentPage')).toBe('10');
  });

  test('opens Completion on the last day', async () => {
    await renderApp({data: createData({startPage: 600, pagesPerDay: 10})});
    await press('home.doneForToday');
    expect(getText('completion.message')).toBe(
      'You have completed pages 600–604.',
    );
  });
});

test('today rolls over at midnight while the app is open', async () => {
  const {clock} = await renderApp({
    data: TEN_A_DAY,
    now: '2027-01-11T23:59:00+07:00',
  });
  clock.setNow('2027-01-12T00:00:00+07:00');
  await advanceTime(60000);
  expect(getText('home.date')).toBe('Tuesday, 12 Jan');
});

test('a new time zone is read on return to the foreground', async () => {
  const {clock} = await renderApp({
    data: createData({startDate: '2027-01-01', pagesPerDay: 10}),
  });
  clock.setTimeZone('America/Los_Angeles');
  await returnToForeground();
  expect(getText('home.date')).toBe('Sunday, 10 Jan');
});

test('in days mode a shortfall is said to be spread over the days left', async () => {
  await renderApp({
    data: createData({startDate: '2027-01-10', plannedDays: 30}),
  });
  expect(getText('home.todayStatus')).toBe(
    'To page 21 · shortfall spread over 29 days',
  );
});

test('an excess that covers today says that nothing is due', async () => {
  await renderApp({
    data: createData({
      startDate: '2027-01-10',
      pagesPerDay: 10,
      dailyPages: [25],
    }),
  });
  expect(getText('home.carriedPages')).toBe('Excess 15');
  expect(getText('home.todayStatus')).toContain('Nothing is due today');
});

describe('a prayer slot', () => {
  test('logs no reading when checked', async () => {
    await renderApp({data: TEN_A_DAY});
    await press(FAJR_SLOT);
    expect(screen.getByTestId(FAJR_SLOT)).toBeChecked();
    expect(getText('home.currentPage')).toBe('0');
  });

  test('is clear the next day', async () => {
    const {clock} = await renderApp({data: TEN_A_DAY});
    await press(FAJR_SLOT);
    clock.advanceDays(1);
    await returnToForeground();
    expect(screen.getByTestId(FAJR_SLOT)).not.toBeChecked();
  });

  test('keeps its pages while the reader logs', async () => {
    await renderApp({data: createData({pagesPerDay: 10, dailyPages: [7]})});
    expect(getText(FAJR_SLOT)).toContain('Pages 1–2');
  });
});

describe('a target that has not started', () => {
  const data = createData({startDate: '2027-02-08', plannedDays: 29});

  test("counts down, shows the first day's target and disables logging", async () => {
    await renderApp({data});
    expect(getText('home.notStarted')).toContain(
      'Starts in 28 daysYou begin on Monday, 8 February with 21 pages.',
    );
    expect(screen.getByTestId('home.logReading')).toBeDisabled();
  });

  test('can start today with the same length', async () => {
    await renderApp({data});
    await press('home.startToday');
    expect(getText('home.endDate')).toBe('8 Feb');
  });
});

describe('an overdue target', () => {
  const data = createData({
    startDate: '2026-12-12',
    plannedDays: 30,
    dailyPages: repeatValue(18, 30),
  });

  test('is due in full, without "Done for today"', async () => {
    await renderApp({data});
    expect(getText('home.overdue')).toContain('Overdue by 1 day');
    expect(getText('home.todayTarget')).toBe('64');
    expect(screen.queryByTestId('home.doneForToday')).toBeNull();
  });

  test('spreads its pages over an extended end date', async () => {
    await renderApp({data});
    await press('home.extendEndDate');
    typeText('detail.endDate', '2027-01-18');
    await press('dialog.confirm');
    expect(getText('home.todayTarget')).toBe('8');
  });
});

test('the header has the Hijri date with its adjustment', async () => {
  await renderApp({
    data: createData({pagesPerDay: 10}, {settings: {hijriAdjustment: -1}}),
  });
  expect(getText('home.hijriDate')).toBe('2 Sha‘ban 1448');
});

test('another edition shows pages alone', async () => {
  await renderApp({data: createData({totalPages: 611, pagesPerDay: 10})});
  expect(screen.queryByText(/Juz/)).toBeNull();
});

test('the Quran app opens at the first ayah of the next page', async () => {
  const {sharing} = await renderApp({
    data: createData({pagesPerDay: 10, dailyPages: [21]}),
  });
  await press('home.openQuranApp');
  expect(sharing.openUrl).toHaveBeenCalledWith('quran://2/142');
});

test('a missing Quran app is explained', async () => {
  const {sharing} = await renderApp({data: TEN_A_DAY});
  sharing.openUrl.mockResolvedValue(false);
  await press('home.openQuranApp');
  expect(screen.getByText('No Quran app found')).toBeOnTheScreen();
});

test("today's progress is shared as plain text", async () => {
  const {sharing} = await renderApp({
    data: createData({pagesPerDay: 30, dailyPages: [25]}),
  });
  await press('home.share');
  expect(sharing.shareText).toHaveBeenCalledWith(
    'My Quran reading, Monday, 11 January\nRead today: 25 pages · Target: 30 pages\nPage 25 of 604 · Juz 2 · 4.1%',
  );
});

test('the reminder offer stays away once dismissed', async () => {
  const {repository} = await renderApp({data: TEN_A_DAY});
  await press('home.reminderOffer.dismiss');
  screen.unmount();
  await renderApp({repository});
  expect(screen.getByTestId('home.todayCard')).toBeOnTheScreen();
  expect(screen.queryByTestId('home.reminderOffer')).toBeNull();
});

test('the reminder offer leads to the saved reminder in Settings', async () => {
  await renderApp({data: TEN_A_DAY});
  await press('home.reminderOffer.add', 'dialog.confirm');
  expect(getText('settings.reminder.0')).toContain('20:00');
});
