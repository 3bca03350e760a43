import {getHijriDate} from '../../../logic/dates/hijri';
import {
  countRamadanPlanDays,
  getRamadanPeriod,
} from '../../../logic/targets/ramadanPlan';

test.each([
  ['2027-01-11', 1448, '2027-02-08', 29],
  ['2027-03-09', 1449, '2028-01-28', 29],
  ['2029-12-01', 1451, '2030-01-05', 30],
  ['2027-02-17', 1448, '2027-02-17', 20],
  ['2027-03-08', 1448, '2027-03-08', 1],
])(
  'on %s the plan for Ramadan %d starts on %s with %d days',
  (today, year, startDate, daysRemaining) => {
    expect(getRamadanPeriod(today, 0)).toMatchObject({
      year,
      startDate,
      daysRemaining,
    });
  },
);

test('an adjustment of -1 starts the month a day later', () => {
  expect(getRamadanPeriod('2027-01-11', -1)).toMatchObject({
    startDate: '2027-02-09',
    daysRemaining: 29,
  });
});

test.each([
  [1, 0, 29],
  [2, 0, 15],
  [3, 0, 10],
  [1, 7, 22],
  [3, 10, 7],
])(
  '%d khatams with %d spare days take %d days each',
  (khatamCount, spareDayCount, expected) => {
    expect(
      countRamadanPlanDays({daysRemaining: 29}, {khatamCount, spareDayCount}),
    ).toBe(expected);
  },
);

test('spare days always leave one day for reading', () => {
  expect(getRamadanPeriod('2027-03-05', 0).maxSpareDayCount).toBe(3);
});

test.each(['1924-07-31', '2077-11-17'])(
  '%s is outside the range of the Hijri converter',
  date => {
    expect(getHijriDate(date, 0)).toBeNull();
    expect(getRamadanPeriod(date, 0)).toBeNull();
  },
);

test("there is no Ramadan plan after the converter's last Ramadan", () => {
  expect(getRamadanPeriod('2077-11-16', 0)).toBeNull();
});
