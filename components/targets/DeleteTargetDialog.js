import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {ConfirmDialog} from '../dialogs/ConfirmDialog';

export function DeleteTargetDialog({
  targetId,
  logCount,
  pagesRead,
  onDeleted,
  onClose,
}) {
  const {t, formatPages} = useLocalizer();
  const {deleteTarget} = useCommands();
  const message =
    logCount === 0
      ? t('deleteTarget.emptyMessage')
      : t('deleteTarget.message', {
          entries: t('units.entries', {count: logCount}),
          pages: formatPages(pagesRead),
        });

  async function confirmDeletion() {
    await deleteTarget(targetId);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('deleteTarget.title')}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      successMessage={t('deleteTarget.done')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
