// Figures derived from the state. Each selector recalculates only when its inputs change.
import {createLocalizer} from '../../localization/createLocalizer';
import {splitDate} from '../../logic/dates/calendarDates';
import {splitAcrossPrayers} from '../../logic/prayers/prayerSlots';
import {calculateProgress} from '../../logic/progress/calculateProgress';
import {
  calculateStreak,
  listReadingRanges,
} from '../../logic/progress/calculateStreak';
import {getClosingDate, listPausedRanges} from '../../logic/progress/plans';
import {resolveLanguageCode} from '../../logic/settings/settings';

function createSelector(getInputs, calculate) {
  let lastInputs = null;
  let lastResult;
  return function select(state) {
    const inputs = getInputs(state);
    if (!lastInputs?.every((input, index) => input === inputs[index])) {
      lastResult = calculate(...inputs);
      lastInputs = inputs;
    }
    return lastResult;
  };
}

export const selectProgress = createSelector(
  state => [state.activeRecord, state.today],
  (record, today) => record && calculateProgress({...record, today}),
);

export const selectPrayerSplit = createSelector(
  state => [selectProgress(state), state.prayerSlots],
  (progress, prayerSlots) =>
    progress
      ? splitAcrossPrayers(
          progress.todayTarget,
          progress.todayStartPage,
          prayerSlots,
        )
      : [],
);

const selectPastPausedRanges = createSelector(
  state => [state.pastTargets],
  pastTargets =>
    pastTargets.flatMap(({target, revisions, lastLogDate}) =>
      listPausedRanges(revisions, getClosingDate(target, lastLogDate)),
    ),
);

export const selectStreak = createSelector(
  state => [
    state.pastReadingRanges,
    selectPastPausedRanges(state),
    state.activeRecord,
    selectProgress(state),
    state.today,
  ],
  (pastReadingRanges, pastPausedRanges, record, progress, today) =>
    calculateStreak({
      readingRanges: [
        ...pastReadingRanges,
        ...listReadingRanges(progress?.daySummaries ?? []),
      ],
      pausedRanges: [
        ...pastPausedRanges,
        ...listPausedRanges(record?.revisions ?? [], today),
      ],
      today,
    }),
);

/** Returns the most recent target if it is completed and no target is active. */
export function selectReopenableTarget({activeRecord, pastTargets}) {
  const isReopenable =
    !activeRecord && pastTargets[0]?.target.status === 'completed';
  return isReopenable ? pastTargets[0] : null;
}

export const selectLocalizer = createSelector(
  state => [
    resolveLanguageCode(state.settings.language, state.deviceLanguageCodes),
    state.settings.digitStyle,
    state.uses24HourClock,
    splitDate(state.today).year,
  ],
  (languageCode, digitStyle, uses24HourClock, currentYear) =>
    createLocalizer({languageCode, digitStyle, uses24HourClock, currentYear}),
);

export const selectStoredCounts = createSelector(
  state => [state.activeRecord, state.pastTargets, state.reminders.length],
  (activeRecord, pastTargets, reminderCount) => ({
    targetCount: pastTargets.length + (activeRecord ? 1 : 0),
    logCount: pastTargets.reduce(
      (sum, pastTarget) => sum + pastTarget.logCount,
      activeRecord?.logs.length ?? 0,
    ),
    reminderCount,
  }),
);

/** Tells whether the phone shows the app's notifications. It is true until the phone has answered. */
export function selectCanNotify({permission}) {
  return (
    !permission ||
    (permission.status === 'granted' && !permission.isChannelBlocked)
  );
}
