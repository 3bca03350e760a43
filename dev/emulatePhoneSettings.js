// The browser has neither a font scale nor a layout direction flag, so the preview supplies them.
import {Dimensions, I18nManager} from 'react-native';

import {TYPE_SCALE} from '../styles/typography';

const LARGE_FONT_SCALE = 2;

/** Acts as a phone with a font scale of 200%, each variant up to its `maxScale`. */
export function emulateLargeText() {
  for (const variant of Object.values(TYPE_SCALE)) {
    variant.size *= Math.min(LARGE_FONT_SCALE, variant.maxScale);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name =>
    Object.assign(getDimensions(name), {fontScale: LARGE_FONT_SCALE});
}

export function emulateLayoutDirection(isRightToLeft) {
  I18nManager.isRTL = isRightToLeft;
  I18nManager.getConstants = () => ({isRTL: isRightToLeft});
  document.documentElement.dir = isRightToLeft ? 'rtl' : 'ltr';
}
