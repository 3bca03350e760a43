import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {selectLocalizer, selectStoredCounts} from '../../data/store/selectors';
import {getDatePart} from '../../logic/dates/localTime';
import {Notice} from '../cards/Notice';
import {ConfirmDialog} from '../dialogs/ConfirmDialog';
import {describeContents} from './describeContents';

/** Shows what `backup` holds and what it replaces, and imports it on confirmation. */
export function RestoreDialog({backup, onClose}) {
  const localizer = useLocalizer();
  const {t, formatDateWithYear} = localizer;
  const {replaceAllData} = useCommands();
  const storedCounts = useSelector(selectStoredCounts);
  const showToast = useShowToast();
  const {exportedAt, data} = backup;
  const hasStoredData =
    storedCounts.targetCount + storedCounts.reminderCount > 0;

  async function restoreBackup() {
    const state = await replaceAllData(data);
    // The backup may have changed the language.
    showToast({message: selectLocalizer(state).t('backup.restored')});
  }

  return (
    <ConfirmDialog
      title={t('backup.restoreTitle')}
      confirmLabel={t('backup.restore')}
      isDestructive={hasStoredData}
      onConfirm={restoreBackup}
      onClose={onClose}>
      <Notice
        icon="file-document-outline"
        title={t('backup.savedOn', {
          date: formatDateWithYear(getDatePart(exportedAt)),
        })}
        message={describeContents(localizer, {
          targetCount: data.targets.length,
          logCount: data.logs.length,
          reminderCount: data.reminders.length,
        })}
        testID="backup.contents"
      />
      <Notice
        tone="warning"
        icon="swap-horizontal"
        title={t(
          hasStoredData ? 'backup.replacesData' : 'backup.replacesSettings',
        )}
        message={
          hasStoredData ? describeContents(localizer, storedCounts) : null
        }
        testID="backup.replaced"
      />
    </ConfirmDialog>
  );
}
