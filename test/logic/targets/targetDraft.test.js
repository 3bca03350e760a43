import {previewDraft} from '../../../logic/targets/targetDraft';
import {getValidationError} from '../../support/getValidationError';
import {createDraft, TODAY} from '../../support/records';

function previewFields(fields) {
  return previewDraft(
    createDraft({mode: 'days', plannedDays: 30, ...fields}),
    TODAY,
  );
}

test("a past start date previews today's real target", () => {
  expect(previewFields({startDate: '2027-01-01'}).dailyTarget).toBe(30.5);
});

test("a future start date previews the first day's target", () => {
  expect(
    previewFields({startDate: '2027-02-08', plannedDays: 29}),
  ).toMatchObject({dailyTarget: 21, endDate: '2027-03-08'});
});

test('604 pages in 3650 days finish early, on day 1208', () => {
  expect(previewFields({plannedDays: 3650}).earlyFinishDate).toBe('2030-05-02');
});

test('a plan that needs all of its days does not finish early', () => {
  expect(previewFields({plannedDays: 1208}).earlyFinishDate).toBeNull();
});

test.each([
  [
    'a plan that has already ended',
    {startDate: '2026-12-12'},
    'planAlreadyEnded',
  ],
  ['a start 367 days ahead', {startDate: '2028-01-13'}, 'dateOutOfRange'],
  ['a start page after the last page', {startPage: 605}, 'numberOutOfRange'],
  [
    'a finish date on the start date',
    {mode: 'date', endDate: TODAY},
    'dateOutOfRange',
  ],
  [
    'a finish date that gives 3651 days',
    {mode: 'date', endDate: '2037-01-08'},
    'dateOutOfRange',
  ],
  [
    'a pace above the total',
    {mode: 'pagesPerDay', pagesPerDay: 604.5},
    'numberOutOfRange',
  ],
])('rejects %s', (_, fields, code) => {
  expect(getValidationError(() => previewFields(fields)).code).toBe(code);
});
