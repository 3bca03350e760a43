export const GRANTED_PERMISSION = {
  status: 'granted',
  isChannelBlocked: false,
  canScheduleExactAlarms: true,
};

let lastId = 0;

/** A stateful Notifier. Tests read `scheduled` and change `permission` or `schedulingError`. */
export function createFakeNotifier(permission) {
  const tapListeners = new Set();
  const deliveryListeners = new Set();

  const notifier = {
    scheduled: [],
    permission: {...GRANTED_PERMISSION, ...permission},
    schedulingError: null,

    async schedule(reminder, text) {
      if (notifier.schedulingError) {
        throw notifier.schedulingError;
      }
      lastId += 1;
      const id = `notification-${lastId}`;
      notifier.scheduled.push({
        id,
        reminderId: reminder.id,
        timestamp: reminder.nextTimestamp,
        ...text,
      });
      return id;
    },
    async cancel(id) {
      notifier.scheduled = notifier.scheduled.filter(item => item.id !== id);
    },
    async cancelAll() {
      notifier.scheduled = [];
    },
    getScheduledIds: async () => notifier.scheduled.map(item => item.id),
    getPermission: async () => notifier.permission,
    requestPermission: jest.fn(async () => notifier.permission),
    openSettings: jest.fn(async () => {}),
    openExactAlarmSettings: jest.fn(async () => {}),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    addDeliveryListener(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },

    /** Delivers the scheduled `item`, as Android does. */
    fireNotification: item =>
      Promise.all(
        [...deliveryListeners].map(listener => listener(item.reminderId)),
      ),
    tapNotification: () => tapListeners.forEach(listener => listener()),
  };
  return notifier;
}
