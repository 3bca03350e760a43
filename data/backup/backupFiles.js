import {parseBackup, validateBackupSize} from '../../logic/backup/parseBackup';
import {serializeBackup} from '../../logic/backup/serializeBackup';
import {getDatePart, toLocalDateTime} from '../../logic/dates/localTime';
import {readAllData} from '../readAllData';

export async function shareBackupFile({openRepository, clock, sharing}) {
  const repository = await openRepository();
  const data = await repository.runTransaction(readAllData);
  const now = toLocalDateTime(clock.getTimestamp(), clock.getTimeZone());
  await sharing.shareFile({
    fileName: `itmam-backup-${getDatePart(now)}.json`,
    mimeType: 'application/json',
    text: serializeBackup(data, now),
  });
}

/** Resolves to the validated `{exportedAt, data}` of the chosen file, or null on cancellation. */
export async function pickBackupFile({sharing}) {
  const file = await sharing.pickFile();
  if (!file) {
    return null;
  }
  validateBackupSize(file.size);
  return parseBackup(await file.readText());
}
