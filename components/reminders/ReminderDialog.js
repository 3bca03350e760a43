import {useState} from 'react';

import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useSubmit} from '../../hooks/useSubmit';
import {suggestReminderTime} from '../../logic/reminders/reminderList';
import {ActionDialog} from '../dialogs/ActionDialog';
import {TimeRow} from '../inputs/DateTimeRow';
import {ListRow} from '../lists/ListRow';

/** Adds a reminder, or edits or deletes the given `reminder`. */
export function ReminderDialog({reminder, onSaved, onClose}) {
  const {t, formatTime} = useLocalizer();
  const {addReminder, updateReminder, deleteReminder} = useCommands();
  const reminders = useSelector(state => state.reminders);
  const showToast = useShowToast();
  const [time, setTime] = useState(() =>
    reminder
      ? {hour: reminder.hour, minute: reminder.minute}
      : suggestReminderTime(reminders),
  );

  async function saveReminder() {
    await (reminder ? updateReminder(reminder.id, time) : addReminder(time));
    showToast({message: t('reminders.saved', {time: formatTime(time)})});
    onSaved?.();
  }

  async function removeReminder() {
    await deleteReminder(reminder.id);
    showToast({message: t('reminders.deleted', {time: formatTime(reminder)})});
  }

  const {submit, retry, fieldError, saveError, clearError} = useSubmit(
    async action => {
      await action();
      onClose();
    },
  );

  return (
    <ActionDialog
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
      confirmLabel={t('common.save')}
      closesOnBackdropPress={false}
      isEdgeToEdge
      saveError={saveError}
      onConfirm={() => (saveError ? retry() : submit(saveReminder))}
      onClose={onClose}>
      <TimeRow
        label={t('reminders.time')}
        time={time}
        error={fieldError}
        onChange={newTime => {
          setTime(newTime);
          clearError();
        }}
        testID="reminder.time"
      />
      {reminder && (
        <ListRow
          icon="trash-can-outline"
          title={t('reminders.delete')}
          titleColor="danger"
          trailing={null}
          onPress={() => submit(removeReminder)}
          testID="reminder.delete"
        />
      )}
    </ActionDialog>
  );
}
