import {describeOnPlatform} from '../support/describeOnPlatform';
import {loadNotifier} from '../support/loadNotifier';

const REMINDER = {
  id: 'reminder-1',
  hour: 5,
  minute: 0,
  nextTimestamp: Date.now() + 3600000,
};
const TEXT = {
  title: "Today's target: 20 pages",
  body: 'Pages 41–60 · as of 12 Jan',
  channelName: 'Reading reminders',
};

async function scheduleReminder({text = TEXT, initialState} = {}) {
  const {notifier, state} = loadNotifier(initialState);
  const notificationId = await notifier.schedule(REMINDER, text);
  return {
    notifier,
    state,
    notificationId,
    ...state.triggers.get(notificationId),
  };
}

function loadLibraryEnums() {
  return require('@notifee/react-native');
}

test('schedules a daily trigger that starts at nextTimestamp', async () => {
  const {trigger} = await scheduleReminder();
  const {RepeatFrequency, TriggerType} = loadLibraryEnums();

  expect(trigger).toMatchObject({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.nextTimestamp,
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test('sends the text and the reminder id to the native module', async () => {
  const {notification} = await scheduleReminder();

  expect(notification).toMatchObject({
    title: TEXT.title,
    body: TEXT.body,
    data: {reminderId: 'reminder-1'},
  });
});

test('accepts text without a body', async () => {
  const {notification} = await scheduleReminder({
    text: {title: 'Set a reading target', channelName: 'Reading reminders'},
  });

  expect([notification.title, notification.body]).toEqual([
    'Set a reading target',
    undefined,
  ]);
});

test('uses a new notification id each time', async () => {
  const {notifier, notificationId} = await scheduleReminder();

  const secondId = await notifier.schedule(REMINDER, TEXT);

  expect(await notifier.getScheduledIds()).toEqual([notificationId, secondId]);
});

test("rejects when Notifee's validator refuses the timestamp", async () => {
  const {notifier} = loadNotifier();

  await expect(
    notifier.schedule({...REMINDER, nextTimestamp: Date.now() - 1}, TEXT),
  ).rejects.toThrow('must be in the future');
});

test('cancel removes only the given trigger', async () => {
  const {notifier, notificationId} = await scheduleReminder();
  const secondId = await notifier.schedule(REMINDER, TEXT);

  await notifier.cancel(notificationId);

  expect(await notifier.getScheduledIds()).toEqual([secondId]);
});

test('cancel leaves a displayed notification visible', async () => {
  const {notifier, state, notificationId} = await scheduleReminder();
  state.displayedIds.add(notificationId);

  await notifier.cancel(notificationId);

  expect([...state.displayedIds]).toEqual([notificationId]);
});

test('cancelAll removes triggers and displayed notifications', async () => {
  const {notifier, state, notificationId} = await scheduleReminder();
  state.displayedIds.add(notificationId);

  await notifier.cancelAll();

  expect([...state.triggers, ...state.displayedIds]).toEqual([]);
});

describeOnPlatform('android', () => {
  test('posts to an audible channel with the localized name', async () => {
    const {state, notification} = await scheduleReminder();

    expect(state.channels.get(notification.android.channelId)).toMatchObject({
      name: 'Reading reminders',
      sound: 'default',
    });
  });

  test('launches the app on a tap', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.android.pressAction).toMatchObject({
      id: 'default',
      launchActivity: 'default',
    });
  });

  test('uses an exact alarm when the app has access', async () => {
    const {trigger} = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(
      loadLibraryEnums().AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
  });

  test('uses an inexact alarm when access is withheld', async () => {
    const {trigger} = await scheduleReminder({
      initialState: {hasExactAlarmAccess: false},
    });

    expect(trigger.alarmManager.type).toBe(
      loadLibraryEnums().AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
  });
});

describeOnPlatform('ios', () => {
  test('plays the default sound', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.ios.sound).toBe('default');
  });
});
