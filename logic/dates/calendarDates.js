// A date is a local calendar date in ASCII `YYYY-MM-DD`, so dates compare as strings.
// The arithmetic runs in UTC, where every day has 24 hours.
import moment from 'moment';

import {ValidationError} from '../ValidationError';

export const MILLISECONDS_PER_DAY = 86400000;

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').toISOString().slice(0, 10);
}

/** Counts the days from `firstDate` through `lastDate`, both included. */
export function countDays(firstDate, lastDate) {
  return moment.utc(lastDate).diff(moment.utc(firstDate), 'days') + 1;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function joinDate({year, month, day}) {
  return `${year}-${month < 10 ? '0' : ''}${month}-${
    day < 10 ? '0' : ''
  }${day}`;
}

/** Returns the days since 1970-01-01. Per-day loops use it, because moment is too slow there. */
export function toDayIndex(date) {
  const {year, month, day} = splitDate(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(toDayIndex(date) * MILLISECONDS_PER_DAY).getUTCDay();
}

function countDaysInMonth(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Lists every date from `firstDate` through `lastDate`. */
export function listDates(firstDate, lastDate) {
  const dateCount = toDayIndex(lastDate) - toDayIndex(firstDate) + 1;
  const dates = [];
  let {year, month, day} = splitDate(firstDate);
  while (dates.length < dateCount) {
    const monthLength = countDaysInMonth(year, month);
    for (; day <= monthLength && dates.length < dateCount; day += 1) {
      dates.push(joinDate({year, month, day}));
    }
    year += month === 12 ? 1 : 0;
    month = (month % 12) + 1;
    day = 1;
  }
  return dates;
}

export function isValidDate(text) {
  if (!/^[12]\d{3}-(0[1-9]|1[0-2])-\d{2}$/.test(text)) {
    return false;
  }
  const {year, month, day} = splitDate(text);
  return day >= 1 && (day <= 28 || day <= countDaysInMonth(year, month));
}

/** Returns `date` if it lies from `minDate` through `maxDate`, and throws otherwise. */
export function validateDate(date, {minDate, maxDate}) {
  if (!isValidDate(date) || date < minDate || date > maxDate) {
    throw new ValidationError('dateOutOfRange', {minDate, maxDate});
  }
  return date;
}
