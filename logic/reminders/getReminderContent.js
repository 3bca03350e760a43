import {addDays, getLaterDate} from '../dates/calendarDates';
import {getPageRange} from '../pages';
import {calculateProgress} from '../progress/calculateProgress';

/** Returns how many days pass before more pages can fall due. An excess can cover several. */
function countCoveredDays({plan, carriedPages}) {
  return plan.mode === 'pagesPerDay'
    ? Math.max(1, Math.floor(carriedPages / plan.pagesPerDay))
    : 1;
}

/**
 * Returns what a reminder that fires on `fireDate` says, or null if the target is paused.
 * `kind` is 'noTarget', 'due', 'partlyRead', or 'next' when nothing is due on `fireDate`.
 */
export function getReminderContent(record, fireDate) {
  if (!record) {
    return {kind: 'noTarget'};
  }
  let date = getLaterDate(fireDate, record.target.startDate);
  let progress = calculateProgress({...record, today: date});
  while (!progress.isPaused && progress.todayPagesLeft === 0) {
    date = addDays(date, countCoveredDays(progress));
    progress = calculateProgress({...record, today: date});
  }
  if (progress.isPaused) {
    return null;
  }

  const {currentPage, todayTarget, todayActualPages, todayPagesLeft} = progress;
  const dueKind = todayActualPages > 0 ? 'partlyRead' : 'due';
  return {
    kind: date === fireDate ? dueKind : 'next',
    date,
    targetPages: todayTarget,
    pagesLeft: todayPagesLeft,
    ...getPageRange(currentPage, currentPage + todayPagesLeft),
  };
}
