import {Notice} from '../../components/cards/Notice';
import {ConfirmDialog} from '../../components/dialogs/ConfirmDialog';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {getLastPage} from '../../logic/logs/replayLogs';

export function ReplaceTargetDialog({record, draft, onConfirm, onClose}) {
  const {t, formatDate} = useLocalizer();
  const today = useToday();
  return (
    <ConfirmDialog
      title={t('setup.replaceTitle')}
      message={t('abandon.message', {
        page: getLastPage(record.target, record.logs),
      })}
      confirmLabel={t('setup.replace')}
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}>
      {draft.startDate > today && (
        <Notice
          tone="warning"
          icon="calendar-clock-outline"
          message={t('setup.futureReplacement', {
            date: formatDate(draft.startDate, 'long'),
          })}
        />
      )}
    </ConfirmDialog>
  );
}
