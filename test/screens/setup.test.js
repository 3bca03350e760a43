import {fireEvent, screen} from '@testing-library/react-native';

import {createData} from '../support/records';
import {
  advanceTime,
  getLabel,
  getText,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

test('a quick start plan takes two taps from a fresh install', async () => {
  await renderApp();
  await press('home.quickStart.month', 'setup.save');
  expect(getText('home.todayTarget')).toBe('20.5');
});

test('a double tap on Save creates one target', async () => {
  const {store} = await renderApp();
  await press('home.quickStart.month');
  fireEvent.press(screen.getByTestId('setup.save'));
  await press('setup.save');
  expect(store.getState().pastTargets).toEqual([]);
});

test('bad input stays in its field, above a message with the cause and the range', async () => {
  await renderApp();
  await press('home.createTarget');
  typeText('setup.startPage', '12abc');
  await press('setup.next');
  expect(screen.getByTestId('setup.startPage')).toHaveDisplayValue('12abc');
  expect(getText('setup.startPage.error')).toBe(
    'Use digits only, for a number from 1 to 604.',
  );
});

test('the live preview follows the typed days', async () => {
  await renderApp();
  await press('home.createTarget', 'setup.next');
  typeText('setup.plannedDays', '10');
  expect(getText('setup.livePreview')).toContain(
    '60.5 pages a dayYou finish on Wednesday, 20 January',
  );
});

test('a plan that would already have ended names its end date', async () => {
  await renderApp();
  await press('home.createTarget');
  typeText('setup.startDate', '2026-11-01');
  await press('setup.next', 'setup.next');
  expect(getText('setup.plannedDays.error')).toContain(
    'would have ended on 30 Nov 2026',
  );
});

test('going back steps through Setup without losing input', async () => {
  await renderApp();
  await press('home.createTarget');
  typeText('setup.startPage', '305');
  await press('setup.next', 'setup.next', 'screen.back', 'screen.back');
  expect(screen.getByTestId('setup.startPage')).toHaveDisplayValue('305');
});

test('going back from a quick start plan closes Setup', async () => {
  await renderApp();
  await press('home.quickStart.month', 'screen.back');
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});

test('leaving with typed input asks first', async () => {
  await renderApp();
  await press('home.createTarget');
  typeText('setup.startPage', '305');
  await press('screen.back');
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();

  await press('dialog.confirm');
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});

test('a searched juz sets the start page and says so', async () => {
  await renderApp();
  await press('home.createTarget', 'setup.chooseStart');
  typeText('startPicker.search', '7');
  await advanceTime();
  await press('startPicker.juz.7');
  expect(screen.getByTestId('setup.startPage')).toHaveDisplayValue('121');
  expect(screen.getByText('Juz 7 starts on page 121')).toBeOnTheScreen();
});

test('another edition offers no choice by juz', async () => {
  await renderApp();
  await press('home.createTarget');
  typeText('setup.totalPages', '611');
  expect(screen.queryByTestId('setup.chooseStart')).toBeNull();
});

test('a failed save keeps the form and succeeds on retry', async () => {
  const {repository} = await renderApp();
  await press('home.quickStart.year');
  repository.failNextTransaction(new Error('database or disk is full'));
  await press('setup.save');
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTime();
  expect(getText('home.todayTarget')).toBe('2');
});

describe('the Ramadan plan', () => {
  test('is offered with its first day and daily target', async () => {
    await renderApp();
    expect(getLabel('home.quickStart.ramadan')).toBe(
      'Ramadan 1448, From 8 Feb · 21 pages a day',
    );
  });

  test('divides the days by the khatams after taking off the spare days', async () => {
    await renderApp();
    await press(
      'home.quickStart.ramadan',
      'setup.khatamCount.2',
      'setup.spareDayCount.increase',
    );
    expect(getText('setup.dayCount')).toBe('14');
  });

  test('offers no spare day on the last day', async () => {
    await renderApp({now: '2027-03-08T12:00:00+07:00'});
    await press('home.quickStart.ramadan');
    expect(screen.getByTestId('setup.spareDayCount.increase')).toBeDisabled();
  });

  test("is hidden outside the Hijri converter's range", async () => {
    await renderApp({now: '2080-01-01T12:00:00+07:00'});
    expect(screen.queryByTestId('home.quickStart.ramadan')).toBeNull();
  });
});

describe('restarting an overdue target', () => {
  const data = createData({
    startDate: '2026-12-01',
    plannedDays: 30,
    dailyPages: [540.5],
  });

  test('starts on the page after the last whole page read', async () => {
    await renderApp({data});
    await press('home.restart');
    expect(screen.getByTestId('setup.startPage')).toHaveDisplayValue('541');
  });

  test('keeps the old target if the confirmation is cancelled', async () => {
    const {store} = await renderApp({data});
    await press(
      'home.restart',
      'setup.quickStart.month',
      'setup.save',
      'dialog.cancel',
    );
    expect(store.getState().activeRecord.target).toEqual(data.targets[0]);
  });

  test('abandons the old target on confirmation', async () => {
    await renderApp({data});
    await press(
      'home.restart',
      'setup.quickStart.month',
      'setup.save',
      'dialog.confirm',
    );
    expect(getText('home.pagesRemaining')).toBe('64');
    await press('tabs.history', 'history.section.past');
    expect(getLabel('history.pastTarget.0')).toContain('Abandoned');
  });

  test('with a future plan warns that the active target ends now', async () => {
    await renderApp({data});
    await press('home.restart', 'setup.quickStart.ramadan');
    expect(getText('setup.futureNotice')).toContain(
      'Saving ends your current target now',
    );
  });
});
