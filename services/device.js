import {I18nManager} from 'react-native';
import {
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import {getLocales, uses24HourClock} from 'react-native-localize';

/** Returns distinct codes, most preferred first. The library reports Android's legacy `in` as `id`. */
function getLanguageCodes() {
  return [...new Set(getLocales().map(locale => locale.languageCode))];
}

/** Stores the layout direction for the next start. Both flags are set, so the OS language has no effect. */
function setRightToLeft(isRightToLeft) {
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
}

export const device = {
  getLanguageCodes,
  uses24HourClock: () => uses24HourClock(),
  getAppVersion: () => getVersion(),
  getOsVersion: () => `${getSystemName()} ${getSystemVersion()}`,
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft,
};
