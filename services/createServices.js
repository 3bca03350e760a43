import {crashReportUrl} from '../app.json';
import {createRepositoryOpener} from '../data/database/createRepositoryOpener';
import {clock} from './clock';
import {createCrashReporter} from './crashReporting/createCrashReporter';
import {DateTimeInput} from './pickers/DateTimeInput';
import {device} from './device';
import {createNotifier} from './notifications/createNotifier';
import {openSqliteDatabase} from './openSqliteDatabase';
import {sharing} from './sharing';

/** Creates the phone's services. The database stays closed until the first `openRepository()`. */
export function createServices() {
  const openRepository = createRepositoryOpener(openSqliteDatabase);

  return {
    openRepository,
    notifier: createNotifier(),
    crashReporter: createCrashReporter({
      openRepository,
      url: crashReportUrl,
      device,
    }),
    clock,
    device,
    sharing,
    DateTimeInput,
  };
}
