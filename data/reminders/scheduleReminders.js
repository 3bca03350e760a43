import {formatReminderText} from '../../localization/formatReminderText';
import {getNextOccurrence} from '../../logic/dates/localTime';
import {getReminderContent} from '../../logic/reminders/getReminderContent';
import {selectLocalizer, selectProgress} from '../store/selectors';

// Notifee rejects a timestamp that has passed by the time it is validated.
const SCHEDULING_MARGIN_MS = 5000;

/**
 * Schedules each enabled reminder under a new notification id, with the text for the date on
 * which it next fires. Resolves to `{notificationIds, failedReminderIds}`; the first maps every
 * given reminder's id to its notification id, or to null if nothing was scheduled.
 */
export async function scheduleReminders(services, state, reminders) {
  const {notifier, clock, crashReporter} = services;
  const notificationIds = new Map(reminders.map(({id}) => [id, null]));
  const failedReminderIds = [];
  if (
    state.permission?.status !== 'granted' ||
    selectProgress(state)?.isPaused
  ) {
    return {notificationIds, failedReminderIds};
  }

  const contentByDate = new Map();
  for (const reminder of reminders.filter(item => item.enabled)) {
    const {date, timestamp} = getNextOccurrence(
      reminder,
      clock.getTimestamp() + SCHEDULING_MARGIN_MS,
      clock.getTimeZone(),
    );
    if (!contentByDate.has(date)) {
      contentByDate.set(date, getReminderContent(state.activeRecord, date));
    }
    const content = contentByDate.get(date);
    if (!content) {
      continue;
    }
    try {
      const notificationId = await notifier.schedule(
        {...reminder, nextTimestamp: timestamp},
        formatReminderText(selectLocalizer(state), content),
      );
      notificationIds.set(reminder.id, notificationId);
    } catch (error) {
      failedReminderIds.push(reminder.id);
      crashReporter.reportCrash(error);
    }
  }
  return {notificationIds, failedReminderIds};
}
