import {resolveLanguageCode} from '../../logic/settings/settings';
import {version} from '../../package.json';

const DIRECTION_KEY = 'itmam-preview-direction';

/**
 * As on a phone, the layout direction is read once, and a change applies after a reload.
 * With `hasRenderFault`, reading the app version throws, which fails the Settings screen.
 */
export function createBrowserDevice({
  languageCode,
  isDirectionKept,
  hasRenderFault,
}) {
  const getLanguageCodes = () =>
    languageCode
      ? [languageCode]
      : navigator.languages.map(tag => tag.split('-')[0]);
  const defaultDirection =
    resolveLanguageCode('system', getLanguageCodes()) === 'ar' ? 'rtl' : 'ltr';
  const keptDirection = isDirectionKept
    ? localStorage.getItem(DIRECTION_KEY)
    : null;
  const direction = keptDirection ?? defaultDirection;

  return {
    getLanguageCodes,
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions()
        .hour12,
    getAppVersion() {
      if (hasRenderFault) {
        throw new Error('Injected render fault');
      }
      return version;
    },
    getOsVersion: () => navigator.userAgent,
    isRightToLeft: () => direction === 'rtl',
    setRightToLeft(isRightToLeft) {
      if (isDirectionKept) {
        localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr');
      }
    },
  };
}
