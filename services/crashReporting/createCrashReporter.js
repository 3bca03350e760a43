import {describeError} from './describeError';
import {postCrashReport} from './postCrashReport';

const QUEUE_CAPACITY = 20;

/**
 * Queues crash reports in the repository and sends them to `url`. With a null `url` nothing is sent.
 * Neither method throws or rejects. This module imports nothing native, so the preview uses it too.
 */
export function createCrashReporter({openRepository, url, device}) {
  let activeRun = null;

  async function runTransaction(work) {
    const repository = await openRepository();
    return repository.runTransaction(work);
  }

  async function reportCrash(error) {
    try {
      const report = {
        ...describeError(error),
        appVersion: device.getAppVersion(),
        osVersion: device.getOsVersion(),
      };
      await runTransaction(transaction =>
        transaction.addCrashReport(report, QUEUE_CAPACITY),
      );
    } catch {
      // The report is dropped: an error raised here would be reported in turn.
    }
  }

  async function drainQueue() {
    try {
      const entries = await runTransaction(transaction =>
        transaction.listCrashReports(),
      );
      for (const {id, report} of entries) {
        await postCrashReport(url, report);
        // Deleted on any HTTP status, so that a refused report is not retried forever.
        await runTransaction(transaction => transaction.deleteCrashReport(id));
      }
    } catch {
      // Offline, timed out or no database: the remaining reports stay queued for the next run.
    }
  }

  async function sendQueuedReports() {
    if (!url) {
      return;
    }
    activeRun ??= drainQueue().finally(() => {
      activeRun = null;
    });
    await activeRun;
  }

  return {reportCrash, sendQueuedReports};
}
