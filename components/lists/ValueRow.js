import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../../styles/metrics';
import {Text} from '../text/Text';

/** A name and its value. The value moves to a second line when both do not fit. */
export function ValueRow({label, value, testID}) {
  return (
    <View accessible style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text weight="semiBold" testID={testID}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
