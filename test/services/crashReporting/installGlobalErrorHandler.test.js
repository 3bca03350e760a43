import {installGlobalErrorHandler} from '../../../services/crashReporting/installGlobalErrorHandler';

const error = new Error('uncaught');
const originalHandler = ErrorUtils.getGlobalHandler();

let previousHandler;
let reportCrash;
let resolveWrite;

beforeEach(() => {
  jest.useFakeTimers();
  previousHandler = jest.fn();
  reportCrash = jest.fn(
    () =>
      new Promise(resolve => {
        resolveWrite = resolve;
      }),
  );
  ErrorUtils.setGlobalHandler(previousHandler);
  installGlobalErrorHandler({reportCrash});
});

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.useRealTimers();
});

test.each(['reportError', 'reportFatalError'])(
  'reports an error raised through %s',
  methodName => {
    ErrorUtils[methodName](error);

    expect(reportCrash.mock.calls).toEqual([[error]]);
  },
);

test('passes a non-fatal error on at once', () => {
  ErrorUtils.reportError(error);

  expect(previousHandler.mock.calls).toEqual([[error, false]]);
});

test('delays a fatal error while the report is being written', async () => {
  ErrorUtils.reportFatalError(error);

  await jest.advanceTimersByTimeAsync(1999);

  expect(previousHandler).not.toHaveBeenCalled();
});

test('passes a fatal error on when the report is written', async () => {
  ErrorUtils.reportFatalError(error);

  resolveWrite();
  await jest.advanceTimersByTimeAsync(0);

  expect(previousHandler.mock.calls).toEqual([[error, true]]);
});

test('passes a fatal error on when the write times out', async () => {
  ErrorUtils.reportFatalError(error);

  await jest.advanceTimersByTimeAsync(2000);

  expect(previousHandler.mock.calls).toEqual([[error, true]]);
});
