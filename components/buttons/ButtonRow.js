import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../styles/metrics';

/** Buttons of equal width side by side, or stacked when the text is large. */
export function ButtonRow({children}) {
  const {isLargeText} = useTheme();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {Children.map(
        children,
        child =>
          child && <View style={!isLargeText && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
});
