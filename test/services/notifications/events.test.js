import {describeOnPlatform} from '../support/describeOnPlatform';
import {flushPromises} from '../support/flushPromises';
import {loadNotifier, NATIVE_EVENT_TYPES} from '../support/loadNotifier';

const detail = {notification: {id: 'abc', data: {reminderId: 'reminder-1'}}};
const PRESS_EVENT = {type: NATIVE_EVENT_TYPES.press, detail};
const DELIVERED_EVENT = {type: NATIVE_EVENT_TYPES.delivered, detail};
const DISMISSED_EVENT = {type: NATIVE_EVENT_TYPES.dismissed, detail};

async function subscribeToTaps(notifier) {
  const listener = jest.fn();
  const unsubscribe = notifier.addTapListener(listener);
  await flushPromises();
  return {listener, unsubscribe};
}

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
  'calls the tap listener for a press from %s',
  async emitterName => {
    const context = loadNotifier();
    const {listener} = await subscribeToTaps(context.notifier);

    await context[emitterName](PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('does not call the tap listener for a dismissal', async () => {
  const {notifier, emitForegroundEvent} = loadNotifier();
  const {listener} = await subscribeToTaps(notifier);

  emitForegroundEvent(DISMISSED_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

test('does not call a tap listener that unsubscribed', async () => {
  const {notifier, emitForegroundEvent} = loadNotifier();
  const {listener, unsubscribe} = await subscribeToTaps(notifier);

  unsubscribe();
  emitForegroundEvent(PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers an earlier tap once, to the first listener only', async () => {
  const {notifier, emitBackgroundEvent} = loadNotifier();
  await emitBackgroundEvent(PRESS_EVENT);

  const first = await subscribeToTaps(notifier);
  const second = await subscribeToTaps(notifier);

  expect(first.listener).toHaveBeenCalledTimes(1);
  expect(second.listener).not.toHaveBeenCalled();
});

test('keeps an earlier tap when the first listener unsubscribes at once', async () => {
  const {notifier, emitBackgroundEvent} = loadNotifier();
  await emitBackgroundEvent(PRESS_EVENT);
  notifier.addTapListener(jest.fn())();
  await flushPromises();

  const {listener} = await subscribeToTaps(notifier);

  expect(listener).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  test('delivers the tap that launched the app', async () => {
    const {notifier} = loadNotifier({initialNotification: detail});

    const {listener} = await subscribeToTaps(notifier);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers a launch tap once when it also arrived as an event', async () => {
    const {notifier, emitBackgroundEvent} = loadNotifier({
      initialNotification: detail,
    });
    await emitBackgroundEvent(PRESS_EVENT);

    const {listener} = await subscribeToTaps(notifier);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers an earlier tap when getInitialNotification rejects', async () => {
    const {notifier, nativeModule, emitBackgroundEvent} = loadNotifier();
    nativeModule.getInitialNotification.mockRejectedValue(new Error('failed'));
    await emitBackgroundEvent(PRESS_EVENT);

    const {listener} = await subscribeToTaps(notifier);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
    'passes the reminder id of a delivery from %s',
    async emitterName => {
      const context = loadNotifier();
      const listener = jest.fn();
      context.notifier.addDeliveryListener(listener);

      await context[emitterName](DELIVERED_EVENT);

      expect(listener.mock.calls).toEqual([['reminder-1']]);
    },
  );

  test('ends the headless task after the delivery listener finishes', async () => {
    const {notifier, emitBackgroundEvent} = loadNotifier();
    const steps = [];
    notifier.addDeliveryListener(async () => {
      await flushPromises();
      steps.push('listener');
    });

    await emitBackgroundEvent(DELIVERED_EVENT);
    steps.push('task');

    expect(steps).toEqual(['listener', 'task']);
  });

  test('does not call a delivery listener that unsubscribed', async () => {
    const {notifier, emitBackgroundEvent} = loadNotifier();
    const listener = jest.fn();
    notifier.addDeliveryListener(listener)();

    await emitBackgroundEvent(DELIVERED_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});

describeOnPlatform('ios', () => {
  test('ignores the foreground delivery event', () => {
    const {notifier, emitForegroundEvent} = loadNotifier();
    const listener = jest.fn();
    notifier.addDeliveryListener(listener);

    emitForegroundEvent(DELIVERED_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});
