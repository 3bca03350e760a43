import {MAX_REMINDER_COUNT} from '../limits';
import {ValidationError} from '../ValidationError';

function toMinuteOfDay({hour, minute}) {
  return hour * 60 + minute;
}

/** Returns `reminders` sorted by time, with `reminder` added or replacing the one that has its id. */
export function applyReminder(reminders, reminder) {
  const otherReminders = reminders.filter(item => item.id !== reminder.id);
  if (otherReminders.length >= MAX_REMINDER_COUNT) {
    throw new ValidationError('reminderLimit', {max: MAX_REMINDER_COUNT});
  }
  const minuteOfDay = toMinuteOfDay(reminder);
  if (otherReminders.some(item => toMinuteOfDay(item) === minuteOfDay)) {
    throw new ValidationError('reminderTimeTaken');
  }
  return [...otherReminders, reminder].sort(
    (first, second) => toMinuteOfDay(first) - toMinuteOfDay(second),
  );
}

const SUGGESTED_HOURS = [20, 5, 13, 16, 18, 21, 6, 9, 12, 15];

/** Returns a time for a new reminder that none of `reminders` has. */
export function suggestReminderTime(reminders) {
  const unusedHour = SUGGESTED_HOURS.find(
    hour => !reminders.some(item => item.hour === hour && item.minute === 0),
  );
  return {hour: unusedHour ?? SUGGESTED_HOURS[0], minute: 0};
}
