import {ARABIC_INDIC_DIGITS} from '../logic/input/parseNumber';

const ARABIC_LETTER_MARK = '\u061c';
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Returns the number formatters. Figures here stay below 10,000, so digits are not grouped. */
export function createNumberFormats({
  decimalSeparator,
  isRightToLeft,
  usesArabicIndicDigits,
}) {
  function localizeDigits(text) {
    return usesArabicIndicDigits
      ? text.replace(/\d/g, digit => ARABIC_INDIC_DIGITS[digit])
      : text;
  }

  function formatNumber(value) {
    const separator = usesArabicIndicDigits ? '٫' : decimalSeparator;
    return localizeDigits(String(value).replace('.', separator));
  }

  // In right-to-left text, the mark keeps a sign on the side where each digit style has it.
  const digitStyleMark = usesArabicIndicDigits
    ? ARABIC_LETTER_MARK
    : LEFT_TO_RIGHT_MARK;
  const directionMark = isRightToLeft ? digitStyleMark : '';

  function formatSignedNumber(value) {
    if (value === 0) {
      return formatNumber(0);
    }
    const sign = value > 0 ? '+' : '−';
    return directionMark + sign + formatNumber(Math.abs(value));
  }

  function formatPercent(value) {
    const percentSign = usesArabicIndicDigits ? '٪' : '%';
    return directionMark + formatNumber(value) + percentSign;
  }

  return {localizeDigits, formatNumber, formatSignedNumber, formatPercent};
}
