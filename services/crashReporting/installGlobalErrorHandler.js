const WRITE_TIMEOUT_MS = 2000;

function waitForWrite(write) {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, WRITE_TIMEOUT_MS);
    write.then(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/**
 * Reports every uncaught error, then passes it to the previous handler. That handler ends the process
 * on a fatal error, so it is called once the report is written or `WRITE_TIMEOUT_MS` has passed.
 */
export function installGlobalErrorHandler(crashReporter) {
  const previousHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const write = crashReporter.reportCrash(error);
    if (isFatal) {
      await waitForWrite(write);
    }
    previousHandler(error, isFatal);
  });
}
