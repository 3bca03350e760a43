import {ValidationError} from '../ValidationError';

export const INPUT_MODES = ['pageReached', 'pagesRead'];

/**
 * Derives `sequenceNumber`, `pagesRead` and `pageAfter` of each log from its `inputMode` and
 * `inputValue`. A log whose derived fields are already right is returned as the same object.
 */
export function replayLogs(target, logs) {
  let page = target.startPage - 1;
  return logs.map((log, index) => {
    const pagesRead =
      log.inputMode === 'pageReached' ? log.inputValue - page : log.inputValue;
    if (pagesRead <= 0) {
      throw new ValidationError('logOvertakesEntry', {log});
    }
    page += pagesRead;
    if (page > target.totalPages) {
      throw new ValidationError('logPassesLastPage', {
        log,
        totalPages: target.totalPages,
      });
    }
    const sequenceNumber = index + 1;
    const isUnchanged =
      log.sequenceNumber === sequenceNumber &&
      log.pagesRead === pagesRead &&
      log.pageAfter === page;
    return isUnchanged
      ? log
      : {...log, sequenceNumber, pagesRead, pageAfter: page};
  });
}

/** Returns the page reached by the replayed `logs`. */
export function getLastPage(target, logs) {
  return logs.at(-1)?.pageAfter ?? target.startPage - 1;
}
