import {useState} from 'react';

import {ConfirmDialog} from '../../components/dialogs/ConfirmDialog';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {DeleteTargetDialog} from '../../components/targets/DeleteTargetDialog';
import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {useCloseScreen} from '../../hooks/useCloseScreen';

export function EndingActions({record, progress}) {
  const {t} = useLocalizer();
  const {abandonTarget} = useCommands();
  const closeScreen = useCloseScreen();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  async function abandonAndClose() {
    await abandonTarget();
    closeScreen();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="flag-outline"
          title={t('detail.actions.abandon')}
          onPress={() => setOpenDialog('abandon')}
          testID="detail.abandon"
        />
        <ListRow
          icon="trash-can-outline"
          title={t('detail.actions.delete')}
          titleColor="danger"
          trailing={null}
          onPress={() => setOpenDialog('delete')}
          testID="detail.delete"
        />
      </ListCard>
      {openDialog === 'abandon' && (
        <ConfirmDialog
          title={t('abandon.title')}
          message={t('abandon.message', {page: progress.currentPage})}
          confirmLabel={t('abandon.confirm')}
          isDestructive
          successMessage={t('abandon.done')}
          onConfirm={abandonAndClose}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteTargetDialog
          targetId={record.target.id}
          logCount={record.logs.length}
          pagesRead={progress.pagesRead}
          onDeleted={closeScreen}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
