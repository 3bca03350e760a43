import {StyleSheet, View} from 'react-native';
import Circle from 'react-native-progress/Circle';

import {Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';

const RING_SIZE = 96;
const LARGE_TEXT_RING_SIZE = 140;

export function ProgressRing({percent}) {
  const {formatPercent} = useLocalizer();
  const {colors, isLargeText, isMotionReduced, isRightToLeft} = useTheme();
  return (
    <View>
      <Circle
        size={isLargeText ? LARGE_TEXT_RING_SIZE : RING_SIZE}
        progress={percent / 100}
        animated={!isMotionReduced}
        direction={isRightToLeft ? 'counter-clockwise' : 'clockwise'}
        thickness={9}
        borderWidth={0}
        strokeCap={percent > 0 ? 'round' : 'butt'}
        color={colors.accent}
        unfilledColor={colors.summaryLine}
        fill="transparent"
      />
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Text variant="title" color="onSummary" testID="home.overallPercent">
          {formatPercent(percent)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {alignItems: 'center', justifyContent: 'center'},
});
