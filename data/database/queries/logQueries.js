import {logTable} from '../tables';

// Each subquery is one index lookup, so the cost does not grow with the number of logs.
const SELECT_PAST_LOG_AGGREGATES = `
  SELECT
    id AS targetId,
    (SELECT coalesce(max(sequence_number), 0) FROM reading_logs
      WHERE target_id = targets.id) AS logCount,
    (SELECT page_after FROM reading_logs WHERE target_id = targets.id
      ORDER BY sequence_number DESC LIMIT 1) AS lastPage,
    (SELECT max(date) FROM reading_logs WHERE target_id = targets.id) AS lastLogDate
  FROM targets WHERE status <> 'active' ORDER BY creation_order`;

// Consecutive dates have the same difference between day number and row number.
const SELECT_PAST_READING_RANGES = `
  SELECT min(date) AS firstDate, max(date) AS lastDate
  FROM (
    SELECT date, julianday(date) - row_number() OVER (ORDER BY date) AS range_key
    FROM (
      SELECT DISTINCT date FROM reading_logs
      WHERE target_id IS NOT (SELECT id FROM targets WHERE status = 'active')
    )
  )
  GROUP BY range_key ORDER BY range_key`;

export function createLogQueries(execute) {
  return {
    listLogs: targetId =>
      logTable.selectRows(
        execute,
        'WHERE target_id = ? ORDER BY sequence_number',
        [targetId],
      ),

    listAllLogs: () =>
      logTable.selectRows(execute, 'ORDER BY target_id, sequence_number'),

    /** Keeps the first `keptCount` logs of the target and replaces the rest with `logs`. */
    async replaceLogsAfter(targetId, keptCount, logs) {
      await logTable.deleteRows(
        execute,
        'WHERE target_id = ? AND sequence_number > ?',
        [targetId, keptCount],
      );
      await logTable.insertRows(execute, logs);
    },

    /** Lists `{targetId, logCount, lastPage, lastLogDate}` of each past target. */
    listPastLogAggregates: () => execute(SELECT_PAST_LOG_AGGREGATES),

    /** Lists each run of consecutive dates on which a past target has a log. */
    listPastReadingRanges: () => execute(SELECT_PAST_READING_RANGES),
  };
}
