import {countDays, getLaterDate} from '../dates/calendarDates';
import {findRamadan} from '../dates/hijri';

export const KHATAM_COUNTS = [1, 2, 3];
const MAX_SPARE_DAY_COUNT = 10;

/** Returns the days of the current or next Ramadan that remain, or null if they are unknown. */
export function getRamadanPeriod(today, hijriAdjustment) {
  const ramadan = findRamadan(today, hijriAdjustment);
  if (!ramadan) {
    return null;
  }
  const startDate = getLaterDate(today, ramadan.firstDate);
  const daysRemaining = countDays(startDate, ramadan.lastDate);
  return {
    year: ramadan.year,
    hasBegun: today >= ramadan.firstDate,
    startDate,
    daysRemaining,
    // At least one day must remain for reading.
    maxSpareDayCount: Math.min(MAX_SPARE_DAY_COUNT, daysRemaining - 1),
  };
}

export function countRamadanPlanDays(period, {khatamCount, spareDayCount}) {
  return Math.ceil((period.daysRemaining - spareDayCount) / khatamCount);
}
