// The shape of backup format version 1. docs/data.md describes each field.
import {
  array,
  boolean,
  define,
  enums,
  literal,
  nullable,
  object,
} from 'superstruct';

import {isValidDate} from '../dates/calendarDates';
import {getDatePart} from '../dates/localTime';
import {
  getPageAmountRange,
  MAX_HIJRI_ADJUSTMENT,
  MAX_TOTAL_PAGES,
  PLANNED_DAYS_RANGE,
  TOTAL_PAGES_RANGE,
} from '../limits';
import {INPUT_MODES} from '../logs/replayLogs';
import {PRAYER_KEYS, SLOT_POSITIONS} from '../prayers/prayerSlots';
import {
  APPEARANCES,
  DIGIT_STYLES,
  LANGUAGE_CHOICES,
} from '../settings/settings';
import {TARGET_MODES} from '../targets/targetDraft';

const PAGE_AMOUNT_RANGE = getPageAmountRange(MAX_TOTAL_PAGES);
const DATE_TIME = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}[+-]\d{2}:\d{2}$/;

function isInRange(value, {min, max, step}) {
  return (
    typeof value === 'number' &&
    value >= min &&
    value <= max &&
    value % step === 0
  );
}

const isId = value => typeof value === 'string' && /^[\w-]{1,64}$/.test(value);
const isDate = value => typeof value === 'string' && isValidDate(value);
const isDateTime = value =>
  typeof value === 'string' &&
  DATE_TIME.test(value) &&
  isValidDate(getDatePart(value));
const isPageAmount = value => isInRange(value, PAGE_AMOUNT_RANGE);

function createNumberSchema(range) {
  return define('number', value => isInRange(value, range));
}

const id = define('id', isId);
const date = define('date', isDate);
const dateTime = define('dateTime', isDateTime);
const pageNumber = createNumberSchema(TOTAL_PAGES_RANGE);
const pageAmount = define('pageAmount', isPageAmount);
const slotFields = {
  key: enums(PRAYER_KEYS),
  position: enums(SLOT_POSITIONS),
};

const target = object({
  id,
  mode: enums(TARGET_MODES),
  startPage: pageNumber,
  totalPages: pageNumber,
  startDate: date,
  plannedDays: nullable(createNumberSchema(PLANNED_DAYS_RANGE)),
  endDate: nullable(date),
  pagesPerDay: nullable(pageAmount),
  status: enums(['active', 'completed', 'abandoned']),
  completedAt: nullable(dateTime),
  abandonedAt: nullable(dateTime),
  createdAt: dateTime,
  updatedAt: dateTime,
});

const revision = object({
  id,
  targetId: id,
  effectiveDate: date,
  mode: enums(['date', 'pagesPerDay', 'paused']),
  endDate: nullable(date),
  pagesPerDay: nullable(pageAmount),
});

const LOG_FIELD_CHECKS = Object.entries({
  id: isId,
  targetId: isId,
  sequenceNumber: Number.isInteger,
  date: isDate,
  inputMode: value => INPUT_MODES.includes(value),
  inputValue: isPageAmount,
  pagesRead: isPageAmount,
  pageAfter: isPageAmount,
  createdAt: isDateTime,
});

// A log is one struct, not one a field: ten years hold 18,000 logs, and each struct costs a generator.
const log = define('log', (value, context) => {
  const failedCheck = LOG_FIELD_CHECKS.find(
    ([field, isValid]) => !isValid(value?.[field]),
  );
  return !failedCheck || {path: [...context.path, failedCheck[0]]};
});

const reminder = object({
  id,
  hour: createNumberSchema({min: 0, max: 23, step: 1}),
  minute: createNumberSchema({min: 0, max: 59, step: 1}),
  enabled: boolean(),
});

const settings = object({
  defaultTotalPages: pageNumber,
  onboardingDone: boolean(),
  appearance: enums(APPEARANCES),
  language: enums(LANGUAGE_CHOICES),
  digitStyle: enums(DIGIT_STYLES),
  hijriAdjustment: createNumberSchema({
    min: -MAX_HIJRI_ADJUSTMENT,
    max: MAX_HIJRI_ADJUSTMENT,
    step: 1,
  }),
  isReminderOfferDismissed: boolean(),
});

export const backupSchema = object({
  formatVersion: literal(1),
  exportedAt: dateTime,
  settings,
  prayerSlots: array(object({...slotFields, enabled: boolean()})),
  reminders: array(reminder),
  slotChecks: array(object({targetId: id, date, ...slotFields})),
  targets: array(target),
  revisions: array(revision),
  logs: array(log),
});
