import {selectStreak} from '../../../data/store/selectors';
import {openStore} from '../../support/openStore';
import {buildData, createRecord} from '../../support/records';

async function getStreak(...targetFields) {
  const records = targetFields.map((fields, index) =>
    createRecord({id: `target-${index}`, pagesPerDay: 10, ...fields}),
  );
  const {store} = await openStore({data: buildData(records)});
  return selectStreak(store.getState());
}

const PAUSE = {effectiveDate: '2027-01-07', mode: 'paused', pagesPerDay: 10};

test('today before its first log does not break the streak', async () => {
  expect(await getStreak({startDate: '2027-01-09', dailyPages: [1, 1]})).toBe(
    2,
  );
});

test('a missed day breaks the streak', async () => {
  expect(
    await getStreak({startDate: '2027-01-08', dailyPages: [1, 1, 0, 0.5]}),
  ).toBe(1);
});

test('paused days neither count nor break the streak', async () => {
  expect(
    await getStreak({
      startDate: '2027-01-05',
      dailyPages: [1, 1],
      revisions: [PAUSE],
    }),
  ).toBe(2);
});

test('the streak continues across targets, counting a shared day once', async () => {
  const completed = {startDate: '2027-01-08', dailyPages: [300, 304]};
  expect(
    await getStreak(completed, {
      startDate: '2027-01-09',
      dailyPages: [1, 1, 1],
    }),
  ).toBe(4);
});

test('the pause of a past target lasts until it was abandoned', async () => {
  const abandoned = {
    startDate: '2027-01-05',
    dailyPages: [1, 1],
    revisions: [PAUSE],
  };
  const active = {dailyPages: [1]};
  expect(
    await getStreak({...abandoned, abandonedOn: '2027-01-10'}, active),
  ).toBe(3);
  expect(
    await getStreak({...abandoned, abandonedOn: '2027-01-09'}, active),
  ).toBe(1);
});
