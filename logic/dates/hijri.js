// Umm al-Qura dates. `adjustment` is added to the Hijri day, so -1 starts each month a day later.
import {gregorianToHijri, hijriToGregorian} from '@tabby_ai/hijri-converter';

import {addDays, joinDate, splitDate} from './calendarDates';

// The range of the converter's tables: 1343 through 1500 AH.
const FIRST_SUPPORTED_DATE = '1924-08-01';
const LAST_SUPPORTED_DATE = '2077-11-16';
const LAST_SUPPORTED_HIJRI_YEAR = 1500;
const RAMADAN_MONTH = 9;

/** Returns `{year, month, day}`, or null outside the converter's range. */
export function getHijriDate(date, adjustment) {
  const adjustedDate = addDays(date, adjustment);
  if (
    adjustedDate < FIRST_SUPPORTED_DATE ||
    adjustedDate > LAST_SUPPORTED_DATE
  ) {
    return null;
  }
  return gregorianToHijri(splitDate(adjustedDate));
}

function getMonthStartDate(year, month, adjustment) {
  const date = joinDate(hijriToGregorian({year, month, day: 1}));
  return addDays(date, -adjustment);
}

/** Returns the current or next Ramadan, or null outside the converter's range. */
export function findRamadan(today, adjustment) {
  const hijriDate = getHijriDate(today, adjustment);
  if (!hijriDate) {
    return null;
  }
  const year = hijriDate.year + (hijriDate.month > RAMADAN_MONTH ? 1 : 0);
  if (year > LAST_SUPPORTED_HIJRI_YEAR) {
    return null;
  }
  const nextMonthDate = getMonthStartDate(year, RAMADAN_MONTH + 1, adjustment);
  return {
    year,
    firstDate: getMonthStartDate(year, RAMADAN_MONTH, adjustment),
    lastDate: addDays(nextMonthDate, -1),
  };
}
