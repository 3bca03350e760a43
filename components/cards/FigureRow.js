import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../styles/metrics';
import {Caption, Text} from '../text/Text';

/** Figures on the deep surface. Each is `{value, caption, testID?}`. */
export function FigureRow({figures, variant = 'title'}) {
  const {isLargeText} = useTheme();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {figures.map(({value, caption, testID}) => (
        <View key={caption} accessible style={!isLargeText && styles.column}>
          <Text variant={variant} color="onSummary" isCentered testID={testID}>
            {value}
          </Text>
          <Caption color="onSummaryMuted" isCentered>
            {caption}
          </Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: 0},
  column: {flex: 1},
});
