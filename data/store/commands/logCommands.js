import {
  applyLogEntry,
  findLog,
  removeLog,
} from '../../../logic/logs/changeLogs';
import {getLastPage} from '../../../logic/logs/replayLogs';
import {ValidationError} from '../../../logic/ValidationError';
import {loadTargets} from '../loadState';
import {selectProgress, selectReopenableTarget} from '../selectors';
import {requireActiveRecord} from './requireActiveRecord';

/** Writes only the logs from the first one that changed, so an appended log is one row. */
function writeChangedLogs(transaction, targetId, previousLogs, logs) {
  const changedIndex = logs.findIndex(
    (log, index) => log !== previousLogs[index],
  );
  const keptCount = changedIndex === -1 ? logs.length : changedIndex;
  return transaction.replaceLogsAfter(
    targetId,
    keptCount,
    logs.slice(keptCount),
  );
}

async function saveLogs({transaction, now}, record, logs) {
  const {target} = record;
  await writeChangedLogs(transaction, target.id, record.logs, logs);
  if (getLastPage(target, logs) < target.totalPages) {
    return {activeRecord: {...record, logs}};
  }
  await transaction.saveTarget({
    ...target,
    status: 'completed',
    completedAt: now,
    updatedAt: now,
  });
  return {
    ...(await loadTargets(transaction)),
    completion: {targetId: target.id, previousLogs: record.logs},
  };
}

export function addLog(context, {date, inputMode, inputValue}) {
  const {state, today, now, createId} = context;
  const record = requireActiveRecord(state);
  const entry = {
    id: createId(),
    targetId: record.target.id,
    date: date ?? today,
    inputMode,
    inputValue,
    createdAt: now,
  };
  return saveLogs(context, record, applyLogEntry(record, entry, today));
}

export function editLog(context, logId, {date, inputMode, inputValue}) {
  const {state, today} = context;
  const record = requireActiveRecord(state);
  const entry = {...findLog(record.logs, logId), date, inputMode, inputValue};
  return saveLogs(context, record, applyLogEntry(record, entry, today));
}

export function deleteLog(context, logId) {
  const record = requireActiveRecord(context.state);
  return saveLogs(context, record, removeLog(record, logId));
}

/** Logs what is left of today's target. */
export function logRestOfToday(context) {
  requireActiveRecord(context.state);
  const {todayPagesLeft} = selectProgress(context.state);
  if (todayPagesLeft === 0) {
    throw new ValidationError('nothingLeftToday');
  }
  return addLog(context, {inputMode: 'pagesRead', inputValue: todayPagesLeft});
}

function requireReopenableTarget(state, targetId) {
  const pastTarget = selectReopenableTarget(state);
  if (!pastTarget || pastTarget.target.id !== targetId) {
    throw new ValidationError('targetNotReopenable');
  }
  return pastTarget;
}

async function saveAsActive({transaction, now}, target) {
  await transaction.saveTarget({
    ...target,
    status: 'active',
    completedAt: null,
    updatedAt: now,
  });
  return {...(await loadTargets(transaction)), completion: null};
}

/** Reverts the change that completed the target, whether it added, edited or backdated a log. */
export async function undoCompletion(context) {
  const {state, transaction} = context;
  const {target} = requireReopenableTarget(state, state.completion?.targetId);
  await transaction.replaceLogsAfter(
    target.id,
    0,
    state.completion.previousLogs,
  );
  return saveAsActive(context, target);
}

/** Makes a completed target active again by deleting its last log. */
export async function reopenTarget(context, targetId) {
  const {target, logCount} = requireReopenableTarget(context.state, targetId);
  await context.transaction.replaceLogsAfter(targetId, logCount - 1, []);
  return saveAsActive(context, target);
}
