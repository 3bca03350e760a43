// A plan is `{effectiveDate, mode: 'date' | 'pagesPerDay' | 'paused', endDate, pagesPerDay}`.
// The target holds the original plan, and each revision is a later one.
import {addDays, getLaterDate} from '../dates/calendarDates';
import {getDatePart} from '../dates/localTime';

export function countTargetPages(target) {
  return target.totalPages - target.startPage + 1;
}

export function getOriginalPlan(target) {
  const {mode, startDate, plannedDays, endDate, pagesPerDay} = target;
  if (mode === 'pagesPerDay') {
    return {effectiveDate: startDate, mode, endDate: null, pagesPerDay};
  }
  return {
    effectiveDate: startDate,
    mode: 'date',
    endDate: mode === 'days' ? addDays(startDate, plannedDays - 1) : endDate,
    pagesPerDay: null,
  };
}

/** Returns the plan in force on `date`. `revisions` are ordered by `effectiveDate`. */
export function getPlanOn({target, revisions}, date) {
  const revision = revisions.findLast(item => item.effectiveDate <= date);
  return revision ?? getOriginalPlan(target);
}

/** Returns the last date of a completed or abandoned target. `lastLogDate` is null without logs. */
export function getClosingDate(target, lastLogDate) {
  if (target.status === 'completed') {
    return lastLogDate;
  }
  const abandonedDate = getDatePart(target.abandonedAt);
  return getLaterDate(abandonedDate, lastLogDate ?? abandonedDate);
}

/** Lists each pause up to `lastDate` as `{firstDate, lastDate}`. */
export function listPausedRanges(revisions, lastDate) {
  return revisions
    .filter(revision => revision.effectiveDate <= lastDate)
    .flatMap((revision, index, effectiveRevisions) => {
      if (revision.mode !== 'paused') {
        return [];
      }
      const nextDate = effectiveRevisions[index + 1]?.effectiveDate;
      return {
        firstDate: revision.effectiveDate,
        lastDate: nextDate ? addDays(nextDate, -1) : lastDate,
      };
    });
}

export function isDateInRanges(date, ranges) {
  return ranges.some(
    range => range.firstDate <= date && date <= range.lastDate,
  );
}
