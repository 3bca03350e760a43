import {ConfirmDialog} from '../../components/dialogs/ConfirmDialog';
import {RecordLoadingState} from '../../components/layout/RecordLoadingState';
import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {useTargetRecord} from '../../hooks/useTargetRecord';

export function ReopenDialog({targetId, onClose}) {
  const {t, formatLog} = useLocalizer();
  const {reopenTarget} = useCommands();
  const {record, error, retry} = useTargetRecord(targetId);
  const lastLog = record?.logs.at(-1);

  return (
    <ConfirmDialog
      title={t('reopen.title')}
      message={
        lastLog &&
        t('reopen.message', {
          entry: formatLog(lastLog),
          page: lastLog.pageAfter - lastLog.pagesRead,
        })
      }
      confirmLabel={t('reopen.action')}
      isDestructive
      isConfirmDisabled={!lastLog}
      successMessage={t('reopen.done')}
      onConfirm={() => reopenTarget(targetId)}
      onClose={onClose}>
      {!record && <RecordLoadingState error={error} onRetry={retry} />}
    </ConfirmDialog>
  );
}
