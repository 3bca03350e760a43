import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {createTapEmitter} from './createTapEmitter';

const CHANNEL_ID = 'reminders';
const SMALL_ICON_NAME = 'ic_notification';
const SMALL_ICON_COLOR = '#0f7a72';

// Android never reports NOT_DETERMINED: from version 13 it reports DENIED before the first prompt.
const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function canScheduleExactAlarms(settings) {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function describePermission(settings) {
  return {
    status: PERMISSION_STATUSES[settings.authorizationStatus],
    isChannelBlocked: await notifee.isChannelBlocked(CHANNEL_ID),
    canScheduleExactAlarms: canScheduleExactAlarms(settings),
  };
}

async function getPermission() {
  return describePermission(await notifee.getNotificationSettings());
}

async function requestPermission() {
  return describePermission(
    await notifee.requestPermission({badge: false, carPlay: false}),
  );
}

/** Without exact-alarm access, an exact type resolves and schedules nothing. */
async function getAlarmType() {
  return canScheduleExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/**
 * Creates a daily trigger that starts at `reminder.nextTimestamp`, and resolves to its notification id.
 * Notifee generates a new id each time, because cancelling and then creating the same id is a race.
 */
async function schedule(reminder, {title, body, channelName}) {
  // For an existing channel this updates the name and keeps the user's settings.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  return notifee.createTriggerNotification(
    {
      title,
      body,
      data: {reminderId: reminder.id},
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: SMALL_ICON_NAME,
        color: SMALL_ICON_COLOR,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.nextTimestamp,
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: {type: await getAlarmType()},
    },
  );
}

/** Opens the system screen that holds the switch which blocks reminders. */
async function openSettings() {
  if (Platform.OS === 'ios') {
    await Linking.openSettings();
    return;
  }
  const {status, isChannelBlocked} = await getPermission();
  const isOnlyChannelBlocked = status === 'granted' && isChannelBlocked;
  await notifee.openNotificationSettings(
    isOnlyChannelBlocked ? CHANNEL_ID : undefined,
  );
}

/** iOS reports a cold-start tap as a PRESS event instead. */
async function wasLaunchedByTap() {
  return (
    Platform.OS === 'android' && Boolean(await notifee.getInitialNotification())
  );
}

/** Creates the Notifier on Notifee. Call it at startup, outside React, to receive background events. */
export function createNotifier() {
  const tapEmitter = createTapEmitter(wasLaunchedByTap);
  const deliveryListeners = new Set();

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      tapEmitter.emitTap();
    } else if (type === EventType.DELIVERED && Platform.OS === 'android') {
      const {reminderId} = detail.notification.data;
      // Android keeps the headless task alive until this promise settles.
      await Promise.all(
        [...deliveryListeners].map(listener => listener(reminderId)),
      );
    }
  }

  function addDeliveryListener(listener) {
    deliveryListeners.add(listener);
    return () => {
      deliveryListeners.delete(listener);
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    schedule,
    // Leaves a displayed notification in place, which `cancelNotification` would remove.
    cancel: notificationId => notifee.cancelTriggerNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getPermission,
    requestPermission,
    openSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    addTapListener: tapEmitter.addListener,
    addDeliveryListener,
  };
}
