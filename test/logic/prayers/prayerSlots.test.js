import fc from 'fast-check';

import {
  DEFAULT_PRAYER_SLOTS,
  splitAcrossPrayers,
} from '../../../logic/prayers/prayerSlots';
import {assertProperty} from '../../support/assertProperty';

function listRanges(targetPages) {
  return splitAcrossPrayers(targetPages, 0, DEFAULT_PRAYER_SLOTS).map(slot => [
    slot.firstPage,
    slot.lastPage,
    slot.pages,
  ]);
}

test('the remainder goes to the earliest slot', () => {
  expect(listRanges(20.5)).toEqual([
    [1, 5, 4.5],
    [5, 9, 4],
    [9, 13, 4],
    [13, 17, 4],
    [17, 21, 4],
  ]);
});

test('slots with no pages are left out', () => {
  expect(listRanges(1)).toEqual([
    [1, 1, 0.5],
    [1, 1, 0.5],
  ]);
});

test('no enabled slot gives no split', () => {
  const slots = DEFAULT_PRAYER_SLOTS.map(slot => ({...slot, enabled: false}));
  expect(splitAcrossPrayers(20, 0, slots)).toEqual([]);
});

test('the slots sum to the target and differ by at most half a page', () => {
  const enabledArbitrary = fc
    .array(fc.boolean(), {minLength: 10, maxLength: 10})
    .filter(flags => flags.includes(true));
  assertProperty(
    fc.property(
      fc.integer({min: 1, max: 4000}),
      enabledArbitrary,
      (unitCount, flags) => {
        const slots = DEFAULT_PRAYER_SLOTS.map((slot, index) => ({
          ...slot,
          enabled: flags[index],
        }));
        const amounts = splitAcrossPrayers(unitCount / 2, 7.5, slots).map(
          slot => slot.pages,
        );
        expect(amounts.reduce((sum, pages) => sum + pages)).toBe(unitCount / 2);
        expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(
          0.5,
        );
      },
    ),
  );
});
