import {EMPTY_DATA} from '../../emptyData';
import {loadState} from '../loadState';

/** Replaces everything with `data`, which `parseBackup` has validated. */
export async function replaceAllData({transaction}, data) {
  await transaction.replaceAllData(data);
  return {...(await loadState(transaction)), completion: null};
}

export function resetAllData(context) {
  return replaceAllData(context, EMPTY_DATA);
}
