import fc from 'fast-check';

import {addDays} from '../../../logic/dates/calendarDates';
import {calculateProgress} from '../../../logic/progress/calculateProgress';
import {createPaceChange, revisePlan} from '../../../logic/targets/revisePlan';
import {assertProperty} from '../../support/assertProperty';
import {createRecord, TODAY} from '../../support/records';

const planArbitrary = fc.oneof(
  fc.record({plannedDays: fc.integer({min: 1, max: 60})}),
  fc.record({
    endDate: fc
      .integer({min: 1, max: 60})
      .map(offset => addDays(TODAY, offset)),
  }),
  fc.record({
    pagesPerDay: fc.integer({min: 16, max: 200}).map(units => units / 2),
  }),
);
// At most 40 days of 10 pages, which never reach the last page.
const dailyPagesArbitrary = fc.array(
  fc.nat(20).map(units => units / 2),
  {maxLength: 40},
);

function calculateAfter(record, dayCount) {
  return calculateProgress({...record, today: addDays(TODAY, dayCount)});
}

test('a reader who meets each target finishes on time with a carry of 0', () => {
  assertProperty(
    fc.property(
      planArbitrary,
      fc.integer({min: 1, max: 604}),
      (plan, startPage) => {
        const dailyPages = [];
        let record = createRecord({...plan, startPage});
        const {endDate} = calculateAfter(record, 0);
        while (record.target.status === 'active') {
          const {todayTarget, carriedPages} = calculateAfter(
            record,
            dailyPages.length,
          );
          expect(carriedPages).toBe(0);
          expect(addDays(TODAY, dailyPages.length) <= endDate).toBe(true);
          dailyPages.push(todayTarget);
          record = createRecord({...plan, startPage, dailyPages});
        }
      },
    ),
    50,
  );
});

test('the target is a half-page multiple, and neither it nor a shortfall exceeds the pages remaining', () => {
  assertProperty(
    fc.property(
      planArbitrary,
      dailyPagesArbitrary,
      fc.nat(40),
      (plan, dailyPages, missedDayCount) => {
        const record = createRecord({...plan, dailyPages});
        const {todayTarget, carriedPages, pagesRemaining} = calculateAfter(
          record,
          dailyPages.length + missedDayCount,
        );
        expect(todayTarget % 0.5).toBe(0);
        expect(todayTarget).toBeLessThanOrEqual(pagesRemaining);
        expect(-carriedPages).toBeLessThanOrEqual(pagesRemaining);
      },
    ),
  );
});

test('a revision never changes an earlier day', () => {
  assertProperty(
    fc.property(
      planArbitrary,
      dailyPagesArbitrary,
      fc.integer({min: 1, max: 604}),
      (plan, dailyPages, pace) => {
        const record = createRecord({...plan, dailyPages});
        const revised = revisePlan(
          record,
          createPaceChange(pace),
          addDays(TODAY, dailyPages.length),
          'revision',
        );
        const listEarlierDays = item =>
          calculateAfter(item, dailyPages.length).daySummaries.slice(0, -1);
        expect(listEarlierDays(revised)).toEqual(listEarlierDays(record));
      },
    ),
  );
});
