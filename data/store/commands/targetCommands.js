import {
  createPauseChange,
  moveStartToToday,
  revisePlan,
} from '../../../logic/targets/revisePlan';
import {previewDraft} from '../../../logic/targets/targetDraft';
import {loadTargets} from '../loadState';
import {requireActiveRecord} from './requireActiveRecord';

function saveAsAbandoned({transaction, now}, target) {
  return transaction.saveTarget({
    ...target,
    status: 'abandoned',
    abandonedAt: now,
    updatedAt: now,
  });
}

async function savePlan({transaction, now}, record) {
  const target = {...record.target, updatedAt: now};
  await transaction.saveTarget(target);
  await transaction.replaceRevisions(target.id, record.revisions);
  return {activeRecord: {...record, target}};
}

/** Creates a target from `draft` and abandons the active one. */
export async function createTarget(context, draft) {
  const {state, transaction, today, now, createId} = context;
  previewDraft(draft, today);
  if (state.activeRecord) {
    await saveAsAbandoned(context, state.activeRecord.target);
  }
  await transaction.saveTarget({
    id: createId(),
    ...draft,
    status: 'active',
    completedAt: null,
    abandonedAt: null,
    createdAt: now,
    updatedAt: now,
  });
  const settings = {...state.settings, onboardingDone: true};
  await transaction.saveSettings(settings);
  return {...(await loadTargets(transaction)), settings};
}

export function changePlan(context, change) {
  const {state, today, createId} = context;
  const record = requireActiveRecord(state);
  return savePlan(context, revisePlan(record, change, today, createId()));
}

export function pauseTarget(context) {
  const record = requireActiveRecord(context.state);
  return changePlan(context, createPauseChange(record, context.today));
}

export function startTargetToday(context) {
  const record = requireActiveRecord(context.state);
  return savePlan(context, moveStartToToday(record, context.today));
}

export async function abandonTarget(context) {
  await saveAsAbandoned(context, requireActiveRecord(context.state).target);
  return loadTargets(context.transaction);
}

export async function deleteTarget({transaction}, targetId) {
  await transaction.deleteTarget(targetId);
  return loadTargets(transaction);
}
