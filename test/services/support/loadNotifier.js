// Replaces only Notifee's native module, so the library's JavaScript and validators run on every payload.
// Method names, constants and events follow NotifeeApiModule.java and NotifeeApiModule.m.

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const ANDROID_CANCEL_TYPE_TRIGGER = 2;

export const NATIVE_AUTHORIZATION = {
  notDetermined: -1,
  denied: 0,
  authorized: 1,
  provisional: 2,
};
export const NATIVE_EVENT_TYPES = {dismissed: 0, press: 1, delivered: 3};

function createNativeModule(state) {
  const getSettings = async () => ({
    authorizationStatus: state.authorizationStatus,
    android: {alarm: state.hasExactAlarmAccess ? 1 : 0},
    ios: {},
  });

  return {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: getSettings,
    async requestPermission() {
      state.authorizationStatus = state.promptResult;
      return getSettings();
    },
    async createChannel(channel) {
      state.channels.set(channel.id, channel);
    },
    isChannelBlocked: async channelId => state.blockedChannelId === channelId,
    async createTriggerNotification(notification, trigger) {
      state.triggers.set(notification.id, {notification, trigger});
    },
    getTriggerNotificationIds: async () => [...state.triggers.keys()],
    async cancelTriggerNotification(id) {
      state.triggers.delete(id);
    },
    async cancelNotification(id) {
      state.triggers.delete(id);
      state.displayedIds.delete(id);
    },
    async cancelAllNotificationsWithIds([id], cancelType) {
      state.triggers.delete(id);
      if (cancelType !== ANDROID_CANCEL_TYPE_TRIGGER) {
        state.displayedIds.delete(id);
      }
    },
    async cancelAllNotifications() {
      state.triggers.clear();
      state.displayedIds.clear();
    },
    getInitialNotification: jest.fn(async () => state.initialNotification),
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
  };
}

/** Loads a fresh copy of Notifee and the notifier. `state` is the device's mutable notification state. */
export function loadNotifier(initialState = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');

  const state = {
    authorizationStatus: NATIVE_AUTHORIZATION.authorized,
    promptResult: NATIVE_AUTHORIZATION.authorized,
    hasExactAlarmAccess: true,
    blockedChannelId: null,
    initialNotification: null,
    channels: new Map(),
    triggers: new Map(),
    displayedIds: new Set(),
    ...initialState,
  };
  const nativeModule = createNativeModule(state);
  NativeModules.NotifeeApiModule = nativeModule;

  const headlessTaskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) =>
      headlessTaskProviders.set(name, provider),
    );

  const {
    createNotifier,
  } = require('../../../services/notifications/createNotifier');

  return {
    notifier: createNotifier(),
    state,
    nativeModule,
    Linking,
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: async event =>
      Platform.OS === 'android'
        ? headlessTaskProviders.get(EVENT_NAME)()(event)
        : DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event),
  };
}
