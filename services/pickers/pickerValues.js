// Converts between input values and the instants that the native pickers take. Nothing here reads the
// local fields of a `Date`, because Hermes keeps its old time zone after the device's zone changes.
import {getDatePart, toLocalDateTime} from '../../logic/dates/localTime';

// Not 1970-01-01: the iOS picker treats timestamp 0 as unset.
const TIME_REFERENCE_DATE = '2000-01-01';

/** Times use UTC, where no time of day is skipped or repeated. */
export const timeConverter = {
  timeZoneName: 'UTC',
  parseValue: time => new Date(`${TIME_REFERENCE_DATE}T${time}:00Z`),
  formatValue: instant => instant.toISOString().slice(11, 16),
};

/**
 * Dates use the device's zone. In UTC, Android would enable one day beyond a limit, because its
 * dialog reads limits in the device's zone whatever `timeZoneName` is.
 */
export function createDateConverter(timeZoneName) {
  function formatValue(instant) {
    return getDatePart(toLocalDateTime(instant.getTime(), timeZoneName));
  }

  function parseValue(date) {
    const utcNoon = new Date(`${date}T12:00:00Z`);
    // From UTC+12 eastward, noon in UTC is already the next local date.
    return formatValue(utcNoon) === date
      ? utcNoon
      : new Date(`${date}T00:00:00Z`);
  }

  return {timeZoneName, parseValue, formatValue};
}
