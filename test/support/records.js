import {buildData, buildRecord} from '../../dev/sampleData/buildData';
import {EMPTY_PLAN_FIELDS} from '../../logic/targets/targetDraft';

export {
  buildData,
  buildReminder,
  repeatValue,
} from '../../dev/sampleData/buildData';

export const TODAY = '2027-01-11';

/** Builds a record of 604 pages from page 1 that starts on TODAY, unless `fields` say otherwise. */
export function createRecord(fields) {
  return buildRecord({startDate: TODAY, ...fields});
}

/** Builds the content of a database with one such target. */
export function createData(fields, otherData) {
  return buildData([createRecord(fields)], otherData);
}

export function createDraft(fields) {
  return {
    startPage: 1,
    totalPages: 604,
    startDate: TODAY,
    ...EMPTY_PLAN_FIELDS,
    ...fields,
  };
}

export function createPagesRead(inputValue, date) {
  return {inputMode: 'pagesRead', inputValue, date};
}

export function createPageReached(inputValue, date) {
  return {inputMode: 'pageReached', inputValue, date};
}
