import {View} from 'react-native';
import Bar from 'react-native-progress/Bar';

import {useTheme} from '../../contexts/ThemeContext';

/** Decorative: the figure that it draws always stands beside it as text. */
export function ProgressBar({percent}) {
  const {colors, isMotionReduced} = useTheme();
  return (
    <View aria-hidden>
      <Bar
        progress={percent / 100}
        animated={!isMotionReduced}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.tonal}
      />
    </View>
  );
}
