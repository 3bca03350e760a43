import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from 'react-native-paper';

import {createTheme} from '../styles/createTheme';
import {useServices} from './ServicesContext';
import {useLocalizer, useSelector} from './StoreContext';

// With less width than this per unit of font scale, columns become stacked rows.
const MIN_COLUMN_LAYOUT_WIDTH = 290;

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

function createPaperTheme({isDark, colors, fontFamilies}) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: fontFamilies.regular, fontWeight: '400'},
    }),
    colors: {
      ...baseTheme.colors,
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

  const theme = useMemo(
    () => ({
      ...createTheme({isDark, script, isRightToLeft: device.isRightToLeft()}),
      isLargeText,
      isMotionReduced,
    }),
    [device, isDark, isLargeText, isMotionReduced, script],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
