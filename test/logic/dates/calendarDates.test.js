import fc from 'fast-check';

import {
  addDays,
  countDays,
  isValidDate,
  listDates,
  toDayIndex,
} from '../../../logic/dates/calendarDates';
import {assertProperty} from '../../support/assertProperty';

const dateArbitrary = fc
  .integer({min: 0, max: 30000})
  .map(offset => addDays('1999-12-31', offset));

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDays includes both ends', () => {
  expect(countDays('2027-01-11', '2027-01-20')).toBe(10);
});

test('the integer day index agrees with moment', () => {
  assertProperty(
    fc.property(dateArbitrary, dateArbitrary, (first, last) => {
      expect(toDayIndex(last) - toDayIndex(first) + 1).toBe(
        countDays(first, last),
      );
    }),
  );
});

test('listDates agrees with moment', () => {
  assertProperty(
    fc.property(dateArbitrary, fc.nat(400), (firstDate, dateCount) => {
      const expected = Array.from({length: dateCount}, (_, index) =>
        addDays(firstDate, index),
      );
      expect(listDates(firstDate, addDays(firstDate, dateCount - 1))).toEqual(
        expected,
      );
    }),
    30,
  );
});

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-01-00',
  '2027-1-1',
  '٢٠٢٧-٠٢-٠٨',
  '',
])('%j is not a valid date', text => {
  expect(isValidDate(text)).toBe(false);
});
