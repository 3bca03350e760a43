// The app's own rules, applied to a backup that already has the right shape.
import {getLastPage, replayLogs} from '../logs/replayLogs';
import {DEFAULT_PRAYER_SLOTS} from '../prayers/prayerSlots';
import {applyReminder} from '../reminders/reminderList';
import {validatePlanChange} from '../targets/revisePlan';
import {validateTargetFields} from '../targets/targetDraft';
import {captureValidation, ValidationError} from '../ValidationError';

function assertRule(condition, code, parameters) {
  if (!condition) {
    throw new ValidationError(code, parameters);
  }
}

function isAccepted(validate) {
  return !captureValidation(validate).error;
}

function hasUniqueKeys(items, getKey) {
  return new Set(items.map(getKey)).size === items.length;
}

function countNonNullValues(values) {
  return values.filter(value => value !== null).length;
}

function groupByTarget(items, targets) {
  const groups = new Map(targets.map(target => [target.id, []]));
  for (const item of items) {
    assertRule(groups.has(item.targetId), 'backupMissingTarget');
    groups.get(item.targetId).push(item);
  }
  return groups;
}

function hasValidPlan(target, revisions) {
  const {plannedDays, endDate, pagesPerDay} = target;
  return (
    countNonNullValues([plannedDays, endDate, pagesPerDay]) === 1 &&
    isAccepted(() => validateTargetFields(target)) &&
    hasUniqueKeys(revisions, revision => revision.effectiveDate) &&
    revisions.every(
      revision =>
        revision.effectiveDate >= target.startDate &&
        countNonNullValues([revision.endDate, revision.pagesPerDay]) === 1 &&
        isAccepted(() =>
          validatePlanChange(target, revision, revision.effectiveDate),
        ),
    )
  );
}

function hasValidLogs(target, logs) {
  const {value: replayedLogs} = captureValidation(() =>
    replayLogs(target, logs),
  );
  return logs.every(
    (log, index) =>
      log === replayedLogs?.[index] && log.date >= target.startDate,
  );
}

function hasValidStatus(target, logs) {
  const isCompleted = target.status === 'completed';
  return (
    isCompleted === (getLastPage(target, logs) === target.totalPages) &&
    isCompleted === (target.completedAt !== null) &&
    (target.status === 'abandoned') === (target.abandonedAt !== null)
  );
}

function validateTargets({targets, revisions, logs, slotChecks}) {
  const activeTargets = targets.filter(target => target.status === 'active');
  assertRule(activeTargets.length <= 1, 'backupSeveralActiveTargets');
  groupByTarget(slotChecks, targets);
  const revisionsByTarget = groupByTarget(revisions, targets);
  const logsByTarget = groupByTarget(logs, targets);

  for (const target of targets) {
    const parameters = {startDate: target.startDate};
    const targetRevisions = revisionsByTarget.get(target.id);
    const targetLogs = logsByTarget
      .get(target.id)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    assertRule(hasValidPlan(target, targetRevisions), 'backupPlan', parameters);
    assertRule(hasValidLogs(target, targetLogs), 'backupLogs', parameters);
    assertRule(hasValidStatus(target, targetLogs), 'backupStatus', parameters);
  }
}

export function validateBackupRecords(data) {
  const {targets, revisions, logs, reminders, prayerSlots, slotChecks} = data;
  const getSlotKey = slot => `${slot.key} ${slot.position}`;
  assertRule(
    [targets, revisions, logs, reminders].every(items =>
      hasUniqueKeys(items, item => item.id),
    ) &&
      hasUniqueKeys(prayerSlots, getSlotKey) &&
      hasUniqueKeys(slotChecks, getSlotKey),
    'backupDuplicateRecords',
  );
  assertRule(
    prayerSlots.length === DEFAULT_PRAYER_SLOTS.length,
    'backupInvalidField',
    {path: 'prayerSlots'},
  );
  assertRule(
    isAccepted(() => reminders.reduce(applyReminder, [])),
    'backupReminders',
  );
  validateTargets(data);
}
