import {PAGE_STEP} from '../limits';
import {getPageRange} from '../pages';

export const PRAYER_KEYS = ['subuh', 'dzuhur', 'ashar', 'maghrib', 'isya'];
export const SLOT_POSITIONS = ['before', 'after'];

/** The ten slots, in prayer order. */
export const DEFAULT_PRAYER_SLOTS = PRAYER_KEYS.flatMap(key =>
  SLOT_POSITIONS.map(position => ({
    key,
    position,
    enabled: position === 'after',
  })),
);

export function isSameSlot(firstSlot, secondSlot) {
  return (
    firstSlot.key === secondSlot.key &&
    firstSlot.position === secondSlot.position
  );
}

/**
 * Divides `targetPages` among the enabled slots in half pages, the remainder going to the
 * earliest. Reading starts after `startPosition`. Slots with no pages are left out.
 */
export function splitAcrossPrayers(targetPages, startPosition, prayerSlots) {
  const enabledSlots = prayerSlots.filter(slot => slot.enabled);
  const unitCount = targetPages / PAGE_STEP;
  const unitsPerSlot = Math.floor(unitCount / enabledSlots.length);
  const remainder = unitCount % enabledSlots.length;
  let endPosition = startPosition;
  return enabledSlots
    .map(({key, position}, index) => {
      const pages = (unitsPerSlot + (index < remainder ? 1 : 0)) * PAGE_STEP;
      endPosition += pages;
      const range = getPageRange(endPosition - pages, endPosition);
      return {key, position, pages, endPosition, ...range};
    })
    .filter(slot => slot.pages > 0);
}
