import {countDays} from '../dates/calendarDates';
import {
  calculateDailyAverage,
  calculateOverallPercent,
} from './calculateProgress';
import {getClosingDate} from './plans';

// Printed editions put Al-Fatiha on page 1 or 2.
const LAST_OPENING_PAGE = 2;

/** Derives the summary of a past target from its aggregates, without its logs. */
export function summarizePastTarget({target, lastPage, lastLogDate}) {
  const pagesRead = lastPage === null ? 0 : lastPage - target.startPage + 1;
  const lastDate = getClosingDate(target, lastLogDate);
  const dayCount = Math.max(0, countDays(target.startDate, lastDate));
  return {
    lastDate,
    dayCount,
    pagesRead,
    dailyAverage: calculateDailyAverage(pagesRead, dayCount),
    overallPercent: calculateOverallPercent(target, pagesRead),
    isWholeQuran: target.startPage <= LAST_OPENING_PAGE,
  };
}
