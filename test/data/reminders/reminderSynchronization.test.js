import {createStore} from '../../../data/store/createStore';
import {createFakeServices} from '../../fakes/createFakeServices';
import {flushPromises, openStore} from '../../support/openStore';
import {
  buildReminder,
  createData,
  createPagesRead,
} from '../../support/records';

const REMINDERS = [
  buildReminder(5),
  buildReminder(9, 0, false),
  buildReminder(20),
];
const DATA = createData({pagesPerDay: 30}, {reminders: REMINDERS});

function listScheduledReminderIds(notifier) {
  return notifier.scheduled.map(item => item.reminderId).sort();
}

test('twenty rapid logs leave one trigger per enabled reminder, with the latest text', async () => {
  const {commands, notifier} = await openStore({data: DATA});
  await Promise.all(
    Array.from({length: 20}, () => commands.addLog(createPagesRead(1))),
  );
  await flushPromises();
  expect(notifier.scheduled).toMatchObject([
    {reminderId: REMINDERS[0].id, title: "Today's target: 40 pages"},
    {reminderId: REMINDERS[2].id, body: '10 left, pages 21–30 · as of 11 Jan'},
  ]);
});

test('a trigger that no reminder owns is cancelled', async () => {
  const {store, notifier} = await openStore({data: DATA});
  notifier.scheduled.push({id: 'unowned', reminderId: 'deleted'});
  await store.refresh();
  expect(listScheduledReminderIds(notifier)).toEqual([
    REMINDERS[2].id,
    REMINDERS[0].id,
  ]);
});

test.each(['pauseTarget', 'resetAllData'])(
  '%s leaves nothing scheduled',
  async commandName => {
    const {commands, notifier} = await openStore({data: DATA});
    await commands[commandName]();
    await flushPromises();
    expect(notifier.scheduled).toEqual([]);
  },
);

test('a change of language reschedules the text', async () => {
  const {commands, notifier} = await openStore({data: DATA});
  await commands.updateSettings({language: 'id'});
  await flushPromises();
  expect(notifier.scheduled[1].title).toBe('Target hari ini: 30 halaman');
});

test('permission is requested for the first reminder only', async () => {
  const {commands, notifier} = await openStore();
  await commands.addReminder({hour: 5, minute: 0});
  await commands.addReminder({hour: 6, minute: 0});
  await flushPromises();
  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('an import asks for permission and schedules its reminders', async () => {
  const {commands, notifier} = await openStore({
    permission: {status: 'undetermined'},
  });
  notifier.requestPermission.mockImplementation(async () => {
    notifier.permission = {...notifier.permission, status: 'granted'};
  });
  await commands.replaceAllData(DATA);
  await flushPromises();
  expect(notifier.scheduled).toHaveLength(2);
});

test('an eleventh reminder is rejected', async () => {
  const reminders = Array.from({length: 10}, (_, hour) => buildReminder(hour));
  const {commands} = await openStore({data: {reminders}});
  await expect(
    commands.addReminder({hour: 23, minute: 0}),
  ).rejects.toMatchObject({code: 'reminderLimit'});
});

describe('a delivery while the app is closed', () => {
  /** Launches on 27 March in London, then delivers the 09:00 reminder to a new process. */
  async function deliverInBackground() {
    const data = createData(
      {startDate: '2027-03-27', pagesPerDay: 10},
      {reminders: [buildReminder(9), buildReminder(20)]},
    );
    const options = {timeZone: 'Europe/London'};
    const launch = await openStore({
      ...options,
      data,
      now: '2027-03-27T08:00:00Z',
    });
    const [deliveredItem, otherItem] = launch.notifier.scheduled;
    const services = createFakeServices({
      ...options,
      repository: launch.repository,
      now: '2027-03-27T09:00:00Z',
    });
    services.notifier.scheduled = [deliveredItem, otherItem];

    createStore(services);
    await services.notifier.fireNotification(deliveredItem);
    return {scheduled: services.notifier.scheduled, otherItem};
  }

  test('is next due at 09:00 local time after the clocks change, with fresh text', async () => {
    const {scheduled} = await deliverInBackground();
    expect(scheduled.at(-1)).toMatchObject({
      timestamp: Date.parse('2027-03-28T09:00:00+01:00'),
      title: "Today's target: 20 pages",
    });
  });

  test('replaces only the delivered trigger', async () => {
    const {scheduled, otherItem} = await deliverInBackground();
    expect(scheduled).toEqual([
      otherItem,
      expect.objectContaining({reminderId: 'reminder-9-0'}),
    ]);
  });
});
