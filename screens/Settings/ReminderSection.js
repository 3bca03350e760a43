import {useState} from 'react';

import {Switch} from '../../components/inputs/Switch';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {ReminderDialog} from '../../components/reminders/ReminderDialog';
import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {selectCanNotify, selectProgress} from '../../data/store/selectors';
import {useAction} from '../../hooks/useAction';
import {MAX_REMINDER_COUNT} from '../../logic/limits';

function getReminderStatus(state, reminder) {
  if (!reminder.enabled) {
    return 'off';
  }
  if (
    !selectCanNotify(state) ||
    state.failedReminderIds.includes(reminder.id)
  ) {
    return 'notDelivered';
  }
  return selectProgress(state)?.isPaused ? 'paused' : 'daily';
}

function ReminderRow({reminder, onPress, testID}) {
  const {t, formatTime} = useLocalizer();
  const {updateReminder} = useCommands();
  const status = useSelector(state => getReminderStatus(state, reminder));
  const setEnabled = useAction(enabled =>
    updateReminder(reminder.id, {enabled}),
  );
  const time = formatTime(reminder);
  return (
    <ListRow
      icon={status === 'daily' ? 'bell-outline' : 'bell-off-outline'}
      title={time}
      subtitle={t(`reminders.statuses.${status}`)}
      subtitleColor={status === 'notDelivered' ? 'warning' : 'textMuted'}
      accessibilityHint={t('reminders.edit')}
      onPress={onPress}
      controls={
        <Switch
          label={t('reminders.switchLabel', {time})}
          value={reminder.enabled}
          onChange={setEnabled}
          testID={`${testID}.enabled`}
        />
      }
      testID={testID}
    />
  );
}

export function ReminderSection() {
  const {t} = useLocalizer();
  const reminders = useSelector(state => state.reminders);
  const [openDialog, setOpenDialog] = useState(null);
  const isFull = reminders.length >= MAX_REMINDER_COUNT;

  return (
    <>
      <ListCard title={t('reminders.title')}>
        {reminders.map((reminder, index) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            onPress={() => setOpenDialog({reminder})}
            testID={`settings.reminder.${index}`}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('reminders.add')}
          titleColor={isFull ? 'textMuted' : 'primaryText'}
          subtitle={
            isFull && t('errors.reminderLimit', {max: MAX_REMINDER_COUNT})
          }
          trailing={null}
          isDisabled={isFull}
          onPress={() => setOpenDialog({})}
          testID="settings.addReminder"
        />
      </ListCard>
      {openDialog && (
        <ReminderDialog
          reminder={openDialog.reminder}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
