import {
  addDays,
  countDays,
  getLaterDate,
  validateDate,
} from '../dates/calendarDates';
import {validateNumber} from '../input/parseNumber';
import {getPageAmountRange, MAX_PLANNED_DAYS} from '../limits';
import {
  calculateOriginalDailyTarget,
  calculateUpcomingProgress,
} from '../progress/calculateProgress';
import {getPlanOn} from '../progress/plans';
import {EMPTY_PLAN_FIELDS, getEndDateRange, summarizePlan} from './targetDraft';

export function createEndDateChange(endDate) {
  return {mode: 'date', endDate, pagesPerDay: null};
}

export function createPaceChange(pagesPerDay) {
  return {mode: 'pagesPerDay', endDate: null, pagesPerDay};
}

/** A pause keeps the end date or pace in force, for the resume. */
export function createPauseChange(record, today) {
  const {endDate, pagesPerDay} = getPlanOn(record, today);
  return {mode: 'paused', endDate, pagesPerDay};
}

export function getRevisedEndDateRange(target, today) {
  return today < target.startDate
    ? getEndDateRange(target.startDate)
    : {minDate: today, maxDate: addDays(today, MAX_PLANNED_DAYS - 1)};
}

export function validatePlanChange(target, change, today) {
  if (change.mode === 'date') {
    validateDate(change.endDate, getRevisedEndDateRange(target, today));
  } else if (change.mode === 'pagesPerDay') {
    validateNumber(change.pagesPerDay, getPageAmountRange(target.totalPages));
  }
}

function isSamePlan(firstPlan, secondPlan) {
  return ['mode', 'endDate', 'pagesPerDay'].every(
    key => firstPlan[key] === secondPlan[key],
  );
}

/**
 * Returns the record with `change` in force from today. Earlier days keep their plan.
 * Before the start date the target itself changes.
 */
export function revisePlan(record, change, today, revisionId) {
  const {target} = record;
  validatePlanChange(target, change, today);
  if (today < target.startDate) {
    if (change.mode === 'paused') {
      throw new Error(`Cannot pause before startDate ${target.startDate}`);
    }
    const revisedTarget = {...target, ...EMPTY_PLAN_FIELDS, ...change};
    return {...record, target: revisedTarget, revisions: []};
  }

  const revisions = record.revisions.filter(item => item.effectiveDate < today);
  if (!isSamePlan(change, getPlanOn({target, revisions}, today))) {
    revisions.push({
      id: revisionId,
      targetId: target.id,
      effectiveDate: today,
      ...change,
    });
  }
  return {...record, revisions};
}

/** Returns the daily target and end date that `change` would give. */
export function previewPlanChange(record, change, today) {
  const revisedRecord = revisePlan(record, change, today, null);
  return summarizePlan(calculateUpcomingProgress(revisedRecord, today));
}

/** Returns the current end date or, without one ahead, the date that the original pace reaches. */
export function suggestEndDate(record, today) {
  const {target} = record;
  const {endDate, pagesRemaining} = calculateUpcomingProgress(record, today);
  const dayCount = Math.ceil(
    pagesRemaining / calculateOriginalDailyTarget(target),
  );
  const suggestedDate =
    endDate !== null && endDate >= today
      ? endDate
      : addDays(today, dayCount - 1);
  const {minDate, maxDate} = getRevisedEndDateRange(target, today);
  return suggestedDate > maxDate
    ? maxDate
    : getLaterDate(suggestedDate, minDate);
}

/**
 * Lists the ways to resume a paused plan as `{kind: 'pace' | 'keep' | 'move', change}`.
 * The list is empty if the end date has passed even when moved by the paused days.
 */
export function listResumeOptions(record, today) {
  const {effectiveDate, endDate, pagesPerDay} = getPlanOn(record, today);
  if (endDate === null) {
    return [{kind: 'pace', change: createPaceChange(pagesPerDay)}];
  }
  const pausedDayCount = countDays(effectiveDate, today) - 1;
  const options = [{kind: 'keep', change: createEndDateChange(endDate)}];
  if (pausedDayCount > 0) {
    const movedEndDate = addDays(endDate, pausedDayCount);
    options.push({kind: 'move', change: createEndDateChange(movedEndDate)});
  }
  return options.filter(option => option.change.endDate >= today);
}

/** Moves a target that has not started to today, keeping its length. */
export function moveStartToToday(record, today) {
  const {target} = record;
  if (today >= target.startDate) {
    return record;
  }
  const endDate =
    target.endDate &&
    addDays(today, countDays(target.startDate, target.endDate) - 1);
  return {
    ...record,
    target: {...target, startDate: today, endDate},
    revisions: [],
  };
}
