import fc from 'fast-check';

import {addDays} from '../../../logic/dates/calendarDates';
import {
  getDatePart,
  getNextOccurrence,
  toLocalDateTime,
} from '../../../logic/dates/localTime';
import {assertProperty} from '../../support/assertProperty';

const TIME_ZONES = [
  'Asia/Jakarta',
  'Europe/London',
  'America/Los_Angeles',
  'Pacific/Auckland',
];
const timestampArbitrary = fc
  .integer({min: 0, max: 366 * 86400})
  .map(seconds => Date.UTC(2027, 0, 1) + seconds * 1000);

test.each([
  ['Asia/Jakarta', '2027-01-10T21:45:00Z', '2027-01-11T04:45:00+07:00'],
  ['Europe/London', '2027-03-28T23:30:00Z', '2027-03-29T00:30:00+01:00'],
  ['America/Los_Angeles', '2027-01-11T07:59:59Z', '2027-01-10T23:59:59-08:00'],
  ['Pacific/Auckland', '2027-01-10T11:00:00Z', '2027-01-11T00:00:00+13:00'],
  ['Asia/Kathmandu', '2027-01-10T18:15:00Z', '2027-01-11T00:00:00+05:45'],
])('in %s, %s is %s', (timeZone, instant, expected) => {
  expect(toLocalDateTime(Date.parse(instant), timeZone)).toBe(expected);
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  test('a local date-time names the same instant', () => {
    assertProperty(
      fc.property(timestampArbitrary, timestamp => {
        expect(Date.parse(toLocalDateTime(timestamp, timeZone))).toBe(
          timestamp,
        );
      }),
    );
  });

  test('each midnight of a year starts the next date', () => {
    let timestamp = Date.UTC(2027, 0, 1);
    for (let dayIndex = 0; dayIndex < 366; dayIndex++) {
      const date = getDatePart(toLocalDateTime(timestamp, timeZone));
      timestamp = getNextOccurrence(
        {hour: 0, minute: 0},
        timestamp,
        timeZone,
      ).timestamp;
      expect(toLocalDateTime(timestamp, timeZone).slice(0, 19)).toBe(
        `${addDays(date, 1)}T00:00:00`,
      );
    }
  });
});

function getNextLondonTime(time, now) {
  const {timestamp} = getNextOccurrence(time, Date.parse(now), 'Europe/London');
  return toLocalDateTime(timestamp, 'Europe/London');
}

test('a time that daylight saving skips moves forward by the gap', () => {
  expect(getNextLondonTime({hour: 1, minute: 30}, '2027-03-27T12:00:00Z')).toBe(
    '2027-03-28T02:30:00+01:00',
  );
});

test('a time that daylight saving repeats occurs once', () => {
  expect(
    getNextLondonTime({hour: 1, minute: 30}, '2027-10-31T01:31:00+01:00'),
  ).toBe('2027-11-01T01:30:00+00:00');
});
