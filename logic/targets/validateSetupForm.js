import {validateDate} from '../dates/calendarDates';
import {parseNumber} from '../input/parseNumber';
import {
  getPageAmountRange,
  getStartPageRange,
  MAX_TOTAL_PAGES,
  PLANNED_DAYS_RANGE,
  TOTAL_PAGES_RANGE,
} from '../limits';
import {captureValidation} from '../ValidationError';
import {
  EMPTY_PLAN_FIELDS,
  getStartDateRange,
  previewDraft,
} from './targetDraft';

function parsePlanFields(form, totalPages) {
  if (form.mode === 'days') {
    return {plannedDays: parseNumber(form.plannedDaysText, PLANNED_DAYS_RANGE)};
  }
  if (form.mode === 'date') {
    return {endDate: form.endDate};
  }
  const range = getPageAmountRange(totalPages);
  return {pagesPerDay: parseNumber(form.pagesPerDayText, range)};
}

/**
 * Validates the typed fields of Setup. Each result is `{value}` or `{error}`. `plan` is null until
 * the first step is valid, and its value is `{draft, preview}`.
 */
export function validateSetupForm(form, today) {
  const totalPages = captureValidation(() =>
    parseNumber(form.totalPagesText, TOTAL_PAGES_RANGE),
  );
  const startPageRange = getStartPageRange(totalPages.value ?? MAX_TOTAL_PAGES);
  const startPage = captureValidation(() =>
    parseNumber(form.startPageText, startPageRange),
  );
  const startDate = captureValidation(() =>
    validateDate(form.startDate, getStartDateRange(today)),
  );
  const fields = {totalPages, startPage, startPageRange, startDate};
  if (totalPages.error || startPage.error || startDate.error) {
    return {...fields, plan: null};
  }

  const plan = captureValidation(() => {
    const draft = {
      mode: form.mode,
      startPage: startPage.value,
      totalPages: totalPages.value,
      startDate: startDate.value,
      ...EMPTY_PLAN_FIELDS,
      ...parsePlanFields(form, totalPages.value),
    };
    return {draft, preview: previewDraft(draft, today)};
  });
  return {...fields, plan};
}
