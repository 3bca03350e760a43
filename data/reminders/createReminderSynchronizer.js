import {createSerialQueue} from '../createSerialQueue';
import {scheduleReminders} from './scheduleReminders';

async function saveNotificationIds({state, transaction}, notificationIds) {
  const reminders = state.reminders.map(reminder =>
    notificationIds.has(reminder.id)
      ? {...reminder, notificationId: notificationIds.get(reminder.id)}
      : reminder,
  );
  await transaction.replaceReminders(reminders);
  return {reminders};
}

/**
 * Keeps the scheduled notifications in step with the state. Its tasks run one at a time and never
 * reject: a reminder that could not be scheduled is listed in `failedReminderIds`.
 */
export function createReminderSynchronizer(services, stateContainer) {
  const {notifier, crashReporter} = services;
  const {getState, setState, runCommand} = stateContainer;
  const enqueue = createSerialQueue();
  let pendingSynchronization = null;

  function enqueueTask(task) {
    return enqueue(task).catch(error => {
      crashReporter.reportCrash(error);
    });
  }

  async function cancelUnownedTriggers() {
    const scheduledIds = await notifier.getScheduledIds();
    const ownedIds = getState().reminders.map(item => item.notificationId);
    for (const id of scheduledIds.filter(item => !ownedIds.includes(item))) {
      await notifier.cancel(id);
    }
  }

  async function rescheduleReminders(reminders) {
    const reminderIds = reminders.map(reminder => reminder.id);
    // Every reminder counts as failed until its new notification id is stored.
    let failedIds = reminderIds;
    try {
      setState({permission: await notifier.getPermission()});
      const result = await scheduleReminders(services, getState(), reminders);
      if (reminders.length > 0) {
        await runCommand(saveNotificationIds, result.notificationIds);
      }
      failedIds = result.failedReminderIds;
    } finally {
      const state = getState();
      const otherFailedIds = state.failedReminderIds.filter(
        id => !reminderIds.includes(id),
      );
      const storedIds = state.reminders.map(reminder => reminder.id);
      setState({
        failedReminderIds: [...otherFailedIds, ...failedIds].filter(id =>
          storedIds.includes(id),
        ),
      });
      await cancelUnownedTriggers();
    }
  }

  return {
    /** Reschedules every reminder. Requests that arrive before it starts share one run. */
    synchronizeAll() {
      pendingSynchronization ??= enqueueTask(() => {
        pendingSynchronization = null;
        return rescheduleReminders(getState().reminders);
      });
      return pendingSynchronization;
    },

    synchronizeOne: reminderId =>
      enqueueTask(() =>
        rescheduleReminders(
          getState().reminders.filter(reminder => reminder.id === reminderId),
        ),
      ),

    requestPermission() {
      // A run that is already waiting would finish before the reader answers the prompt.
      pendingSynchronization = null;
      return enqueueTask(() => notifier.requestPermission());
    },

    cancelAll: () => enqueueTask(() => notifier.cancelAll()),
  };
}
