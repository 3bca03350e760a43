import {
  createDateConverter,
  timeConverter,
} from '../../../services/pickers/pickerValues';

test.each(['00:00', '01:30', '12:00', '23:59'])(
  'converts time %s to an instant and back',
  time => {
    expect(timeConverter.formatValue(timeConverter.parseValue(time))).toBe(
      time,
    );
  },
);

test('converts midnight to a timestamp other than 0', () => {
  expect(timeConverter.parseValue('00:00').getTime()).not.toBe(0);
});

test.each(['2027-01-01', '2027-03-28', '2027-10-03', '2028-02-29'])(
  'converts %s to an instant on that date in every time zone',
  date => {
    const shiftedZones = Intl.supportedValuesOf('timeZone').filter(
      timeZone =>
        createDateConverter(timeZone)
          .parseValue(date)
          .toLocaleDateString('sv-SE', {timeZone}) !== date,
    );

    expect(shiftedZones).toEqual([]);
  },
);

test.each([
  ['Asia/Jakarta', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-11'],
])('formats an instant as its date in %s', (timeZone, expectedDate) => {
  const instant = new Date('2027-01-11T21:45:00Z');

  expect(createDateConverter(timeZone).formatValue(instant)).toBe(expectedDate);
});
