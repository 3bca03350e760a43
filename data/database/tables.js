import {defineTable} from './defineTable';

export const targetTable = defineTable('targets', [
  'id',
  'mode',
  'startPage',
  'totalPages',
  'startDate',
  'plannedDays',
  'endDate',
  'pagesPerDay',
  'status',
  'completedAt',
  'abandonedAt',
  'createdAt',
  'updatedAt',
]);

export const revisionTable = defineTable('plan_revisions', [
  'id',
  'targetId',
  'effectiveDate',
  'mode',
  'endDate',
  'pagesPerDay',
]);

export const logTable = defineTable('reading_logs', [
  'id',
  'targetId',
  'sequenceNumber',
  'date',
  'inputMode',
  'inputValue',
  'pagesRead',
  'pageAfter',
  'createdAt',
]);

export const prayerSlotTable = defineTable(
  'prayer_slots',
  ['key', 'position', 'enabled'],
  ['enabled'],
);

export const slotCheckTable = defineTable('slot_checks', [
  'targetId',
  'date',
  'key',
  'position',
]);

export const reminderTable = defineTable(
  'reminders',
  ['id', 'hour', 'minute', 'enabled', 'notificationId'],
  ['enabled'],
);

export const settingsTable = defineTable(
  'settings',
  [
    'defaultTotalPages',
    'onboardingDone',
    'appearance',
    'language',
    'digitStyle',
    'hijriAdjustment',
    'isReminderOfferDismissed',
  ],
  ['onboardingDone', 'isReminderOfferDismissed'],
);
