import {act, fireEvent, screen} from '@testing-library/react-native';

import {GRANTED_PERMISSION} from '../fakes/createFakeNotifier';
import {buildReminder, createData} from '../support/records';
import {
  advanceTime,
  getLabel,
  getText,
  press,
  renderApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';

const DATA = createData(
  {pagesPerDay: 10},
  {reminders: [buildReminder(17, 30)]},
);

async function openSettings(options) {
  const app = await renderApp({data: DATA, ...options});
  await press('tabs.settings');
  return app;
}

test("a time is shown in the phone's 12-hour format", async () => {
  await openSettings({uses24HourClock: false});
  expect(getLabel('settings.reminder.0')).toBe('5:30 PM, Every day');
});

test('the list is sorted by time', async () => {
  await openSettings();
  await press('settings.addReminder');
  typeText('reminder.time', '05:00');
  await press('dialog.confirm');
  expect(getLabel('settings.reminder.0')).toBe('05:00, Every day');
});

test('a time that another reminder has is rejected', async () => {
  await openSettings();
  await press('settings.addReminder');
  typeText('reminder.time', '17:30');
  await press('dialog.confirm');
  expect(getText('reminder.time.error')).toBe(
    'You already have a reminder at this time.',
  );
});

test('an edited time moves the trigger', async () => {
  const {notifier} = await openSettings();
  await press('settings.reminder.0');
  typeText('reminder.time', '18:00');
  await press('dialog.confirm');
  expect(notifier.scheduled).toMatchObject([
    {timestamp: Date.parse('2027-01-11T18:00:00+07:00')},
  ]);
});

test('switching a reminder off cancels its trigger', async () => {
  const {notifier} = await openSettings();
  fireEvent(
    screen.getByTestId('settings.reminder.0.enabled'),
    'valueChange',
    false,
  );
  await advanceTime();
  expect(notifier.scheduled).toEqual([]);
});

test('deleting a reminder cancels its trigger', async () => {
  const {notifier} = await openSettings();
  await press('settings.reminder.0', 'reminder.delete');
  expect(screen.queryByTestId('settings.reminder.0')).toBeNull();
  expect(notifier.scheduled).toEqual([]);
});

test('adding is disabled at 10 reminders', async () => {
  await openSettings({
    data: {
      reminders: Array.from({length: 10}, (_, hour) => buildReminder(hour)),
    },
  });
  expect(screen.getByTestId('settings.addReminder')).toBeDisabled();
});

test('no banner is shown before a reminder exists', async () => {
  await openSettings({data: {}, permission: {status: 'denied'}});
  expect(screen.queryByTestId('settings.notificationsOff')).toBeNull();
});

test('a blocked channel marks the reminder "Not delivered"', async () => {
  await openSettings({permission: {isChannelBlocked: true}});
  expect(getLabel('settings.reminder.0')).toBe('17:30, Not delivered');
});

test('coming back with permission granted clears the banner and the mark', async () => {
  const {notifier} = await openSettings({permission: {status: 'denied'}});
  notifier.permission = GRANTED_PERMISSION;
  await returnToForeground();
  expect(screen.queryByTestId('settings.notificationsOff')).toBeNull();
  expect(getLabel('settings.reminder.0')).toBe('17:30, Every day');
});

test('a scheduling failure leaves the reminder saved and marked until a retry succeeds', async () => {
  const {notifier} = await openSettings({data: {}});
  notifier.schedulingError = new Error('Alarm service unavailable');
  await press('settings.addReminder', 'dialog.confirm');
  expect(getLabel('settings.reminder.0')).toBe('20:00, Not delivered');

  notifier.schedulingError = null;
  await press('settings.schedulingFailed.action');
  expect(getLabel('settings.reminder.0')).toBe('20:00, Every day');
});

test('deleting the reminder that failed clears the failure notice', async () => {
  const {notifier} = await openSettings();
  notifier.schedulingError = new Error('Alarm service unavailable');
  await press('settings.addReminder', 'dialog.confirm');
  notifier.schedulingError = null;
  await press('settings.reminder.1', 'reminder.delete');
  expect(screen.queryByTestId('settings.schedulingFailed')).toBeNull();
});

test('exact timing is offered where the phone withholds it', async () => {
  const {notifier} = await openSettings({
    permission: {canScheduleExactAlarms: false},
  });
  await press('settings.inexactTiming.action');
  expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('Settings says that a paused target sends no reminders', async () => {
  await renderApp({data: DATA});
  await press(
    'home.targetCard',
    'detail.pause',
    'dialog.confirm',
    'screen.back',
    'tabs.settings',
  );
  expect(getText('settings.remindersPaused')).toContain(
    'no reminders are sent',
  );
});

test('a notification tap opens Home from the second step of Setup', async () => {
  const {notifier} = await renderApp();
  await press('home.createTarget', 'setup.next');
  act(() => notifier.tapNotification());
  await advanceTime();
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});
