// A draft is the part of a target that the reader chooses: `{mode, startPage, totalPages,
// startDate, plannedDays, endDate, pagesPerDay}`, with null in the fields of the other modes.
import {addDays, countDays, validateDate} from '../dates/calendarDates';
import {validateNumber} from '../input/parseNumber';
import {
  getPageAmountRange,
  getStartPageRange,
  MAX_DAYS_UNTIL_START,
  MAX_PLANNED_DAYS,
  PAGE_STEP,
  PLANNED_DAYS_RANGE,
  TOTAL_PAGES_RANGE,
} from '../limits';
import {calculateUpcomingProgress} from '../progress/calculateProgress';
import {ValidationError} from '../ValidationError';

export const TARGET_MODES = ['days', 'date', 'pagesPerDay'];
export const EMPTY_PLAN_FIELDS = {
  plannedDays: null,
  endDate: null,
  pagesPerDay: null,
};

export function getStartDateRange(today) {
  return {
    minDate: addDays(today, 1 - MAX_PLANNED_DAYS),
    maxDate: addDays(today, MAX_DAYS_UNTIL_START),
  };
}

export function getEndDateRange(startDate) {
  return {
    minDate: addDays(startDate, 1),
    maxDate: addDays(startDate, MAX_PLANNED_DAYS - 1),
  };
}

/** Checks the rules that hold for a target on any date. */
export function validateTargetFields(draft) {
  validateNumber(draft.totalPages, TOTAL_PAGES_RANGE);
  validateNumber(draft.startPage, getStartPageRange(draft.totalPages));
  if (draft.mode === 'days') {
    validateNumber(draft.plannedDays, PLANNED_DAYS_RANGE);
  } else if (draft.mode === 'date') {
    validateDate(draft.endDate, getEndDateRange(draft.startDate));
  } else {
    validateNumber(draft.pagesPerDay, getPageAmountRange(draft.totalPages));
  }
}

/** Returns the figures that a plan shows before it is saved, from its `progress`. */
export function summarizePlan(progress) {
  const {pagesRemaining, todayActualPages, daysRemaining, endDate} = progress;
  // A daily target is at least half a page, so a long plan can run out of pages early.
  const maxDayCount = (pagesRemaining + todayActualPages) / PAGE_STEP;
  return {
    dailyTarget: progress.todayTarget,
    carriedPages: progress.carriedPages,
    endDate,
    earlyFinishDate:
      maxDayCount < daysRemaining
        ? addDays(endDate, maxDayCount - daysRemaining)
        : null,
  };
}

/** Validates a draft that would be saved today, and returns the figures of its preview. */
export function previewDraft(draft, today) {
  validateDate(draft.startDate, getStartDateRange(today));
  validateTargetFields(draft);
  const record = {target: draft, revisions: [], logs: []};
  const summary = summarizePlan(calculateUpcomingProgress(record, today));
  const {endDate} = summary;
  if (endDate < today) {
    throw new ValidationError('planAlreadyEnded', {endDate});
  }
  return {...summary, dayCount: countDays(draft.startDate, endDate)};
}
