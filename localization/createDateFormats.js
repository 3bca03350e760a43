import {getWeekday, splitDate} from '../logic/dates/calendarDates';

/** Returns the date and time formatters, which take their names and patterns from `catalog`. */
export function createDateFormats({
  t,
  catalog,
  localizeDigits,
  uses24HourClock,
  currentYear,
}) {
  const names = catalog.calendar;

  /** `style` is 'short' (9 Feb), 'heading' (Tuesday, 9 Feb) or 'long' (Tuesday, 9 February). */
  function formatDateWithoutYear(date, style = 'short') {
    const {month, day} = splitDate(date);
    return t(`calendar.patterns.${style}`, {
      day,
      month: names.months[month - 1],
      shortMonth: names.shortMonths[month - 1],
      weekday: names.weekdays[getWeekday(date)],
    });
  }

  function formatDateWithYear(date, style) {
    return t('calendar.patterns.withYear', {
      date: formatDateWithoutYear(date, style),
      year: splitDate(date).year,
    });
  }

  /** Adds the year unless it is the current one. */
  function formatDate(date, style) {
    return splitDate(date).year === currentYear
      ? formatDateWithoutYear(date, style)
      : formatDateWithYear(date, style);
  }

  /** Names a shared month or year once, at the end. */
  function formatDateRange(firstDate, lastDate) {
    if (firstDate === lastDate) {
      return formatDate(firstDate);
    }
    const firstParts = splitDate(firstDate);
    const lastParts = splitDate(lastDate);
    if (firstParts.year !== lastParts.year) {
      return t('format.spacedRange', {
        first: formatDateWithYear(firstDate),
        last: formatDateWithYear(lastDate),
      });
    }
    const last = formatDate(lastDate);
    return firstParts.month === lastParts.month
      ? t('format.range', {first: firstParts.day, last})
      : t('format.spacedRange', {
          first: formatDateWithoutYear(firstDate),
          last,
        });
  }

  function formatShortWeekday(date) {
    return names.shortWeekdays[getWeekday(date)];
  }

  function formatHijriDate({year, month, day}) {
    const monthName = names.hijriMonths[month - 1];
    return t('calendar.patterns.hijri', {day, month: monthName, year});
  }

  function formatTime({hour, minute}) {
    const padNumber = value => localizeDigits(String(value).padStart(2, '0'));
    if (uses24HourClock) {
      return t('calendar.patterns.time24', {
        hour: padNumber(hour),
        minute: padNumber(minute),
      });
    }
    return t(`calendar.patterns.${hour < 12 ? 'timeAm' : 'timePm'}`, {
      hour: hour % 12 || 12,
      minute: padNumber(minute),
    });
  }

  return {
    formatDate,
    formatDateWithYear,
    formatDateWithoutYear,
    formatDateRange,
    formatShortWeekday,
    formatHijriDate,
    formatTime,
  };
}
