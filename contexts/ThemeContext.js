import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import {
  DefaultTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import {createTheme} from '../styles/createTheme';
import {useServices} from './ServicesContext';
import {useLocalizer, useSelector} from './StoreContext';

// With less width than this per unit of font scale, columns become stacked rows.
const MIN_COLUMN_LAYOUT_WIDTH = 290;
// With less than this, the day table uses smaller figures.
const MIN_REGULAR_LAYOUT_WIDTH = 345;

const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/**
 * Paper's text fields use the `bodyLarge` font. Its Babel plugin has no mapping for MD3DarkTheme,
 * whose import would put the whole library in the bundle.
 */
function createPaperTheme({isDark, colors, fontFamilies}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: {
      ...DefaultTheme.fonts,
      bodyLarge: {
        ...DefaultTheme.fonts.bodyLarge,
        fontFamily: fontFamilies.regular,
      },
    },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      error: colors.danger,
    },
  };
}

export function ThemeProvider({children}) {
  const {device} = useServices();
  const {script} = useLocalizer();
  const appearance = useSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme();
  const {width, fontScale} = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isLargeText = width / fontScale < MIN_COLUMN_LAYOUT_WIDTH;
  const isCompact = width / fontScale < MIN_REGULAR_LAYOUT_WIDTH;

  const theme = useMemo(
    () => ({
      ...createTheme({isDark, script, isRightToLeft: device.isRightToLeft()}),
      isCompact,
      isLargeText,
      isMotionReduced,
    }),
    [device, isCompact, isDark, isLargeText, isMotionReduced, script],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
