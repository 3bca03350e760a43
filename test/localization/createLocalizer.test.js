import {createLocalizer} from '../../localization/createLocalizer';
import {parseNumber} from '../../logic/input/parseNumber';
import {resolveLanguageCode} from '../../logic/settings/settings';

function createFor(languageCode, options) {
  return createLocalizer({
    languageCode,
    digitStyle: 'arabicIndic',
    uses24HourClock: true,
    currentYear: 2027,
    ...options,
  });
}

test.each([
  ['en', 1, '1 page'],
  ['en', 0.5, '0.5 pages'],
  ['id', 4.5, '4,5 halaman'],
  ['ar', 0, '٠ صفحة'],
  ['ar', 1, 'صفحة واحدة'],
  ['ar', 2, 'صفحتان'],
  ['ar', 3, '٣ صفحات'],
  ['ar', 11, '١١ صفحة'],
  ['ar', 100, '١٠٠ صفحة'],
  ['ar', 4.5, '٤٫٥ صفحة'],
])('in %s, %d pages are %j', (code, count, expected) => {
  expect(createFor(code).formatPages(count)).toBe(expected);
});

test.each([
  [11, '١١ يومًا'],
  [100, '١٠٠ يوم'],
])(
  'Arabic tells the "many" and "other" forms apart for %d days',
  (count, expected) => {
    expect(createFor('ar').t('units.days', {count})).toBe(expected);
  },
);

test('Arabic can use Western digits', () => {
  expect(createFor('ar', {digitStyle: 'western'}).formatPages(4.5)).toBe(
    '4.5 صفحة',
  );
});

test.each(['en', 'id', 'ar'])(
  'a number written in %s parses back to itself',
  code => {
    expect(
      parseNumber(createFor(code).formatNumber(1234.5), {
        min: 0,
        max: 2000,
        step: 0.5,
      }),
    ).toBe(1234.5);
  },
);

test.each([
  ['arabicIndic', '\u061c−١٢'],
  ['western', '\u200e−12'],
])(
  'an Arabic signed number in %s digits carries its direction mark',
  (digitStyle, expected) => {
    expect(createFor('ar', {digitStyle}).formatSignedNumber(-12)).toBe(
      expected,
    );
  },
);

test.each([
  ['en', 'Tuesday, 9 February'],
  ['id', 'Selasa, 9 Februari'],
  ['ar', 'الثلاثاء ٩ فبراير'],
])('a long date in %s is %j', (code, expected) => {
  expect(createFor(code).formatDate('2027-02-09', 'long')).toBe(expected);
});

test('a date in another year names the year', () => {
  expect(createFor('en').formatDate('2028-01-09')).toBe('9 Jan 2028');
});

test.each([
  ['2027-01-05', '2027-01-11', '5–11 Jan'],
  ['2026-11-02', '2026-12-20', '2 Nov – 20 Dec 2026'],
  ['2026-12-29', '2027-01-04', '29 Dec 2026 – 4 Jan 2027'],
])('%s to %s is %j', (firstDate, lastDate, expected) => {
  expect(createFor('en').formatDateRange(firstDate, lastDate)).toBe(expected);
});

test.each([
  [0, '12:05 AM'],
  [12, '12:05 PM'],
  [17, '5:05 PM'],
])('hour %d on a 12-hour clock is %j', (hour, expected) => {
  expect(
    createFor('en', {uses24HourClock: false}).formatTime({hour, minute: 5}),
  ).toBe(expected);
});

test.each([
  ['system', ['fr', 'id', 'en'], 'id'],
  ['system', ['fr'], 'en'],
  ['ar', ['id'], 'ar'],
])(
  'the setting %s on a phone with %j gives %s',
  (language, deviceCodes, expected) => {
    expect(resolveLanguageCode(language, deviceCodes)).toBe(expected);
  },
);
