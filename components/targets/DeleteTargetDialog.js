import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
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
  const showToast = useShowToast();
  const message =
    logCount === 0
      ? t('deleteTarget.emptyMessage')
      : t('deleteTarget.message', {
          entries: t('units.entries', {count: logCount}),
          pages: formatPages(pagesRead),
        });

  async function deleteAndNotify() {
    await deleteTarget(targetId);
    showToast({message: t('deleteTarget.done')});
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('deleteTarget.title')}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={deleteAndNotify}
      onClose={onClose}
    />
  );
}
