import {addDays} from '../dates/calendarDates';
import {isDateInRanges, listPausedRanges} from './plans';

const PACE_DAY_COUNT = 7;
const MIN_READING_DAY_COUNT = 3;

/**
 * Returns the finish date at the pace of the 7 days before today, paused days left out.
 * Returns null while paused, and until 3 of those days have reading.
 */
export function projectFinishDate({progress, revisions, today}) {
  const pausedRanges = listPausedRanges(revisions, today);
  const paceDays = progress.daySummaries
    .slice(-PACE_DAY_COUNT - 1, -1)
    .filter(day => !isDateInRanges(day.date, pausedRanges));
  const readingDays = paceDays.filter(day => day.actualPages > 0);
  if (progress.isPaused || readingDays.length < MIN_READING_DAY_COUNT) {
    return null;
  }

  const pagesRead = readingDays.reduce((sum, day) => sum + day.actualPages, 0);
  const toDayCount = pages => (pages * paceDays.length) / pagesRead;
  // Today supplies one day of reading at this pace, or what was read if that is more.
  const dayCountAfterToday = Math.min(
    toDayCount(progress.pagesRemaining),
    toDayCount(progress.pagesRemaining + progress.todayActualPages) - 1,
  );
  return addDays(today, Math.max(0, Math.ceil(dayCountAfterToday)));
}
