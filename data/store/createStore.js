import {StorageError} from '../database/StorageError';
import {createReminderSynchronizer} from '../reminders/createReminderSynchronizer';
import * as dataCommands from './commands/dataCommands';
import * as logCommands from './commands/logCommands';
import * as preferenceCommands from './commands/preferenceCommands';
import * as targetCommands from './commands/targetCommands';
import {createStateContainer} from './createStateContainer';
import {loadState} from './loadState';

const COMMANDS = {
  ...targetCommands,
  ...logCommands,
  ...preferenceCommands,
  ...dataCommands,
};
const REMINDER_INPUT_KEYS = ['activeRecord', 'reminders', 'settings'];

async function loadInitialState({transaction}) {
  return {...(await loadState(transaction)), status: 'ready'};
}

/**
 * Creates the app's state and commands. The store needs no React, so Android's delivery event
 * uses it while the app is closed. Each command resolves to the state after its commit.
 */
export function createStore(services) {
  const {notifier, crashReporter, openRepository} = services;
  const container = createStateContainer(services);
  const {getState, setState, subscribe, runCommand} = container;
  const synchronizer = createReminderSynchronizer(services, container);

  /** Reads the clock and the phone's settings again, and loads the database if that is still due. */
  async function loadStore() {
    container.refreshDeviceState();
    if (getState().status !== 'ready') {
      try {
        await runCommand(loadInitialState);
      } catch (error) {
        const storageErrorCode =
          error instanceof StorageError ? error.code : 'openFailed';
        setState({status: 'failed', storageErrorCode});
        crashReporter.reportCrash(error);
      }
    }
    return getState().status === 'ready';
  }

  async function dispatchCommand(command, args) {
    const hadReminders = getState().reminders.length > 0;
    const changes = await runCommand(command, ...args);
    if (command === dataCommands.resetAllData) {
      synchronizer.cancelAll();
    }
    if (!hadReminders && changes.reminders?.length > 0) {
      synchronizer.requestPermission();
    }
    if (REMINDER_INPUT_KEYS.some(key => key in changes)) {
      synchronizer.synchronizeAll();
    }
    return getState();
  }

  notifier.addDeliveryListener(async reminderId => {
    if (await loadStore()) {
      await synchronizer.synchronizeOne(reminderId);
    }
  });

  return {
    getState,
    subscribe,

    commands: Object.fromEntries(
      Object.entries(COMMANDS).map(([name, command]) => [
        name,
        (...args) => dispatchCommand(command, args),
      ]),
    ),

    /** Runs at launch, on return to the foreground and at midnight. */
    async refresh() {
      if (await loadStore()) {
        crashReporter.sendQueuedReports();
        await synchronizer.synchronizeAll();
      }
    },

    requestPermission() {
      synchronizer.requestPermission();
      return synchronizer.synchronizeAll();
    },

    /** Reads the logs of a past target, which the state does not hold. */
    async loadLogs(targetId) {
      const repository = await openRepository();
      return repository.runTransaction(transaction =>
        transaction.listLogs(targetId),
      );
    },
  };
}
