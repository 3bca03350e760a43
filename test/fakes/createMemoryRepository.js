import {createSerialQueue} from '../../data/createSerialQueue';
import {EMPTY_DATA} from '../../data/emptyData';
import {addDays} from '../../logic/dates/calendarDates';
import {isSameSlot} from '../../logic/prayers/prayerSlots';

function sortBy(items, ...fields) {
  return [...items].sort((first, second) => {
    const field = fields.find(name => first[name] !== second[name]);
    return field && first[field] > second[field] ? 1 : -1;
  });
}

/** Enforces the constraints of the SQLite schema that span several rows. */
function validateConstraints({
  targets,
  revisions,
  logs,
  slotChecks,
  reminders,
}) {
  if (targets.filter(target => target.status === 'active').length > 1) {
    throw new Error('More than one target has status active');
  }
  const targetIds = new Set(targets.map(target => target.id));
  const childRows = [...revisions, ...logs, ...slotChecks];
  if (childRows.some(row => !targetIds.has(row.targetId))) {
    throw new Error('A targetId refers to no target');
  }
  const times = new Set(reminders.map(({hour, minute}) => `${hour}:${minute}`));
  if (times.size < reminders.length) {
    throw new Error('Two reminders have the same hour and minute');
  }
}

function listDateRanges(dates) {
  const ranges = [];
  for (const date of [...new Set(dates)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.lastDate, 1) === date) {
      lastRange.lastDate = date;
    } else {
      ranges.push({firstDate: date, lastDate: date});
    }
  }
  return ranges;
}

function createTransaction(data) {
  const updateData = async changes => {
    Object.assign(data, changes);
    validateConstraints(data);
  };
  const omitTarget = (rows, id) => rows.filter(row => row.targetId !== id);
  const getLogs = targetId =>
    sortBy(
      data.logs.filter(log => log.targetId === targetId),
      'sequenceNumber',
    );
  const getPastTargets = () =>
    data.targets.filter(target => target.status !== 'active');

  return {
    listTargets: async () => data.targets,
    saveTarget: target =>
      updateData({
        targets: data.targets.some(item => item.id === target.id)
          ? data.targets.map(item => (item.id === target.id ? target : item))
          : [...data.targets, target],
      }),
    deleteTarget: id =>
      updateData({
        targets: data.targets.filter(target => target.id !== id),
        revisions: omitTarget(data.revisions, id),
        logs: omitTarget(data.logs, id),
        slotChecks: omitTarget(data.slotChecks, id),
      }),
    listRevisions: async () =>
      sortBy(data.revisions, 'targetId', 'effectiveDate'),
    replaceRevisions: (targetId, revisions) =>
      updateData({
        revisions: [...omitTarget(data.revisions, targetId), ...revisions],
      }),
    listLogs: async targetId => getLogs(targetId),
    listAllLogs: async () => sortBy(data.logs, 'targetId', 'sequenceNumber'),
    replaceLogsAfter: (targetId, keptCount, logs) =>
      updateData({
        logs: [
          ...omitTarget(data.logs, targetId),
          ...getLogs(targetId).slice(0, keptCount),
          ...logs,
        ],
      }),
    listPastLogAggregates: async () =>
      getPastTargets().map(({id}) => {
        const logs = getLogs(id);
        return {
          targetId: id,
          logCount: logs.length,
          lastPage: logs.at(-1)?.pageAfter ?? null,
          lastLogDate: sortBy(logs, 'date').at(-1)?.date ?? null,
        };
      }),
    listPastReadingRanges: async () =>
      listDateRanges(
        getPastTargets().flatMap(({id}) => getLogs(id).map(log => log.date)),
      ),
    getSettings: async () => data.settings,
    saveSettings: settings => updateData({settings}),
    listPrayerSlots: async () =>
      EMPTY_DATA.prayerSlots.map(slot =>
        data.prayerSlots.find(item => isSameSlot(item, slot)),
      ),
    replacePrayerSlots: prayerSlots => updateData({prayerSlots}),
    listSlotChecks: async () => data.slotChecks,
    replaceSlotChecks: slotChecks => updateData({slotChecks}),
    listReminders: async () => sortBy(data.reminders, 'hour', 'minute'),
    replaceReminders: reminders => updateData({reminders}),
    addCrashReport: (report, capacity) => {
      const id = data.lastCrashReportId + 1;
      return updateData({
        crashReports: [...data.crashReports, {id, report}].slice(-capacity),
        lastCrashReportId: id,
      });
    },
    listCrashReports: async () => data.crashReports,
    deleteCrashReport: id =>
      updateData({
        crashReports: data.crashReports.filter(item => item.id !== id),
      }),
    replaceAllData: newData => updateData({...newData, crashReports: []}),
  };
}

/** An in-memory repository. `failNextTransaction(error)` makes the next commit fail. */
export function createMemoryRepository(initialData = {}) {
  const enqueue = createSerialQueue();
  let nextError = null;
  let committedData = {
    ...EMPTY_DATA,
    crashReports: [],
    lastCrashReportId: 0,
    ...initialData,
  };

  return {
    runTransaction: work =>
      enqueue(async () => {
        const data = {...committedData};
        const result = await work(createTransaction(data));
        if (nextError) {
          const error = nextError;
          nextError = null;
          throw error;
        }
        committedData = data;
        return result;
      }),
    failNextTransaction(error) {
      nextError = error;
    },
  };
}
