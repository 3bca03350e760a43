import {I18n} from 'i18n-js';

import {createDateFormats} from './createDateFormats';
import {createNumberFormats} from './createNumberFormats';
import {createReadingFormats} from './createReadingFormats';
import {LANGUAGES} from './languages';

function createI18n(languageCode, catalog, formatNumber) {
  const i18n = new I18n({[languageCode]: catalog}, {locale: languageCode});
  i18n.pluralization.register(languageCode, (_, count) => [
    LANGUAGES[languageCode].getPluralCategory(count),
  ]);

  // Every numeric parameter, `count` included, is written in the reader's digits.
  const {interpolate} = i18n;
  i18n.interpolate = (instance, message, parameters) => {
    const entries = Object.entries(parameters).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]);
    return interpolate(instance, message, Object.fromEntries(entries));
  };
  return i18n;
}

/** Returns `t(key, parameters)` and every formatter for one language. */
export function createLocalizer({
  languageCode,
  digitStyle,
  uses24HourClock,
  currentYear,
}) {
  const {script, loadCatalog} = LANGUAGES[languageCode];
  const catalog = loadCatalog();
  const isRightToLeft = script === 'arabic';
  const numberFormats = createNumberFormats({
    decimalSeparator: catalog.format.decimalSeparator,
    isRightToLeft,
    usesArabicIndicDigits: script === 'arabic' && digitStyle === 'arabicIndic',
  });
  const i18n = createI18n(languageCode, catalog, numberFormats.formatNumber);
  const t = (key, parameters) => i18n.t(key, parameters);
  const dateFormats = createDateFormats({
    t,
    catalog,
    localizeDigits: numberFormats.localizeDigits,
    uses24HourClock,
    currentYear,
  });

  return {
    languageCode,
    script,
    isRightToLeft,
    uses24HourClock,
    t,
    ...numberFormats,
    ...dateFormats,
    ...createReadingFormats({t, catalog, ...dateFormats}),
  };
}
