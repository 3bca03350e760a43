import uuid from 'react-native-uuid';

import {getDatePart, toLocalDateTime} from '../../logic/dates/localTime';
import {createSerialQueue} from '../createSerialQueue';
import {EMPTY_DATA} from '../emptyData';

/** Holds the state, and changes its stored parts only through committed transactions. */
export function createStateContainer({openRepository, clock, device}) {
  const listeners = new Set();
  const enqueue = createSerialQueue();

  function getNow() {
    return toLocalDateTime(clock.getTimestamp(), clock.getTimeZone());
  }

  function readDeviceState() {
    return {
      today: getDatePart(getNow()),
      deviceLanguageCodes: device.getLanguageCodes(),
      uses24HourClock: device.uses24HourClock(),
    };
  }

  let state = {
    ...readDeviceState(),
    status: 'loading',
    storageErrorCode: null,
    settings: EMPTY_DATA.settings,
    // The last completion since launch, as `{targetId, previousLogs}`, for its undo.
    completion: null,
    permission: null,
    failedReminderIds: [],
  };

  function setState(changes) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  /**
   * Calls `command({state, transaction, today, now, createId}, ...args)` in one transaction. The
   * changes that it returns reach the state after the commit. Commands run one at a time.
   */
  function runCommand(command, ...args) {
    return enqueue(async () => {
      const repository = await openRepository();
      const now = getNow();
      const today = getDatePart(now);
      if (today !== state.today) {
        setState({today});
      }
      const changes = await repository.runTransaction(transaction =>
        command(
          {state, transaction, today, now, createId: () => uuid.v4()},
          ...args,
        ),
      );
      setState(changes);
      return changes;
    });
  }

  return {
    getState: () => state,
    setState,
    runCommand,
    refreshDeviceState: () => setState(readDeviceState()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
