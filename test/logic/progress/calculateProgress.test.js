import {addDays} from '../../../logic/dates/calendarDates';
import {calculateProgress} from '../../../logic/progress/calculateProgress';
import {createRecord, repeatValue, TODAY} from '../../support/records';

const THIRTY_DAYS = {plannedDays: 30};
const TEN_A_DAY = {pagesPerDay: 10};

function getDate(dayNumber) {
  return addDays(TODAY, dayNumber - 1);
}

function calculateOnDay(fields, dayNumber) {
  return calculateProgress({
    ...createRecord(fields),
    today: getDate(dayNumber),
  });
}

function createPausedPlan(plan, keptFields, resumedFields) {
  return {
    ...plan,
    revisions: [
      {effectiveDate: getDate(6), mode: 'paused', ...keptFields},
      {effectiveDate: getDate(13), ...resumedFields},
    ],
  };
}

const DOUBLED_PACE = {
  ...TEN_A_DAY,
  revisions: [
    {effectiveDate: getDate(21), mode: 'pagesPerDay', pagesPerDay: 20},
  ],
};
const PAUSED_PACE = createPausedPlan(
  {pagesPerDay: 20},
  {pagesPerDay: 20},
  {mode: 'pagesPerDay', pagesPerDay: 20},
);
const DATE_KEPT = createPausedPlan(
  THIRTY_DAYS,
  {endDate: '2027-02-09'},
  {mode: 'date', endDate: '2027-02-09'},
);
const DATE_MOVED = createPausedPlan(
  THIRTY_DAYS,
  {endDate: '2027-02-09'},
  {mode: 'date', endDate: '2027-02-16'},
);

test.each`
  name                     | plan            | dailyPages                           | day   | todayTarget | carriedPages | endDate         | isOverdue
  ${'30 days, first day'}  | ${THIRTY_DAYS}  | ${[]}                                | ${1}  | ${20.5}     | ${0}         | ${'2027-02-09'} | ${false}
  ${'30 days, one missed'} | ${THIRTY_DAYS}  | ${[]}                                | ${2}  | ${21}       | ${-20.5}     | ${'2027-02-09'} | ${false}
  ${'30 days, ahead'}      | ${THIRTY_DAYS}  | ${[50]}                              | ${2}  | ${19.5}     | ${29.5}      | ${'2027-02-09'} | ${false}
  ${'30 days, each met'}   | ${THIRTY_DAYS}  | ${[...repeatValue(20.5, 8), 20, 20]} | ${11} | ${20}       | ${0}         | ${'2027-02-09'} | ${false}
  ${'30 days, overdue'}    | ${THIRTY_DAYS}  | ${repeatValue(18, 30)}               | ${31} | ${64}       | ${-64}       | ${'2027-02-09'} | ${true}
  ${'10 a day, behind'}    | ${TEN_A_DAY}    | ${[6]}                               | ${2}  | ${14}       | ${-4}        | ${'2027-03-12'} | ${false}
  ${'10 a day, ahead'}     | ${TEN_A_DAY}    | ${[25]}                              | ${2}  | ${0}        | ${15}        | ${'2027-03-12'} | ${false}
  ${'10 a day, overdue'}   | ${TEN_A_DAY}    | ${repeatValue(10, 60)}               | ${70} | ${4}        | ${-4}        | ${'2027-03-12'} | ${true}
  ${'10 a day, then 20'}   | ${DOUBLED_PACE} | ${repeatValue(10, 20)}               | ${21} | ${20}       | ${0}         | ${'2027-02-20'} | ${false}
  ${'20 a day, resumed'}   | ${PAUSED_PACE}  | ${repeatValue(20, 5)}                | ${13} | ${20}       | ${0}         | ${'2027-02-17'} | ${false}
  ${'30 days, date kept'}  | ${DATE_KEPT}    | ${repeatValue(20.5, 5)}              | ${13} | ${28}       | ${0}         | ${'2027-02-09'} | ${false}
  ${'30 days, date moved'} | ${DATE_MOVED}   | ${repeatValue(20.5, 5)}              | ${13} | ${20.5}     | ${0}         | ${'2027-02-16'} | ${false}
`(
  '$name: the target is $todayTarget with a carry of $carriedPages',
  ({name, plan, dailyPages, day, ...expected}) => {
    expect(calculateOnDay({...plan, dailyPages}, day)).toMatchObject(expected);
  },
);

test('day summaries run from the start through today, oldest first', () => {
  expect(
    calculateOnDay({...TEN_A_DAY, dailyPages: [[2, 4], 15]}, 2).daySummaries,
  ).toEqual([
    {
      date: '2027-01-11',
      targetPages: 10,
      actualPages: 6,
      difference: -4,
      percent: 60,
    },
    {
      date: '2027-01-12',
      targetPages: 14,
      actualPages: 15,
      difference: 1,
      percent: 107,
    },
  ]);
});

test('a day with a target of 0 shows 100%', () => {
  expect(calculateOnDay({...TEN_A_DAY, dailyPages: [25]}, 2).todayPercent).toBe(
    100,
  );
});

test('602 of 604 pages round down to 99.6%', () => {
  expect(
    calculateOnDay({...THIRTY_DAYS, dailyPages: [602]}, 1).overallPercent,
  ).toBe(99.6);
});

test('the overall percentage counts from the start page', () => {
  expect(
    calculateOnDay({...THIRTY_DAYS, startPage: 305, dailyPages: [150]}, 1)
      .overallPercent,
  ).toBe(50);
});

test('days left are never negative', () => {
  expect(calculateOnDay(THIRTY_DAYS, 45).daysRemaining).toBe(0);
});

test('a paused day has no target, carry, end date or overdue state', () => {
  const revisions = [
    {effectiveDate: getDate(6), mode: 'paused', endDate: '2027-02-09'},
  ];
  expect(calculateOnDay({...THIRTY_DAYS, revisions}, 60)).toMatchObject({
    todayTarget: 0,
    carriedPages: 0,
    endDate: null,
    daysRemaining: null,
    isOverdue: false,
  });
});

test('a revision dated after today is not in force yet', () => {
  expect(
    calculateOnDay({...DOUBLED_PACE, dailyPages: [10]}, 2).todayTarget,
  ).toBe(10);
});

test('a log dated after today counts in the page and the carry, and in no day', () => {
  const progress = calculateOnDay({...TEN_A_DAY, dailyPages: [10, 0, 4]}, 2);
  expect(progress).toMatchObject({
    currentPage: 14,
    carriedPages: 4,
    todayTarget: 6,
  });
  expect(progress.daySummaries.map(day => day.actualPages)).toEqual([10, 0]);
});

test('before the start date nothing is due', () => {
  expect(calculateOnDay(THIRTY_DAYS, -3)).toMatchObject({
    hasStarted: false,
    todayTarget: 0,
    daySummaries: [],
  });
});

test('the days of a completed target stop at its last log', () => {
  expect(
    calculateOnDay({...THIRTY_DAYS, dailyPages: [300, 304]}, 90).daySummaries,
  ).toHaveLength(2);
});

test('the days of an abandoned target stop on the day it was abandoned', () => {
  expect(
    calculateOnDay({...THIRTY_DAYS, abandonedOn: getDate(5)}, 90).daySummaries,
  ).toHaveLength(5);
});
