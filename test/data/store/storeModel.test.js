import fc from 'fast-check';

import {loadState} from '../../../data/store/loadState';
import {readAllData} from '../../../data/readAllData';
import {assertProperty} from '../../support/assertProperty';
import {openSqliteRepository} from '../../support/openSqliteRepository';
import {flushPromises, openStore} from '../../support/openStore';
import {runStep, stepsArbitrary} from '../../support/randomHistory';

/** The model: a reader's page follows from the entered values alone. */
function expectLogsToMatchModel(target, logs) {
  let page = target.startPage - 1;
  logs.forEach((log, index) => {
    const nextPage =
      log.inputMode === 'pageReached' ? log.inputValue : page + log.inputValue;
    expect(nextPage).toBeGreaterThan(page);
    expect(log).toMatchObject({
      sequenceNumber: index + 1,
      pagesRead: nextPage - page,
      pageAfter: nextPage,
    });
    page = nextPage;
  });
  expect(page).toBeLessThanOrEqual(target.totalPages);
  expect(target.status === 'completed').toBe(page === target.totalPages);
}

function expectInvariants({getProgress, notifier, crashReporter}, data) {
  expect(
    data.targets.filter(target => target.status === 'active').length,
  ).toBeLessThanOrEqual(1);
  for (const target of data.targets) {
    expectLogsToMatchModel(
      target,
      data.logs.filter(log => log.targetId === target.id),
    );
  }
  const progress = getProgress();
  if (progress) {
    expect(progress.todayTarget).toBeGreaterThanOrEqual(0);
    expect(progress.todayPagesLeft).toBeLessThanOrEqual(
      progress.pagesRemaining,
    );
  }
  const ownedIds = data.reminders
    .map(reminder => reminder.notificationId)
    .filter(Boolean);
  expect(notifier.scheduled.map(item => item.id).sort()).toEqual(
    ownedIds.sort(),
  );
  expect(crashReporter.reports).toEqual([]);
}

test('after each random step the reloaded state equals the state in memory, and the invariants hold', async () => {
  const acceptedStepNames = new Set();
  await assertProperty(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const {repository} = await openSqliteRepository();
      const app = await openStore({repository});
      let previousData = await repository.runTransaction(readAllData);
      for (const step of steps) {
        const isAccepted = await runStep(app, step);
        await flushPromises();
        const data = await repository.runTransaction(readAllData);
        expect(app.store.getState()).toEqual(
          expect.objectContaining(await repository.runTransaction(loadState)),
        );
        expectInvariants(app, data);
        if (isAccepted) {
          acceptedStepNames.add(step.name);
        } else {
          expect(data).toEqual(previousData);
        }
        previousData = data;
      }
    }),
    40,
  );
  expect(acceptedStepNames.size).toBe(12);
});
