import {useState} from 'react';

import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {removeLog} from '../../logic/logs/changeLogs';
import {getLastPage} from '../../logic/logs/replayLogs';
import {ConfirmDialog} from '../dialogs/ConfirmDialog';

function describeDeletion({t, formatLog}, record, log) {
  const page = getLastPage(record.target, removeLog(record, log.id));
  const laterAbsoluteLog = record.logs
    .slice(log.sequenceNumber)
    .find(item => item.inputMode === 'pageReached');
  return laterAbsoluteLog
    ? t('deleteLog.pageStays', {
        entry: formatLog(log),
        page,
        laterEntry: formatLog(laterAbsoluteLog),
      })
    : t('deleteLog.pageMovesBack', {entry: formatLog(log), page});
}

export function DeleteLogDialog({record, log, onClose}) {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {deleteLog} = useCommands();
  // Calculated once, because `record` loses the log before the dialog closes.
  const [message] = useState(() => describeDeletion(localizer, record, log));

  return (
    <ConfirmDialog
      title={t('deleteLog.title')}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      successMessage={t('deleteLog.done')}
      onConfirm={() => deleteLog(log.id)}
      onClose={onClose}
    />
  );
}
