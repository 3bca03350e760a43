import {
  getPagePosition,
  listJuzStarts,
  listJuzStatuses,
} from '../../../logic/quran/positions';

// Juz 7 and juz 11 begin in the middle of a page.
const JUZ_START_PAGES = [
  1, 22, 42, 62, 82, 102, 121, 142, 162, 182, 201, 222, 242, 262, 282, 302, 322,
  342, 362, 382, 402, 422, 442, 462, 482, 502, 522, 542, 562, 582,
];
// On these pages the first ayah still belongs to the previous juz.
const MID_PAGE_JUZ_NUMBERS = [4, 7, 11, 26];

test.each([
  [1, {juz: 1, surah: 1, ayah: 1}],
  [22, {juz: 2, surah: 2, ayah: 142}],
  [121, {juz: 6}],
  [201, {juz: 10}],
  [582, {juz: 30, surah: 78, ayah: 1}],
  [604, {juz: 30, surah: 112, ayah: 1}],
  [21.5, {juz: 2, surah: 2, ayah: 142}],
])('page %d is labelled %j', (page, expected) => {
  expect(getPagePosition(page, 604)).toMatchObject(expected);
});

test('the 30 juz start on their printed pages', () => {
  expect(listJuzStarts().map(start => start.page)).toEqual(JUZ_START_PAGES);
});

test.each(JUZ_START_PAGES.slice(1).map((page, index) => [index + 2, page]))(
  'the label changes to juz %d at the boundary on page %d',
  (juz, page) => {
    const firstLabelledPage = MID_PAGE_JUZ_NUMBERS.includes(juz)
      ? page + 1
      : page;
    expect(getPagePosition(firstLabelledPage - 1, 604).juz).toBe(juz - 1);
    expect(getPagePosition(firstLabelledPage, 604).juz).toBe(juz);
  },
);

test('another edition has no positions', () => {
  expect(getPagePosition(22, 611)).toBeNull();
});

test('the juz grid tells outside, read, in progress and upcoming apart', () => {
  const statuses = listJuzStatuses(22, 50)
    .slice(0, 4)
    .map(juz => juz.status);
  expect(statuses).toEqual(['outside', 'read', 'inProgress', 'upcoming']);
});

test('no juz is in progress before the first log', () => {
  expect(listJuzStatuses(30, 29)[1].status).toBe('upcoming');
});

test('a target that starts where juz 7 starts leaves juz 6 outside', () => {
  expect(listJuzStatuses(121, 130)[5].status).toBe('outside');
});
