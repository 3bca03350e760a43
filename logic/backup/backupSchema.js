// The shape of backup format version 1. docs/data.md describes each field.
import * as v from 'valibot';

import {isValidDate} from '../dates/calendarDates';
import {getDatePart} from '../dates/localTime';
import {
  getPageAmountRange,
  MAX_HIJRI_ADJUSTMENT,
  MAX_TOTAL_PAGES,
  PLANNED_DAYS_RANGE,
  TOTAL_PAGES_RANGE,
} from '../limits';
import {PRAYER_KEYS, SLOT_POSITIONS} from '../prayers/prayerSlots';
import {
  APPEARANCES,
  DIGIT_STYLES,
  LANGUAGE_CHOICES,
} from '../settings/settings';

const DATE_TIME = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}[+-]\d{2}:\d{2}$/;

function createNumberSchema({min, max, step}) {
  return v.custom(
    value =>
      typeof value === 'number' &&
      value >= min &&
      value <= max &&
      value % step === 0,
  );
}

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const date = v.custom(value => typeof value === 'string' && isValidDate(value));
const dateTime = v.custom(
  value =>
    typeof value === 'string' &&
    DATE_TIME.test(value) &&
    isValidDate(getDatePart(value)),
);
const pageNumber = createNumberSchema(TOTAL_PAGES_RANGE);
const pageAmount = createNumberSchema(getPageAmountRange(MAX_TOTAL_PAGES));
const slotFields = {
  key: v.picklist(PRAYER_KEYS),
  position: v.picklist(SLOT_POSITIONS),
};

const target = v.object({
  id,
  mode: v.picklist(['days', 'date', 'pagesPerDay']),
  startPage: pageNumber,
  totalPages: pageNumber,
  startDate: date,
  plannedDays: v.nullable(createNumberSchema(PLANNED_DAYS_RANGE)),
  endDate: v.nullable(date),
  pagesPerDay: v.nullable(pageAmount),
  status: v.picklist(['active', 'completed', 'abandoned']),
  completedAt: v.nullable(dateTime),
  abandonedAt: v.nullable(dateTime),
  createdAt: dateTime,
  updatedAt: dateTime,
});

const revision = v.object({
  id,
  targetId: id,
  effectiveDate: date,
  mode: v.picklist(['date', 'pagesPerDay', 'paused']),
  endDate: v.nullable(date),
  pagesPerDay: v.nullable(pageAmount),
});

const log = v.object({
  id,
  targetId: id,
  sequenceNumber: v.number(),
  date,
  inputMode: v.picklist(['pageReached', 'pagesRead']),
  inputValue: pageAmount,
  pagesRead: pageAmount,
  pageAfter: pageAmount,
  createdAt: dateTime,
});

const reminder = v.object({
  id,
  hour: createNumberSchema({min: 0, max: 23, step: 1}),
  minute: createNumberSchema({min: 0, max: 59, step: 1}),
  enabled: v.boolean(),
});

const settings = v.object({
  defaultTotalPages: pageNumber,
  onboardingDone: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  language: v.picklist(LANGUAGE_CHOICES),
  digitStyle: v.picklist(DIGIT_STYLES),
  hijriAdjustment: createNumberSchema({
    min: -MAX_HIJRI_ADJUSTMENT,
    max: MAX_HIJRI_ADJUSTMENT,
    step: 1,
  }),
  isReminderOfferDismissed: v.boolean(),
});

export const backupSchema = v.object({
  formatVersion: v.literal(1),
  exportedAt: dateTime,
  settings,
  prayerSlots: v.array(v.object({...slotFields, enabled: v.boolean()})),
  reminders: v.array(reminder),
  slotChecks: v.array(v.object({targetId: id, date, ...slotFields})),
  targets: v.array(target),
  revisions: v.array(revision),
  logs: v.array(log),
});
