import {EMPTY_DATA} from '../../data/emptyData';
import {addDays, listDates} from '../../logic/dates/calendarDates';
import {getLastPage, replayLogs} from '../../logic/logs/replayLogs';
import {EMPTY_PLAN_FIELDS} from '../../logic/targets/targetDraft';

const LOG_TIMES = ['05:20', '12:50', '16:05', '18:40', '20:15'];

function toDateTime(date, time = '08:00') {
  return `${date}T${time}:00+07:00`;
}

export function repeatValue(value, count) {
  return Array(count).fill(value);
}

function getMode({pagesPerDay, endDate}) {
  if (pagesPerDay) {
    return 'pagesPerDay';
  }
  return endDate ? 'date' : 'days';
}

function buildLogs(target, dailyPages) {
  const dates = listDates(
    target.startDate,
    addDays(target.startDate, dailyPages.length),
  );
  const entries = dailyPages.flatMap((amounts, dayIndex) =>
    [amounts]
      .flat()
      .filter(pages => pages > 0)
      .map((pages, index) => ({
        id: `${target.id}-log-${dayIndex}-${index}`,
        targetId: target.id,
        date: dates[dayIndex],
        inputMode: 'pagesRead',
        inputValue: pages,
        createdAt: toDateTime(
          dates[dayIndex],
          LOG_TIMES[index % LOG_TIMES.length],
        ),
      })),
  );
  return replayLogs(target, entries);
}

/**
 * Builds `{target, revisions, logs}`. `dailyPages` has one item a day from the start: the pages of
 * one log, or an array for several. The target is completed if they reach its last page.
 */
export function buildRecord({
  id = 'target',
  dailyPages = [],
  revisions = [],
  abandonedOn,
  ...fields
}) {
  const createdAt = toDateTime(fields.startDate);
  const target = {
    id,
    mode: getMode(fields),
    startPage: 1,
    totalPages: 604,
    ...EMPTY_PLAN_FIELDS,
    status: abandonedOn ? 'abandoned' : 'active',
    completedAt: null,
    abandonedAt: abandonedOn ? toDateTime(abandonedOn) : null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  const logs = buildLogs(target, dailyPages);
  const isCompleted = getLastPage(target, logs) === target.totalPages;
  return {
    target: isCompleted
      ? {...target, status: 'completed', completedAt: logs.at(-1).createdAt}
      : target,
    revisions: revisions.map((revision, index) => ({
      id: `${id}-revision-${index}`,
      targetId: id,
      endDate: null,
      pagesPerDay: null,
      ...revision,
    })),
    logs,
  };
}

export function buildReminder(hour, minute = 0, enabled = true) {
  return {
    id: `reminder-${hour}-${minute}`,
    hour,
    minute,
    enabled,
    notificationId: null,
  };
}

/** Builds the content of a database from `records`, oldest first. */
export function buildData(records, {settings, ...otherData} = {}) {
  return {
    ...EMPTY_DATA,
    targets: records.map(record => record.target),
    revisions: records.flatMap(record => record.revisions),
    logs: records.flatMap(record => record.logs),
    settings: {
      ...EMPTY_DATA.settings,
      onboardingDone: records.length > 0,
      ...settings,
    },
    ...otherData,
  };
}
