export const PAGE_STEP = 0.5;
export const MAX_TOTAL_PAGES = 2000;
export const MAX_PLANNED_DAYS = 3650;
export const MAX_DAYS_UNTIL_START = 366;
export const MAX_REMINDER_COUNT = 10;
export const MAX_HIJRI_ADJUSTMENT = 2;

export const TOTAL_PAGES_RANGE = {min: 1, max: MAX_TOTAL_PAGES, step: 1};
export const PLANNED_DAYS_RANGE = {min: 1, max: MAX_PLANNED_DAYS, step: 1};

export function getStartPageRange(totalPages) {
  return {min: 1, max: totalPages, step: 1};
}

export function getPageAmountRange(maxPages) {
  return {min: PAGE_STEP, max: maxPages, step: PAGE_STEP};
}
