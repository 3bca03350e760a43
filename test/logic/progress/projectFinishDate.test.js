import {addDays} from '../../../logic/dates/calendarDates';
import {calculateProgress} from '../../../logic/progress/calculateProgress';
import {projectFinishDate} from '../../../logic/progress/projectFinishDate';
import {createRecord, repeatValue, TODAY} from '../../support/records';

function projectAfter(dayCount, fields) {
  const record = createRecord({totalPages: 200, pagesPerDay: 10, ...fields});
  const today = addDays(TODAY, dayCount);
  return projectFinishDate({
    progress: calculateProgress({...record, today}),
    revisions: record.revisions,
    today,
  });
}

test('two days of reading are too few to project', () => {
  expect(projectAfter(2, {dailyPages: [10, 10]})).toBeNull();
});

test('a reader on plan is projected to finish on the end date', () => {
  expect(projectAfter(3, {dailyPages: [10, 10, 10]})).toBe('2027-01-30');
});

test('reading part of today does not move the projection', () => {
  expect(projectAfter(3, {dailyPages: [10, 10, 10, 4]})).toBe('2027-01-30');
});

test('only the last 7 days set the pace', () => {
  // 65 pages remain on 19 January, at 5 a day.
  expect(projectAfter(8, {dailyPages: [100, ...repeatValue(5, 7)]})).toBe(
    '2027-01-31',
  );
});

test('paused days do not lower the pace', () => {
  const revisions = [
    {effectiveDate: '2027-01-14', mode: 'paused', pagesPerDay: 10},
    {effectiveDate: '2027-01-17', mode: 'pagesPerDay', pagesPerDay: 10},
  ];
  expect(projectAfter(6, {dailyPages: [10, 10, 10], revisions})).toBe(
    '2027-02-02',
  );
});
