import {addDays, listDates} from '../dates/calendarDates';

export const WEEK_LENGTH = 7;

export function countWeeks(daySummaries) {
  return Math.ceil(daySummaries.length / WEEK_LENGTH);
}

/**
 * Returns 7 days as `{date, summary}`. Week 0 ends on the last day, and no week starts before the
 * first. In a target younger than a week, the days still to come have no summary.
 */
export function getChartWeek(daySummaries, weeksBack) {
  const firstIndex = Math.max(
    0,
    daySummaries.length - (weeksBack + 1) * WEEK_LENGTH,
  );
  const firstDate = daySummaries[firstIndex].date;
  return listDates(firstDate, addDays(firstDate, WEEK_LENGTH - 1)).map(
    (date, index) => ({date, summary: daySummaries[firstIndex + index]}),
  );
}
