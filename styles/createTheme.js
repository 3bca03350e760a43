import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {FONTS, TYPE_SCALE} from './typography';

export function createTheme({isDark, script, isRightToLeft}) {
  const {families, lineHeightRatio} = FONTS[script];
  return {
    isDark,
    isRightToLeft,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    fontFamilies: families,
    getTextStyle(variant, weight = TYPE_SCALE[variant].weight) {
      const {size} = TYPE_SCALE[variant];
      return {
        fontFamily: families[weight],
        fontSize: size,
        lineHeight: Math.round(size * lineHeightRatio),
        writingDirection: script === 'arabic' ? 'rtl' : 'ltr',
      };
    },
  };
}
