import {describeOnPlatform} from '../support/describeOnPlatform';
import {loadNotifier, NATIVE_AUTHORIZATION} from '../support/loadNotifier';

test.each([
  ['notDetermined', 'undetermined'],
  ['denied', 'denied'],
  ['authorized', 'granted'],
  ['provisional', 'granted'],
])('reports native status %s as %s', async (nativeStatus, status) => {
  const {notifier} = loadNotifier({
    authorizationStatus: NATIVE_AUTHORIZATION[nativeStatus],
  });

  expect(await notifier.getPermission()).toEqual({
    status,
    isChannelBlocked: false,
    canScheduleExactAlarms: true,
  });
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
])('reports prompt result %s as %s', async (promptResult, status) => {
  const {notifier} = loadNotifier({
    authorizationStatus: NATIVE_AUTHORIZATION.notDetermined,
    promptResult: NATIVE_AUTHORIZATION[promptResult],
  });

  expect(await notifier.requestPermission()).toEqual({
    status,
    isChannelBlocked: false,
    canScheduleExactAlarms: true,
  });
});

describeOnPlatform('android', () => {
  test('reports a blocked channel while permission is granted', async () => {
    const {notifier} = loadNotifier({blockedChannelId: 'reminders'});

    expect(await notifier.getPermission()).toMatchObject({
      status: 'granted',
      isChannelBlocked: true,
    });
  });

  test('reports withheld exact-alarm access', async () => {
    const {notifier} = loadNotifier({hasExactAlarmAccess: false});

    expect((await notifier.getPermission()).canScheduleExactAlarms).toBe(false);
  });

  test("opens the app's notification settings when permission is denied", async () => {
    const {notifier, nativeModule} = loadNotifier({
      authorizationStatus: NATIVE_AUTHORIZATION.denied,
      blockedChannelId: 'reminders',
    });

    await notifier.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  test("opens the channel's settings when only the channel is blocked", async () => {
    const {notifier, nativeModule} = loadNotifier({
      blockedChannelId: 'reminders',
    });

    await notifier.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      'reminders',
    );
  });

  test('opens the exact-alarm settings', async () => {
    const {notifier, nativeModule} = loadNotifier();

    await notifier.openExactAlarmSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', () => {
  test("opens the app's screen in Settings", async () => {
    const {notifier, Linking} = loadNotifier();

    await notifier.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
