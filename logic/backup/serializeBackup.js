export const BACKUP_FORMAT = 'itmam-backup';
export const BACKUP_FORMAT_VERSION = 1;

/** Returns the text of a backup file. A `notificationId` belongs to one phone and is left out. */
export function serializeBackup(data, exportedAt) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    settings: data.settings,
    prayerSlots: data.prayerSlots,
    reminders: data.reminders.map(({notificationId, ...fields}) => fields),
    slotChecks: data.slotChecks,
    targets: data.targets,
    revisions: data.revisions,
    logs: data.logs,
  });
}
