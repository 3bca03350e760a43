import fc from 'fast-check';

import {
  applyLogEntry,
  listLogsOn,
  removeLog,
} from '../../../logic/logs/changeLogs';
import {captureValidation} from '../../../logic/ValidationError';
import {assertProperty} from '../../support/assertProperty';
import {getValidationError} from '../../support/getValidationError';
import {
  createPageReached,
  createPagesRead,
  createRecord,
  TODAY,
} from '../../support/records';

const YESTERDAY = '2027-01-10';
const FIRST_DATE = '2027-01-09';
const EMPTY_RECORD = createRecord({startDate: FIRST_DATE, plannedDays: 30});

function applyEntry(record, id, entry) {
  return {
    ...record,
    logs: applyLogEntry(
      record,
      {...entry, id, date: entry.date ?? TODAY},
      TODAY,
    ),
  };
}

/** Adds `entries` in order, with the ids 0, 1, 2 and so on. */
function addEntries(...entries) {
  return entries.reduce(
    (record, entry, index) => applyEntry(record, index, entry),
    EMPTY_RECORD,
  );
}

test('editing a "Page reached" log recalculates the next one and keeps the current page', () => {
  const {logs} = applyEntry(
    addEntries(createPageReached(45), createPageReached(52)),
    0,
    createPageReached(40),
  );
  expect(logs[1]).toMatchObject({pagesRead: 12, pageAfter: 52});
});

test('deleting a log moves a later "Pages read" log back', () => {
  const logs = removeLog(
    addEntries(createPageReached(40), createPagesRead(8)),
    0,
  );
  expect(logs).toMatchObject([{sequenceNumber: 1, pageAfter: 8}]);
});

test.each([52, 55])(
  'an edit to %d is rejected, naming the later entry that reached 52',
  page => {
    const record = addEntries(createPageReached(40), createPageReached(52));
    expect(
      getValidationError(() => applyEntry(record, 0, createPageReached(page))),
    ).toEqual({
      code: 'logOvertakesEntry',
      parameters: {log: record.logs[1]},
    });
  },
);

test('an edit that pushes a later log past the last page names that log', () => {
  const record = addEntries(createPagesRead(300), createPagesRead(300));
  expect(
    getValidationError(() => applyEntry(record, 0, createPagesRead(305))),
  ).toMatchObject({
    code: 'logPassesLastPage',
    parameters: {log: {id: 1}},
  });
});

test('"Pages read" may not exceed the pages remaining', () => {
  const record = addEntries(createPagesRead(600));
  expect(
    getValidationError(() => applyEntry(record, 1, createPagesRead(4.5))),
  ).toEqual({
    code: 'numberOutOfRange',
    parameters: {min: 0.5, max: 4},
  });
});

test('a backdated log goes after the last log dated on or before its day', () => {
  const {logs} = addEntries(
    createPagesRead(1, YESTERDAY),
    createPagesRead(2),
    createPagesRead(3, YESTERDAY),
  );
  expect(logs.map(log => log.id)).toEqual([0, 2, 1]);
});

test('a backdated "Page reached" must exceed the page before it, not the current page', () => {
  const record = addEntries(
    createPageReached(10, FIRST_DATE),
    createPageReached(30),
  );
  expect(
    getValidationError(() =>
      applyEntry(record, 2, createPageReached(10, YESTERDAY)),
    ),
  ).toEqual({
    code: 'pageNotAfterCurrent',
    parameters: {page: 10},
  });
});

test('changing the date of a log moves it in the sequence', () => {
  const record = addEntries(createPagesRead(1, YESTERDAY), createPagesRead(2));
  expect(
    applyEntry(record, 1, createPagesRead(2, FIRST_DATE)).logs.map(
      log => log.id,
    ),
  ).toEqual([1, 0]);
});

test.each(['2027-01-08', '2027-01-12'])(
  'a new log cannot be dated %s',
  date => {
    expect(
      getValidationError(() => addEntries(createPagesRead(1, date))).code,
    ).toBe('dateOutOfRange');
  },
);

describe('a log dated after today', () => {
  const record = createRecord({plannedDays: 30, dailyPages: [0, 5]});
  const [futureLog] = record.logs;

  test("is listed with today's", () => {
    expect(listLogsOn(record.logs, TODAY, TODAY)).toEqual([futureLog]);
  });

  test('can be corrected without changing its date', () => {
    const {logs} = applyEntry(
      record,
      futureLog.id,
      createPagesRead(7, futureLog.date),
    );
    expect(logs).toMatchObject([{date: '2027-01-12', pageAfter: 7}]);
  });
});

test('accepted changes keep the pages increasing and never pass the last page', () => {
  const changeArbitrary = fc.record({
    id: fc.nat(8),
    inputMode: fc.constantFrom('pageReached', 'pagesRead'),
    inputValue: fc.nat(1300).map(units => units / 2),
    date: fc.constantFrom(FIRST_DATE, YESTERDAY, TODAY),
  });
  assertProperty(
    fc.property(fc.array(changeArbitrary, {maxLength: 30}), changes => {
      const {logs} = changes.reduce(
        (record, change) =>
          captureValidation(() => applyEntry(record, change.id, change))
            .value ?? record,
        EMPTY_RECORD,
      );
      logs.forEach((log, index) => {
        expect(log.pagesRead).toBeGreaterThan(0);
        expect(log.pageAfter).toBe(
          (logs[index - 1]?.pageAfter ?? 0) + log.pagesRead,
        );
        expect(log.pageAfter).toBeLessThanOrEqual(604);
      });
    }),
  );
});
