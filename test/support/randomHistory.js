// Random sequences of what a reader can do, for the model-based and backup property tests.
import fc from 'fast-check';

import {addDays} from '../../logic/dates/calendarDates';
import {getNextPage} from '../../logic/pages';
import {
  createEndDateChange,
  createPaceChange,
  listResumeOptions,
} from '../../logic/targets/revisePlan';
import {ValidationError} from '../../logic/ValidationError';
import {createDraft, createPageReached, createPagesRead} from './records';

const TOTAL_PAGES = 120;

function pickItem(items, number) {
  return items[number % items.length];
}

function createRandomDraft({today, progress}, {number, pages}) {
  const startDate = addDays(today, pickItem([0, 0, -3, 2], number));
  const planFields = pickItem(
    [
      {mode: 'days', plannedDays: 10 + number},
      {mode: 'date', endDate: addDays(startDate, 5 + number)},
      {mode: 'pagesPerDay', pagesPerDay: pages},
    ],
    number,
  );
  const startPage = progress ? getNextPage(progress.currentPage) : 1;
  return createDraft({
    totalPages: TOTAL_PAGES,
    startPage,
    startDate,
    ...planFields,
  });
}

function createEntry({progress}, {number, pages}, date) {
  return number % 2 === 0
    ? createPagesRead(pages, date)
    : createPageReached(progress.currentPage + pages - (number % 7), date);
}

// Each action gets the current state and the step's random values.
const ACTIVE_TARGET_ACTIONS = {
  log: (view, step) => view.commands.addLog(createEntry(view, step)),
  logRest: ({commands}) => commands.logRestOfToday(),
  backdate: (view, step) =>
    view.commands.addLog(
      createEntry(view, step, addDays(view.today, -1 - (step.number % 4))),
    ),
  edit(view, step) {
    const log = pickItem(view.record.logs, step.number);
    return (
      log &&
      view.commands.editLog(
        log.id,
        createEntry(
          view,
          step,
          addDays(log.date, pickItem([0, 0, -1], step.number)),
        ),
      )
    );
  },
  delete({commands, record}, {number}) {
    const log = pickItem(record.logs, number);
    return log && commands.deleteLog(log.id);
  },
  changeEndDate: ({commands, today}, {number}) =>
    commands.changePlan(createEndDateChange(addDays(today, number))),
  changePace: ({commands}, {pages}) =>
    commands.changePlan(createPaceChange(pages)),
  togglePause({commands, record, progress, today}, {number}) {
    if (!progress.hasStarted) {
      return commands.startTargetToday();
    }
    if (!progress.isPaused) {
      return commands.pauseTarget();
    }
    const option = pickItem(listResumeOptions(record, today), number);
    return option && commands.changePlan(option.change);
  },
  checkSlot: ({commands}, {number}) =>
    commands.setSlotChecked({key: 'ashar', position: 'after'}, number % 3 > 0),
  restart: (view, step) =>
    view.commands.createTarget(createRandomDraft(view, step)),
};

const OTHER_ACTIONS = {
  moveClock({clock, store}, {number}) {
    clock.advanceDays(pickItem([1, 1, 1, 2, 6, -1, -3], number));
    return store.refresh();
  },
  addReminder: ({commands}, {number}) =>
    commands.addReminder({hour: number % 24, minute: 0}),
};

function startOrReopenTarget(view, step) {
  const {commands, state} = view;
  if (state.pastTargets.length === 0 || step.number % 3 === 0) {
    return commands.createTarget(createRandomDraft(view, step));
  }
  return step.number % 3 === 1
    ? commands.undoCompletion()
    : commands.reopenTarget(state.pastTargets[0].target.id);
}

export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys({...ACTIVE_TARGET_ACTIONS, ...OTHER_ACTIONS}),
      ...['log', 'log', 'moveClock', 'moveClock'],
    ),
    number: fc.nat(30),
    pages: fc.integer({min: 1, max: 60}).map(units => units / 2),
  }),
  {minLength: 20, maxLength: 50},
);

/** Runs `step` on the result of `openStore`. Resolves to false if the app rejected it. */
export async function runStep(app, step) {
  const state = app.store.getState();
  const view = {
    ...app,
    state,
    today: state.today,
    record: state.activeRecord,
    progress: app.getProgress(),
  };
  const action =
    OTHER_ACTIONS[step.name] ??
    (view.record ? ACTIVE_TARGET_ACTIONS[step.name] : startOrReopenTarget);
  try {
    await action(view, step);
    return true;
  } catch (error) {
    if (error instanceof ValidationError) {
      return false;
    }
    throw error;
  }
}
