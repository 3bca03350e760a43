/** Reads everything that the reader entered, in the shape that `replaceAllData` takes. */
export async function readAllData(transaction) {
  return {
    targets: await transaction.listTargets(),
    revisions: await transaction.listRevisions(),
    logs: await transaction.listAllLogs(),
    slotChecks: await transaction.listSlotChecks(),
    reminders: await transaction.listReminders(),
    prayerSlots: await transaction.listPrayerSlots(),
    settings: await transaction.getSettings(),
  };
}
