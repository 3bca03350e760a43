import {useState} from 'react';

import {describeContents} from '../../components/backup/describeContents';
import {ImportBackupRow} from '../../components/backup/ImportBackupRow';
import {Notice} from '../../components/cards/Notice';
import {ConfirmDialog} from '../../components/dialogs/ConfirmDialog';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {useServices} from '../../contexts/ServicesContext';
import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {selectLocalizer, selectStoredCounts} from '../../data/store/selectors';
import {useAction} from '../../hooks/useAction';

function ResetDialog({onClose}) {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {resetAllData} = useCommands();
  const storedCounts = useSelector(selectStoredCounts);
  const showToast = useShowToast();

  async function resetAndNotify() {
    const state = await resetAllData();
    // The reset may have changed the language.
    showToast({message: selectLocalizer(state).t('reset.done')});
  }

  return (
    <ConfirmDialog
      title={t('reset.title')}
      message={t('reset.message')}
      confirmLabel={t('reset.confirm')}
      isDestructive
      onConfirm={resetAndNotify}
      onClose={onClose}>
      <Notice
        tone="danger"
        icon="trash-can-outline"
        message={describeContents(localizer, storedCounts)}
      />
    </ConfirmDialog>
  );
}

export function DataSection() {
  const {t} = useLocalizer();
  const services = useServices();
  const [isResetting, setIsResetting] = useState(false);
  const exportBackup = useAction(() => {
    // Required here, so that launch does not evaluate the backup code.
    const {shareBackupFile} = require('../../data/backup/backupFiles');
    return shareBackupFile(services);
  }, 'exportFailed');

  return (
    <>
      <ListCard title={t('settings.data')}>
        <ListRow
          icon="tray-arrow-up"
          title={t('backup.export')}
          subtitle={t('backup.exportHint')}
          onPress={exportBackup}
          testID="settings.exportBackup"
        />
        <ImportBackupRow
          title={t('backup.import')}
          subtitle={t('backup.importHint')}
          testID="settings.importBackup"
        />
        <ListRow
          icon="trash-can-outline"
          title={t('reset.action')}
          titleColor="danger"
          trailing={null}
          onPress={() => setIsResetting(true)}
          testID="settings.reset"
        />
      </ListCard>
      {isResetting && <ResetDialog onClose={() => setIsResetting(false)} />}
    </>
  );
}
