import {
  createEndDateChange,
  createPaceChange,
  createPauseChange,
  listResumeOptions,
  moveStartToToday,
  revisePlan,
  suggestEndDate,
} from '../../../logic/targets/revisePlan';
import {getValidationError} from '../../support/getValidationError';
import {createRecord, TODAY} from '../../support/records';

const STARTED = createRecord({startDate: '2027-01-01', plannedDays: 30});
const NOT_STARTED = createRecord({
  startDate: '2027-02-08',
  endDate: '2027-02-17',
});

function applyChanges(record, ...changes) {
  return changes.reduce(
    (revised, change) => revisePlan(revised, change, TODAY, 'revision'),
    record,
  );
}

test('a change after the start leaves the target and stores a revision from today', () => {
  const {target, revisions} = applyChanges(STARTED, createPaceChange(20));
  expect(target).toBe(STARTED.target);
  expect(revisions).toMatchObject([
    {effectiveDate: TODAY, mode: 'pagesPerDay', pagesPerDay: 20},
  ]);
});

test("a second change replaces today's revision", () => {
  const {revisions} = applyChanges(
    STARTED,
    createPaceChange(20),
    createPaceChange(25),
  );
  expect(revisions).toMatchObject([{pagesPerDay: 25}]);
});

test('changing back to the earlier plan stores no revision', () => {
  expect(
    applyChanges(
      STARTED,
      createPaceChange(20),
      createEndDateChange('2027-01-30'),
    ).revisions,
  ).toEqual([]);
});

test('a change before the start updates the target itself', () => {
  expect(applyChanges(NOT_STARTED, createPaceChange(5))).toMatchObject({
    target: {mode: 'pagesPerDay', pagesPerDay: 5, endDate: null},
    revisions: [],
  });
});

test('an edited end date may be today', () => {
  expect(
    applyChanges(STARTED, createEndDateChange(TODAY)).revisions,
  ).toHaveLength(1);
});

test('an edited end date may not be yesterday', () => {
  expect(
    getValidationError(() =>
      applyChanges(STARTED, createEndDateChange('2027-01-10')),
    ).code,
  ).toBe('dateOutOfRange');
});

test('starting today keeps the length of the plan', () => {
  expect(moveStartToToday(NOT_STARTED, TODAY).target).toMatchObject({
    startDate: TODAY,
    endDate: '2027-01-20',
  });
});

test('an overdue target is offered the date that its original pace reaches', () => {
  const record = createRecord({
    startDate: '2026-12-01',
    pagesPerDay: 100,
    dailyPages: [304],
  });
  expect(suggestEndDate(record, TODAY)).toBe('2027-01-13');
});

describe('a plan paused on 11 January with the finish date 30 January', () => {
  const paused = applyChanges(STARTED, createPauseChange(STARTED, TODAY));
  const listEndDates = today =>
    listResumeOptions(paused, today).map(({kind, change}) => [
      kind,
      change.endDate,
    ]);

  test('can keep or move its finish date', () => {
    expect(listEndDates('2027-01-18')).toEqual([
      ['keep', '2027-01-30'],
      ['move', '2027-02-06'],
    ]);
  });

  test('can only move a finish date that has passed', () => {
    expect(listEndDates('2027-01-31')).toEqual([['move', '2027-02-19']]);
  });

  test('leaves no revision when resumed on the same day', () => {
    const [option] = listResumeOptions(paused, TODAY);
    expect(applyChanges(paused, option.change).revisions).toEqual([]);
  });
});
