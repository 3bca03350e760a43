import {screen} from '@testing-library/react-native';

import {StorageError} from '../../data/database/StorageError';
import {createMemoryRepository} from '../fakes/createMemoryRepository';
import {createData} from '../support/records';
import {
  getText,
  press,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

afterEach(() => console.error.mockRestore?.());

test.each([
  [
    new Error('unable to open database file'),
    'Your record could not be opened',
  ],
  [
    new StorageError('migrationFailed', 'Migration failed'),
    'Your record could not be updated',
  ],
  [
    new StorageError('newerSchema', 'Schema is newer'),
    'Update Itmam to continue',
  ],
])('%s shows %j, and a retry opens the data', async (error, title) => {
  const repository = createMemoryRepository(
    createData({pagesPerDay: 10, dailyPages: [7]}),
  );
  await renderApp({
    openRepository: jest
      .fn(async () => repository)
      .mockRejectedValueOnce(error),
  });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await press('failure.retry');
  expect(getText('home.currentPage')).toBe('7');
});

test('a render error is reported, and the reader can try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {device, crashReporter} = await renderApp();
  const error = new Error('Render failure');
  device.getAppVersion.mockImplementation(() => {
    throw error;
  });
  await press('tabs.settings');
  expect(crashReporter.reports).toEqual([error]);

  await press('failure.retry');
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});

test('queued crash reports are sent at launch and on return to the foreground', async () => {
  const {crashReporter} = await renderApp();
  await returnToForeground();
  expect(crashReporter.sendQueuedReports).toHaveBeenCalledTimes(2);
});
