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

  /**
   * `style` is 'short' (9 Feb), 'heading' (Tuesday, 9 Feb), 'long' (Tuesday, 9 February) or
   * 'full' (9 Feb 2027). Outside the current year, every style has the year.
   */
  function formatDate(date, style = 'short') {
    const {year, month, day} = splitDate(date);
    const text = t(`calendar.patterns.${style === 'full' ? 'short' : style}`, {
      day,
      month: names.months[month - 1],
      shortMonth: names.shortMonths[month - 1],
      weekday: names.weekdays[getWeekday(date)],
    });
    return style === 'full' || year !== currentYear
      ? t('calendar.patterns.withYear', {date: text, year})
      : text;
  }

  function formatDateRange(firstDate, lastDate) {
    if (firstDate === lastDate) {
      return formatDate(firstDate);
    }
    const last = formatDate(lastDate);
    return firstDate.slice(0, 7) === lastDate.slice(0, 7)
      ? t('format.range', {first: splitDate(firstDate).day, last})
      : t('format.spacedRange', {first: formatDate(firstDate), last});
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
    formatDateRange,
    formatShortWeekday,
    formatHijriDate,
    formatTime,
  };
}
