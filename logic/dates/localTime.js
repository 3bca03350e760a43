// Conversions between timestamps and the wall clock of an IANA time zone. The zone is a
// parameter because Hermes caches the zone of `Date` until the process restarts.
import moment from 'moment';

import {addDays, MILLISECONDS_PER_DAY} from './calendarDates';

const MILLISECONDS_PER_MINUTE = 60000;
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `timestamp`. */
function getUtcOffset(timestamp, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(timestamp)
    .match(/\d+/g)
    .map(Number);
  // With `hour12: false`, en-US writes the first hour of the day as 24.
  const wallTimestamp = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTimestamp - timestamp + (timestamp % MILLISECONDS_PER_MINUTE);
}

/** Returns ISO 8601 with the local offset, such as `2027-01-11T04:45:00+07:00`. */
export function toLocalDateTime(timestamp, timeZone) {
  const offset = getUtcOffset(timestamp, timeZone);
  return moment
    .utc(timestamp)
    .utcOffset(offset / MILLISECONDS_PER_MINUTE)
    .format('YYYY-MM-DDTHH:mm:ssZ');
}

export function getDatePart(dateTime) {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime) {
  return parseTime(dateTime.slice(11, 16));
}

export function parseTime(text) {
  const [hour, minute] = text.split(':').map(Number);
  return {hour, minute};
}

export function serializeTime({hour, minute}) {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/**
 * Returns the timestamp of a wall-clock time. A time that daylight saving repeats gives its
 * first occurrence, and a time that it skips moves forward by the gap.
 */
function toTimestamp(date, time, timeZone) {
  const wallTimestamp = moment.utc(`${date}T${serializeTime(time)}`).valueOf();
  const offsets = [-MILLISECONDS_PER_DAY, MILLISECONDS_PER_DAY].map(shift =>
    getUtcOffset(wallTimestamp + shift, timeZone),
  );
  const matchingOffset = offsets.find(
    offset => getUtcOffset(wallTimestamp - offset, timeZone) === offset,
  );
  return wallTimestamp - (matchingOffset ?? offsets[0]);
}

/** Returns `{date, timestamp}` of the first occurrence of `time` after `afterTimestamp`. */
export function getNextOccurrence(time, afterTimestamp, timeZone) {
  const date = getDatePart(toLocalDateTime(afterTimestamp, timeZone));
  const timestamp = toTimestamp(date, time, timeZone);
  if (timestamp > afterTimestamp) {
    return {date, timestamp};
  }
  const nextDate = addDays(date, 1);
  return {date: nextDate, timestamp: toTimestamp(nextDate, time, timeZone)};
}
