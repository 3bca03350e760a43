/** Records each reported error in `reports`. */
export function createFakeCrashReporter() {
  const reports = [];
  return {
    reports,
    async reportCrash(error) {
      reports.push(error);
    },
    sendQueuedReports: jest.fn(async () => {}),
  };
}
