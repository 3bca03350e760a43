import {isSameSlot} from '../../../logic/prayers/prayerSlots';
import {applyReminder} from '../../../logic/reminders/reminderList';
import {requireActiveRecord} from './requireActiveRecord';

export async function updateSettings({state, transaction}, changes) {
  const settings = {...state.settings, ...changes};
  await transaction.saveSettings(settings);
  return {settings};
}

export async function setPrayerSlotEnabled(context, slot, enabled) {
  const prayerSlots = context.state.prayerSlots.map(item =>
    isSameSlot(item, slot) ? {...item, enabled} : item,
  );
  await context.transaction.replacePrayerSlots(prayerSlots);
  return {prayerSlots};
}

/** Only the active target's checks of today are ever shown, so older ones are dropped. */
export async function setSlotChecked(context, {key, position}, isChecked) {
  const {state, transaction, today} = context;
  const targetId = requireActiveRecord(state).target.id;
  const check = {targetId, date: today, key, position};
  const otherChecks = state.slotChecks.filter(
    item =>
      item.targetId === targetId &&
      item.date === today &&
      !isSameSlot(item, check),
  );
  const slotChecks = isChecked ? [...otherChecks, check] : otherChecks;
  await transaction.replaceSlotChecks(slotChecks);
  return {slotChecks};
}

async function saveReminders(transaction, reminders) {
  await transaction.replaceReminders(reminders);
  return {reminders};
}

export async function addReminder(context, {hour, minute}) {
  const reminders = applyReminder(context.state.reminders, {
    id: context.createId(),
    hour,
    minute,
    enabled: true,
    notificationId: null,
  });
  return {
    ...(await saveReminders(context.transaction, reminders)),
    ...(await updateSettings(context, {isReminderOfferDismissed: true})),
  };
}

export function updateReminder({state, transaction}, reminderId, changes) {
  const reminder = state.reminders.find(item => item.id === reminderId);
  if (!reminder) {
    return {};
  }
  const reminders = applyReminder(state.reminders, {...reminder, ...changes});
  return saveReminders(transaction, reminders);
}

export function deleteReminder({state, transaction}, reminderId) {
  const reminders = state.reminders.filter(item => item.id !== reminderId);
  return saveReminders(transaction, reminders);
}
