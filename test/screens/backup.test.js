import {screen} from '@testing-library/react-native';

import {serializeBackup} from '../../logic/backup/serializeBackup';
import {buildReminder, createData} from '../support/records';
import {getText, press, renderApp} from '../support/renderApp';

const CURRENT_DATA = createData({pagesPerDay: 10, dailyPages: [3]});
const BACKUP_TEXT = serializeBackup(
  createData(
    {id: 'restored', pagesPerDay: 10, dailyPages: [[20, 22]]},
    {reminders: [buildReminder(5)]},
  ),
  '2027-01-11T09:00:00+07:00',
);

async function renderWithFile(text, data) {
  const app = await renderApp({data});
  app.sharing.pickFile.mockResolvedValue({
    size: text.length,
    readText: async () => text,
  });
  return app;
}

test('export shares one dated JSON file', async () => {
  const {sharing} = await renderApp({data: CURRENT_DATA});
  await press('tabs.settings', 'settings.exportBackup');
  expect(sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'itmam-backup-2027-01-11.json',
    mimeType: 'application/json',
    text: serializeBackup(CURRENT_DATA, '2027-01-11T12:00:00+07:00'),
  });
});

test('the empty Home restores a backup', async () => {
  await renderWithFile(BACKUP_TEXT);
  await press('home.restoreBackup', 'dialog.confirm');
  expect(getText('home.currentPage')).toBe('42');
});

test('import shows what the file holds and what it replaces', async () => {
  await renderWithFile(BACKUP_TEXT, CURRENT_DATA);
  await press('tabs.settings', 'settings.importBackup');
  expect(getText('backup.contents')).toContain(
    '1 target · 2 entries · 1 reminder',
  );
  expect(getText('backup.replaced')).toContain(
    '1 target · 1 entry · 0 reminders',
  );
});

test('a rejected file names the cause and changes nothing', async () => {
  const {store} = await renderWithFile(BACKUP_TEXT.slice(0, 300), CURRENT_DATA);
  await press('tabs.settings', 'settings.importBackup');
  expect(getText('dialog.message')).toContain('incomplete or damaged');
  expect(store.getState().activeRecord.logs).toEqual(CURRENT_DATA.logs);
});

test('cancelling the picker shows nothing', async () => {
  const {sharing} = await renderApp();
  await press('home.restoreBackup');
  expect(sharing.pickFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('dialog')).toBeNull();
});
