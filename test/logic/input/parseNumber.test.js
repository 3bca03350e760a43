import {parseNumber} from '../../../logic/input/parseNumber';
import {getValidationError} from '../../support/getValidationError';

const PAGE_RANGE = {min: 0.5, max: 604, step: 0.5};

test.each([
  ['4.5', 4.5],
  ['4,5', 4.5],
  ['٤٫٥', 4.5],
  ['۴٫۵', 4.5],
  ['٥٢', 52],
  ['007', 7],
  ['  12 ', 12],
  ['4.50', 4.5],
  ['.5', 0.5],
  ['4.', 4],
  ['\u200f٢٠\u00a0', 20],
])('reads %j as %d', (text, expected) => {
  expect(parseNumber(text, PAGE_RANGE)).toBe(expected);
});

test.each([
  ['', 'numberEmpty'],
  ['   ', 'numberEmpty'],
  ['12abc', 'numberMalformed'],
  ['1e2', 'numberMalformed'],
  ['1 2', 'numberMalformed'],
  ['0x10', 'numberMalformed'],
  ['4.5.1', 'numberMalformed'],
  ['-3', 'numberOutOfRange'],
  ['0', 'numberOutOfRange'],
  ['605', 'numberOutOfRange'],
  ['4.3', 'numberNotHalfStep'],
  ['1,000', 'numberGrouped'],
  ['1.500', 'numberGrouped'],
  ['١٬٠٠٠', 'numberGrouped'],
])('rejects %j with %s and the valid range', (text, code) => {
  expect(getValidationError(() => parseNumber(text, PAGE_RANGE))).toEqual({
    code,
    parameters: {min: 0.5, max: 604},
  });
});

test('rejects a half where the step is 1', () => {
  const error = getValidationError(() =>
    parseNumber('2.5', {min: 1, max: 3650, step: 1}),
  );
  expect(error.code).toBe('numberNotWhole');
});
