import {addDays} from '../../logic/dates/calendarDates';
import {buildRecord, repeatValue} from './buildData';

const DAYS_PER_KHATAM = 30;

/** Builds consecutive 30-day khatams of 150 logs each. The last ends the day before `nextDate`. */
export function buildCompletedKhatams(khatamCount, nextDate) {
  const dailyPages = [
    ...repeatValue(repeatValue(4, 5), DAYS_PER_KHATAM - 1),
    [4, 5, 5, 5, 5],
  ];
  return Array.from({length: khatamCount}, (_, index) =>
    buildRecord({
      id: `khatam-${index}`,
      startDate: addDays(nextDate, (index - khatamCount) * DAYS_PER_KHATAM),
      plannedDays: DAYS_PER_KHATAM,
      dailyPages,
    }),
  );
}

/** Builds an active 2000-page target on the last of `dayCount` days, with a half-page log a day. */
export function buildLongTarget(dayCount, today) {
  return buildRecord({
    id: 'long-target',
    totalPages: 2000,
    startDate: addDays(today, 1 - dayCount),
    plannedDays: 3650,
    dailyPages: repeatValue(0.5, dayCount - 1),
  });
}
