import {validate} from 'superstruct';

import {ValidationError} from '../ValidationError';
import {backupSchema} from './backupSchema';
import {BACKUP_FORMAT, BACKUP_FORMAT_VERSION} from './serializeBackup';
import {validateBackupRecords} from './validateBackupRecords';

const MAX_MEGABYTES = 20;

/** `byteCount` is null if the file's provider reports no size. */
export function validateBackupSize(byteCount) {
  if (byteCount === 0) {
    throw new ValidationError('backupEmpty');
  }
  if (byteCount > MAX_MEGABYTES * 1024 * 1024) {
    throw new ValidationError('backupTooLarge', {max: MAX_MEGABYTES});
  }
}

function parseJson(text) {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  validateBackupSize(json.length);
  try {
    return JSON.parse(json);
  } catch {
    const isBackup = json.includes(BACKUP_FORMAT);
    throw new ValidationError(isBackup ? 'backupDamaged' : 'backupForeign');
  }
}

/** Validates the whole `text` of a backup file and returns `{exportedAt, data}`. */
export function parseBackup(text) {
  const content = parseJson(text);
  if (content?.format !== BACKUP_FORMAT) {
    throw new ValidationError('backupForeign');
  }
  if (content.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ValidationError('backupNewerVersion');
  }
  // These options drop unknown keys.
  const [error, backup] = validate(content, backupSchema, {
    coerce: true,
    mask: true,
  });
  if (error) {
    throw new ValidationError('backupInvalidField', {
      path: error.path.join('.'),
    });
  }

  const {formatVersion, exportedAt, ...data} = backup;
  validateBackupRecords(data);
  const reminders = data.reminders.map(reminder => ({
    ...reminder,
    notificationId: null,
  }));
  return {exportedAt, data: {...data, reminders}};
}
