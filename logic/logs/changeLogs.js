import {validateDate} from '../dates/calendarDates';
import {parseDecimal, validateNumber} from '../input/parseNumber';
import {getPageAmountRange, PAGE_STEP} from '../limits';
import {ValidationError} from '../ValidationError';
import {getLastPage, replayLogs} from './replayLogs';

export function getLogDateRange(target, today) {
  return {minDate: target.startDate, maxDate: today};
}

/** Splits the other logs at the index where the log `{id, date}` belongs. */
function splitLogs({target, logs}, {id, date}, today) {
  const existingIndex = logs.findIndex(log => log.id === id);
  const otherLogs = logs.filter(log => log.id !== id);
  let index = existingIndex;
  if (logs[existingIndex]?.date !== date) {
    validateDate(date, getLogDateRange(target, today));
    index =
      date === today
        ? otherLogs.length
        : otherLogs.findLastIndex(log => log.date <= date) + 1;
  }
  return {
    earlierLogs: replayLogs(target, otherLogs.slice(0, index)),
    laterLogs: otherLogs.slice(index),
  };
}

/** Returns the page that precedes the new or edited log `{id, date}`. */
export function getPageBeforeLog(record, entry, today) {
  const {earlierLogs} = splitLogs(record, entry, today);
  return getLastPage(record.target, earlierLogs);
}

export function getLogValueRange(target, inputMode, pageBefore) {
  return inputMode === 'pageReached'
    ? {min: pageBefore + PAGE_STEP, max: target.totalPages, step: PAGE_STEP}
    : getPageAmountRange(target.totalPages - pageBefore);
}

/** Converts typed `text` to an `inputValue`. `applyLogEntry` checks the value. */
export function parseLogValue(text, target, inputMode, pageBefore) {
  return parseDecimal(text, getLogValueRange(target, inputMode, pageBefore));
}

/**
 * Returns the replayed logs with `entry` inserted, or replacing the log that has its id.
 * Throws a ValidationError if the entry is invalid or conflicts with a later log.
 */
export function applyLogEntry(record, entry, today) {
  const {target} = record;
  const {earlierLogs, laterLogs} = splitLogs(record, entry, today);
  const pageBefore = getLastPage(target, earlierLogs);
  if (entry.inputMode === 'pageReached' && entry.inputValue <= pageBefore) {
    throw new ValidationError('pageNotAfterCurrent', {page: pageBefore});
  }
  validateNumber(
    entry.inputValue,
    getLogValueRange(target, entry.inputMode, pageBefore),
  );
  return replayLogs(target, [...earlierLogs, entry, ...laterLogs]);
}

export function findLog(logs, logId) {
  const log = logs.find(item => item.id === logId);
  if (!log) {
    throw new ValidationError('logNotFound');
  }
  return log;
}

export function removeLog({target, logs}, logId) {
  const removedLog = findLog(logs, logId);
  return replayLogs(
    target,
    logs.filter(log => log !== removedLog),
  );
}

/** Lists the logs of `date`. A log dated after today is listed with today's. */
export function listLogsOn(logs, date, today) {
  return logs.filter(
    log => log.date === date || (date === today && log.date > today),
  );
}
