import {createFakeCrashReporter} from './createFakeCrashReporter';
import {createFakeNotifier} from './createFakeNotifier';
import {createMemoryRepository} from './createMemoryRepository';

function createFakeClock(now, timeZone) {
  let timestamp = Date.parse(now);
  return {
    getTimestamp: () => timestamp,
    getTimeZone: () => timeZone,
    setNow(dateTime) {
      timestamp = Date.parse(dateTime);
    },
    advanceDays(dayCount) {
      timestamp += dayCount * 86400000;
    },
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
  };
}

/** Every service but the picker. By default it is noon on 2027-01-11 in Jakarta, with no data. */
export function createFakeServices({
  data,
  repository = createMemoryRepository(data),
  now = '2027-01-11T12:00:00+07:00',
  timeZone = 'Asia/Jakarta',
  languageCode = 'en',
  uses24HourClock = true,
  isRightToLeft = languageCode === 'ar',
  permission,
  ...overrides
} = {}) {
  return {
    repository,
    openRepository: async () => repository,
    notifier: createFakeNotifier(permission),
    crashReporter: createFakeCrashReporter(),
    clock: createFakeClock(now, timeZone),
    device: {
      getLanguageCodes: () => [languageCode],
      uses24HourClock: () => uses24HourClock,
      getAppVersion: jest.fn(() => '1.2.3'),
      getOsVersion: () => 'Test OS 1',
      isRightToLeft: () => isRightToLeft,
      setRightToLeft: jest.fn(),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      openUrl: jest.fn(async () => true),
    },
    ...overrides,
  };
}
