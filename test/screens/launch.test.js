import {buildCompletedKhatams} from '../../dev/sampleData/buildLongHistory';
import {buildData, createRecord, TODAY} from '../support/records';
import {getText, renderApp} from '../support/renderApp';

// A factory runs when its module is first required.
const mockEvaluatedModules = [];
jest.mock('react-native-gifted-charts', () =>
  mockEvaluatedModules.push('chart'),
);
jest.mock('superstruct', () => mockEvaluatedModules.push('superstruct'));
jest.mock('../../logic/backup/serializeBackup', () =>
  mockEvaluatedModules.push('backup'),
);
jest.mock('../../localization/catalogs/ar.json', () =>
  mockEvaluatedModules.push('ar'),
);
jest.mock('../../localization/catalogs/id.json', () =>
  mockEvaluatedModules.push('id'),
);

const DATA = buildData([
  ...buildCompletedKhatams(2, TODAY),
  createRecord({pagesPerDay: 10, dailyPages: [7]}),
]);

test('launch evaluates neither the chart, the backup code nor other catalogs', async () => {
  await renderApp({data: DATA});
  expect(getText('home.currentPage')).toBe('7');
  expect(mockEvaluatedModules).toEqual([]);
});

test('launch counts past targets in the streak without holding their logs', async () => {
  const {store} = await renderApp({data: DATA});
  expect(getText('home.streak')).toBe('61-day streak');
  expect(
    JSON.stringify(store.getState()).match(/sequenceNumber/g),
  ).toHaveLength(1);
});
