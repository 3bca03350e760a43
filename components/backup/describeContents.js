/** Returns a phrase such as "2 targets · 40 entries · 1 reminder". */
export function describeContents({t, joinPhrases}, counts) {
  return joinPhrases(
    t('units.targets', {count: counts.targetCount}),
    t('units.entries', {count: counts.logCount}),
    t('units.reminders', {count: counts.reminderCount}),
  );
}
