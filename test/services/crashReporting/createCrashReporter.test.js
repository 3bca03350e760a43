import {createCrashReporter} from '../../../services/crashReporting/createCrashReporter';
import {createMemoryRepository} from '../../fakes/createMemoryRepository';
import {startReportServer} from '../support/startReportServer';

const device = {getAppVersion: () => '1.2.3', getOsVersion: () => 'Android 16'};

let server;
let repository;

beforeEach(async () => {
  server = await startReportServer();
  repository = createMemoryRepository();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

function createReporter(options) {
  return createCrashReporter({
    openRepository: async () => repository,
    url: server.url,
    device,
    ...options,
  });
}

async function createReporterWithQueue(messages, options) {
  const reporter = createReporter(options);
  for (const message of messages) {
    await reporter.reportCrash(new Error(message));
  }
  return reporter;
}

async function listQueuedMessages() {
  const entries = await repository.runTransaction(transaction =>
    transaction.listCrashReports(),
  );
  return entries.map(({report}) => report.message);
}

function listReceivedMessages() {
  return server.requests.map(({body}) => body.message);
}

test('posts the error and the versions as JSON, and nothing else', async () => {
  const reporter = createReporter();
  const error = Object.assign(new TypeError('first'), {currentPage: 52});
  await reporter.reportCrash(error);

  await reporter.sendQueuedReports();

  expect(server.requests).toEqual([
    {
      method: 'POST',
      contentType: 'application/json',
      body: {
        name: 'TypeError',
        message: 'first',
        stack: error.stack,
        appVersion: '1.2.3',
        osVersion: 'Android 16',
      },
    },
  ]);
});

test('sends oldest first and removes accepted reports', async () => {
  const reporter = await createReporterWithQueue(['first', 'second']);

  await reporter.sendQueuedReports();

  expect(listReceivedMessages()).toEqual(['first', 'second']);
  expect(await listQueuedMessages()).toEqual([]);
});

test.each([400, 503])('drops reports refused with %i', async statusCode => {
  const reporter = await createReporterWithQueue(['first', 'second']);
  server.statusCode = statusCode;

  await reporter.sendQueuedReports();

  expect(await listQueuedMessages()).toEqual([]);
});

test('keeps reports queued while offline', async () => {
  const reporter = await createReporterWithQueue(['first', 'second']);
  await server.stop();

  await reporter.sendQueuedReports();

  expect(await listQueuedMessages()).toEqual(['first', 'second']);
});

test('keeps reports queued when the request times out', async () => {
  const reporter = await createReporterWithQueue(['first', 'second']);
  server.statusCode = null;
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  const run = reporter.sendQueuedReports();
  await server.waitForRequest();
  jest.advanceTimersByTime(10000);
  await run;

  expect(await listQueuedMessages()).toEqual(['first', 'second']);
});

test('drops the oldest reports when the queue is full', async () => {
  const messages = Array.from({length: 23}, (_, index) => `error ${index}`);
  const reporter = await createReporterWithQueue(messages);

  await reporter.sendQueuedReports();

  expect(listReceivedMessages()).toEqual(messages.slice(3));
});

test('sends each report once when runs overlap', async () => {
  const reporter = await createReporterWithQueue(['first']);

  await Promise.all([
    reporter.sendQueuedReports(),
    reporter.sendQueuedReports(),
  ]);

  expect(listReceivedMessages()).toEqual(['first']);
});

test('sends a later report on the next run', async () => {
  const reporter = await createReporterWithQueue(['first']);
  await reporter.sendQueuedReports();
  await reporter.reportCrash(new Error('second'));

  await reporter.sendQueuedReports();

  expect(listReceivedMessages()).toEqual(['first', 'second']);
});

test('makes no request without a URL', async () => {
  const reporter = await createReporterWithQueue(['first'], {url: null});
  const fetchSpy = jest.spyOn(global, 'fetch');

  await reporter.sendQueuedReports();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each(['reportCrash', 'sendQueuedReports'])(
  '%s resolves when the database cannot be opened',
  async methodName => {
    const reporter = createReporter({
      openRepository: () => Promise.reject(new Error('disk I/O error')),
    });

    await expect(reporter[methodName]()).resolves.toBeUndefined();
  },
);
