import {
  parseBackup,
  validateBackupSize,
} from '../../../logic/backup/parseBackup';
import {serializeBackup} from '../../../logic/backup/serializeBackup';
import {getValidationError} from '../../support/getValidationError';
import {buildData, buildReminder, createRecord} from '../../support/records';

const DATA = buildData(
  [
    createRecord({
      id: 'past',
      startDate: '2026-12-01',
      totalPages: 10,
      plannedDays: 2,
      dailyPages: [5, 5],
    }),
    createRecord({
      id: 'active',
      plannedDays: 30,
      dailyPages: [4.5, 8],
      revisions: [
        {effectiveDate: '2027-01-12', mode: 'pagesPerDay', pagesPerDay: 5},
      ],
    }),
  ],
  {reminders: [buildReminder(5), buildReminder(20)]},
);
const TEXT = serializeBackup(DATA, '2027-01-12T09:00:00+07:00');

function sortKeys(_, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).sort()) : value;
}

test.each([
  ['as exported', TEXT],
  ['with a byte order mark', `\ufeff${TEXT}`],
  [
    'indented with CRLF',
    `${JSON.stringify(JSON.parse(TEXT), null, '\t').replaceAll(
      '\n',
      '\r\n',
    )}\r\n`,
  ],
  ['with its keys sorted', JSON.stringify(JSON.parse(TEXT), sortKeys)],
])('a backup %s gives the same data', (_, text) => {
  expect(parseBackup(text).data).toEqual(DATA);
});

test.each([
  ['an empty file', ' \n', 'backupEmpty'],
  ['a truncated backup', TEXT.slice(0, -40), 'backupDamaged'],
  ["another app's JSON", '{"habits": []}', 'backupForeign'],
  ['JSON null', 'null', 'backupForeign'],
  ['a picture', '\u0089PNG\r\n', 'backupForeign'],
])('%s is rejected', (_, text, code) => {
  expect(getValidationError(() => parseBackup(text)).code).toBe(code);
});

test('a file over 20 MB is rejected by its size', () => {
  expect(
    getValidationError(() => validateBackupSize(20 * 1024 * 1024 + 1)).code,
  ).toBe('backupTooLarge');
});

function getErrorAfter(changeBackup) {
  const backup = JSON.parse(TEXT);
  changeBackup(backup);
  return getValidationError(() => parseBackup(JSON.stringify(backup)));
}

test.each([
  [
    'a newer format version',
    backup => (backup.formatVersion = 2),
    'backupNewerVersion',
  ],
  [
    'two active targets',
    backup => (backup.targets[0].status = 'active'),
    'backupSeveralActiveTargets',
  ],
  [
    'a repeated log',
    backup => backup.logs.push(backup.logs[0]),
    'backupDuplicateRecords',
  ],
  [
    'logs without their target',
    backup => backup.targets.shift(),
    'backupMissingTarget',
  ],
  ['a missing log', backup => backup.logs.splice(2, 1), 'backupLogs'],
  [
    'a log that contradicts its input',
    backup => (backup.logs[3].pageAfter = 99),
    'backupLogs',
  ],
  [
    'a log before the start date',
    backup => (backup.logs[2].date = '2027-01-10'),
    'backupLogs',
  ],
  [
    'a completed target with pages left',
    backup => (backup.targets[0].totalPages = 11),
    'backupStatus',
  ],
  [
    'a start page after the last page',
    backup => (backup.targets[1].startPage = 605),
    'backupPlan',
  ],
  [
    'a mode without its value',
    backup => (backup.targets[1].mode = 'date'),
    'backupPlan',
  ],
  [
    'a revision before the start date',
    backup => (backup.revisions[0].effectiveDate = '2027-01-01'),
    'backupPlan',
  ],
  [
    'two reminders at one time',
    backup => (backup.reminders[1].hour = 5),
    'backupReminders',
  ],
  [
    'a missing prayer slot',
    backup => backup.prayerSlots.pop(),
    'backupInvalidField',
  ],
])('a backup with %s is rejected', (_, changeBackup, code) => {
  expect(getErrorAfter(changeBackup).code).toBe(code);
});

test.each([
  ['logs.1.date', backup => (backup.logs[1].date = '2027-02-30')],
  ['logs.0.inputValue', backup => (backup.logs[0].inputValue = 4.3)],
  ['settings', backup => delete backup.settings],
])('an invalid value at %s is named by its path', (path, changeBackup) => {
  expect(getErrorAfter(changeBackup)).toEqual({
    code: 'backupInvalidField',
    parameters: {path},
  });
});
