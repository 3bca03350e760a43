import {installNativeDevice} from './support/installNativeDevice';

const nativeLocalize = installNativeDevice();
const {clock} = require('../../services/clock');

afterEach(() => {
  jest.useRealTimers();
});

test('returns the current time in epoch milliseconds', () => {
  jest.useFakeTimers({now: 1799629200000});

  expect(clock.getTimestamp()).toBe(1799629200000);
});

test('follows a change of the OS time zone', () => {
  nativeLocalize.getTimeZone
    .mockReturnValueOnce('Asia/Jakarta')
    .mockReturnValueOnce('Europe/London');

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Asia/Jakarta',
    'Europe/London',
  ]);
});
