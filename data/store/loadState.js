/**
 * Loads the active target whole, as `{target, revisions, logs}`, and the past targets, newest
 * first, with aggregates in place of their logs.
 */
export async function loadTargets(transaction) {
  const targets = await transaction.listTargets();
  const records = new Map(
    targets.map(target => [target.id, {target, revisions: []}]),
  );
  for (const revision of await transaction.listRevisions()) {
    records.get(revision.targetId).revisions.push(revision);
  }

  const activeId = targets.find(target => target.status === 'active')?.id;
  const aggregates = await transaction.listPastLogAggregates();
  return {
    activeRecord: activeId
      ? {...records.get(activeId), logs: await transaction.listLogs(activeId)}
      : null,
    pastTargets: aggregates
      .map(({targetId, ...fields}) => ({...records.get(targetId), ...fields}))
      .reverse(),
    pastReadingRanges: await transaction.listPastReadingRanges(),
    slotChecks: await transaction.listSlotChecks(),
  };
}

/** Loads every part of the state that comes from the database. */
export async function loadState(transaction) {
  return {
    ...(await loadTargets(transaction)),
    reminders: await transaction.listReminders(),
    prayerSlots: await transaction.listPrayerSlots(),
    settings: await transaction.getSettings(),
  };
}
