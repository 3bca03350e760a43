import {NativeModules} from 'react-native';

import {installNativeDevice} from './support/installNativeDevice';
import {installNativePickers} from './support/installNativePickers';
import {installNativeSharing} from './support/installNativeSharing';
import {installNativeSqlite} from './support/installNativeSqlite';

let nativeSqlite;
let services;

beforeEach(async () => {
  installNativeDevice();
  installNativePickers();
  installNativeSharing();
  NativeModules.NotifeeApiModule = {addListener() {}, removeListeners() {}};
  nativeSqlite = await installNativeSqlite();
  services = require('../../services/createServices').createServices();
});

test('provides every service', () => {
  expect(Object.keys(services).sort()).toEqual([
    'DateTimeInput',
    'clock',
    'crashReporter',
    'device',
    'notifier',
    'openRepository',
    'sharing',
  ]);
});

test('does not open the database on creation', () => {
  expect(nativeSqlite.open).not.toHaveBeenCalled();
});

test('queues a crash report in the database of openRepository', async () => {
  await services.crashReporter.reportCrash(new RangeError('invalid page'));

  const repository = await services.openRepository();
  const entries = await repository.runTransaction(transaction =>
    transaction.listCrashReports(),
  );
  expect(entries).toMatchObject([
    {
      report: {
        name: 'RangeError',
        message: 'invalid page',
        appVersion: '1.2.3',
      },
    },
  ]);
});
