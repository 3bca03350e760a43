import {Notice} from '../../components/cards/Notice';
import {useServices} from '../../contexts/ServicesContext';
import {useLocalizer, useSelector, useStore} from '../../contexts/StoreContext';
import {selectCanNotify, selectProgress} from '../../data/store/selectors';
import {useAction} from '../../hooks/useAction';

/** Explains why the enabled reminders will not arrive, or may be late, and offers the remedy. */
export function DeliveryNotice() {
  const {t} = useLocalizer();
  const {notifier} = useServices();
  const store = useStore();
  const hasEnabledReminder = useSelector(state =>
    state.reminders.some(item => item.enabled),
  );
  const hasFailure = useSelector(state => state.failedReminderIds.length > 0);
  const isPaused = useSelector(state => selectProgress(state)?.isPaused);
  const permission = useSelector(state => state.permission);
  const canNotify = useSelector(selectCanNotify);
  const runRemedy = useAction(remedy => remedy(), 'settingsUnavailable');

  const renderNotice = (name, {tone, icon, actionKey, remedy}) => (
    <Notice
      tone={tone}
      icon={icon}
      message={t(`reminders.notices.${name}`)}
      actions={
        remedy && [
          {
            label: t(actionKey),
            onPress: () => runRemedy(remedy),
            testID: `settings.${name}.action`,
          },
        ]
      }
      testID={`settings.${name}`}
    />
  );

  if (!hasEnabledReminder) {
    return null;
  }
  if (!canNotify) {
    // iOS lists no notification settings for an app that has never asked.
    const canPrompt = permission.status === 'undetermined';
    return renderNotice('notificationsOff', {
      tone: 'warning',
      icon: 'bell-off-outline',
      actionKey: canPrompt ? 'reminders.allow' : 'reminders.openSystemSettings',
      remedy: canPrompt ? store.requestPermission : notifier.openSettings,
    });
  }
  if (isPaused) {
    return renderNotice('remindersPaused', {icon: 'pause-circle-outline'});
  }
  if (hasFailure) {
    return renderNotice('schedulingFailed', {
      tone: 'warning',
      icon: 'bell-alert-outline',
      actionKey: 'common.retry',
      remedy: store.refresh,
    });
  }
  if (permission?.canScheduleExactAlarms === false) {
    return renderNotice('inexactTiming', {
      icon: 'clock-alert-outline',
      actionKey: 'reminders.allowExactTiming',
      remedy: notifier.openExactAlarmSettings,
    });
  }
  return null;
}
