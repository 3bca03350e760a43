import {ValidationError} from '../ValidationError';

export const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
// "1,000" and "1.500" are thousands in one locale and fractions in another.
const GROUPED_NUMBER = /^\d+([.٬]\d{3})+$/;

export function toAsciiDigits(text) {
  return text
    .replace(/[٠-٩]/g, digit => ARABIC_INDIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, digit => PERSIAN_DIGITS.indexOf(digit));
}

/** Returns `value` if it is a multiple of `step` from `min` to `max`, and throws otherwise. */
export function validateNumber(value, {min, max, step}) {
  if (value < min || value > max) {
    throw new ValidationError('numberOutOfRange', {min, max});
  }
  if (value % step !== 0) {
    const code = step === 1 ? 'numberNotWhole' : 'numberNotHalfStep';
    throw new ValidationError(code, {min, max});
  }
  return value;
}

/** Converts typed `text` to a number. `min` and `max` only appear in the error. */
export function parseDecimal(text, {min, max}) {
  const normalizedText = toAsciiDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/[,٫،]/g, '.')
    .trim();
  if (normalizedText === '') {
    throw new ValidationError('numberEmpty', {min, max});
  }
  if (GROUPED_NUMBER.test(normalizedText)) {
    throw new ValidationError('numberGrouped', {min, max});
  }
  if (!DECIMAL_NUMBER.test(normalizedText)) {
    throw new ValidationError('numberMalformed', {min, max});
  }
  return Number(normalizedText);
}

export function parseNumber(text, range) {
  return validateNumber(parseDecimal(text, range), range);
}
