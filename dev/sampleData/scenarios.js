import {buildData, buildRecord, buildReminder, repeatValue} from './buildData';
import {buildCompletedKhatams, buildLongTarget} from './buildLongHistory';

const TODAY = '2027-01-11';
const START_DATE = '2027-01-01';
const RAMADAN_DAY_10 = '2027-02-17';
const NO_OFFER = {settings: {isReminderOfferDismissed: true}};

function buildMonthTarget(dailyPages, fields) {
  return buildRecord({
    startDate: START_DATE,
    plannedDays: 30,
    dailyPages,
    ...fields,
  });
}

function buildShortfallTarget() {
  return buildMonthTarget([
    21,
    20.5,
    20.5,
    21,
    12,
    0,
    26,
    24,
    22,
    21,
    [4.5, 4.5],
  ]);
}

function buildPastTargets() {
  return [
    buildRecord({
      id: 'ramadan',
      startDate: '2026-02-18',
      plannedDays: 30,
      dailyPages: [...repeatValue(21, 28), 16],
    }),
    buildRecord({
      id: 'abandoned',
      startDate: '2026-06-01',
      pagesPerDay: 5,
      dailyPages: [...repeatValue(5, 20), 0, 3, 8, 2],
      abandonedOn: '2026-06-28',
    }),
    buildRecord({
      id: 'continued',
      startPage: 114,
      startDate: '2026-11-02',
      plannedDays: 50,
      dailyPages: [...repeatValue(10, 48), 11],
    }),
  ];
}

function buildHistory(khatamCount) {
  return {
    data: buildData(
      [
        ...buildCompletedKhatams(khatamCount, START_DATE),
        buildShortfallTarget(),
      ],
      {
        reminders: [buildReminder(5, 15), buildReminder(20)],
      },
    ),
  };
}

function buildActive(record, today) {
  return {data: buildData([record], NO_OFFER), today};
}

const ON_TRACK_PAGES = [...repeatValue(20.5, 8), 20, 20];
const CHECKED_SLOTS = ['subuh', 'dzuhur'].map(key => ({
  targetId: 'target',
  date: TODAY,
  key,
  position: 'after',
}));

const SCENARIOS = {
  empty: () => ({data: buildData([])}),
  firstDay: () => ({
    data: buildData([buildMonthTarget([], {startDate: TODAY})]),
  }),
  notStarted: () =>
    buildActive(buildRecord({startDate: '2027-02-08', plannedDays: 29})),
  onTrack: () => buildActive(buildMonthTarget(ON_TRACK_PAGES)),
  excess: () => buildActive(buildMonthTarget([...ON_TRACK_PAGES.slice(1), 50])),
  shortfall: () => ({
    data: buildData([buildShortfallTarget()], {
      slotChecks: CHECKED_SLOTS,
      reminders: [buildReminder(5, 15)],
    }),
  }),
  nothingDue: () =>
    buildActive(
      buildRecord({startDate: '2027-01-10', pagesPerDay: 10, dailyPages: [25]}),
    ),
  paused: () => ({
    data: buildData(
      [
        buildMonthTarget(repeatValue(20.5, 5), {
          revisions: [
            {
              effectiveDate: '2027-01-06',
              mode: 'paused',
              endDate: '2027-01-30',
            },
          ],
        }),
      ],
      {reminders: [buildReminder(5, 15)]},
    ),
  }),
  overdue: () =>
    buildActive(buildMonthTarget(repeatValue(18, 30)), '2027-01-31'),
  longOverdue: () => buildActive(buildMonthTarget([20.5], {plannedDays: 3})),
  lastPages: () =>
    buildActive(buildMonthTarget([...repeatValue(21, 28), 11]), '2027-01-29'),
  ramadanLastPages: () =>
    buildActive(
      buildRecord({
        startDate: '2027-02-08',
        plannedDays: 10,
        dailyPages: repeatValue(60.5, 9),
      }),
      RAMADAN_DAY_10,
    ),
  otherEdition: () =>
    buildActive(buildMonthTarget(repeatValue(66.5, 10), {totalPages: 1999})),
  completed: () => ({data: buildData(buildPastTargets())}),
  pastTargets: () => ({
    data: buildData([...buildPastTargets(), buildShortfallTarget()], NO_OFFER),
  }),
  tenReminders: () => ({
    data: buildData([buildShortfallTarget()], {
      reminders: Array.from({length: 10}, (_, index) =>
        buildReminder(4 + 2 * index, 30, index % 3 !== 2),
      ),
    }),
  }),
  noHistory: () => buildHistory(0),
  oneMonth: () => buildHistory(1),
  oneYear: () => buildHistory(12),
  tenYears: () => buildHistory(120),
  longTarget: () => buildActive(buildLongTarget(3650, TODAY)),
};

/** Returns the scenario's `data`, and a `clock` that runs from 12:55 in Jakarta on its date. */
export function createScenario(name) {
  if (!SCENARIOS[name]) {
    throw new Error(
      `Unknown scenario ${name}. Use one of: ${Object.keys(SCENARIOS).join(
        ', ',
      )}`,
    );
  }
  const {data, today = TODAY} = SCENARIOS[name]();
  const offset = Date.parse(`${today}T12:55:00+07:00`) - Date.now();
  return {
    data,
    clock: {
      getTimestamp: () => Date.now() + offset,
      getTimeZone: () => 'Asia/Jakarta',
    },
  };
}
