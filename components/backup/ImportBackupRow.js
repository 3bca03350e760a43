import {useState} from 'react';

import {useServices} from '../../contexts/ServicesContext';
import {useLocalizer} from '../../contexts/StoreContext';
import {useAction} from '../../hooks/useAction';
import {MessageDialog} from '../dialogs/MessageDialog';
import {ListRow} from '../lists/ListRow';
import {RestoreDialog} from './RestoreDialog';

/** Picks and validates a backup file, then asks before it replaces the data. */
export function ImportBackupRow({title, subtitle, testID}) {
  const {t, formatError} = useLocalizer();
  const services = useServices();
  const [result, setResult] = useState({});

  const pickBackup = useAction(async () => {
    // Required here, so that launch does not evaluate the backup code.
    const {pickBackupFile} = require('../../data/backup/backupFiles');
    setResult({isReading: true});
    try {
      setResult({backup: await pickBackupFile(services)});
    } catch (error) {
      setResult({error});
    }
  });

  return (
    <>
      <ListRow
        icon="backup-restore"
        title={title}
        subtitle={result.isReading ? t('backup.reading') : subtitle}
        onPress={pickBackup}
        testID={testID}
      />
      {result.backup && (
        <RestoreDialog backup={result.backup} onClose={() => setResult({})} />
      )}
      {result.error && (
        <MessageDialog
          title={t('backup.rejectedTitle')}
          message={t('backup.rejectedMessage', {
            cause: formatError(result.error, 'backupUnreadable'),
          })}
          onClose={() => setResult({})}
        />
      )}
    </>
  );
}
