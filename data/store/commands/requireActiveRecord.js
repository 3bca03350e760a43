import {ValidationError} from '../../../logic/ValidationError';

export function requireActiveRecord(state) {
  if (!state.activeRecord) {
    throw new ValidationError('noActiveTarget');
  }
  return state.activeRecord;
}
