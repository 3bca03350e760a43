import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {useLocalizer} from '../../contexts/StoreContext';
import {SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';

/**
 * Minus and plus buttons around `children`. Each tap moves `value` by 1 within `range`.
 * Without a `value`, either button sets the start of the range.
 */
export function Stepper({label, value, range, onChange, testID, children}) {
  const {t, formatNumber} = useLocalizer();

  function changeBy(amount) {
    const unboundedValue =
      value === undefined ? Math.ceil(range.min) : value + amount;
    const newValue = Math.min(range.max, Math.max(range.min, unboundedValue));
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatNumber(newValue));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        surface="inset"
        color="primaryText"
        label={t('common.decrease', {name: label})}
        isDisabled={value <= range.min}
        onPress={() => changeBy(-1)}
        testID={`${testID}.decrease`}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        icon="plus"
        surface="inset"
        color="primaryText"
        label={t('common.increase', {name: label})}
        isDisabled={value >= range.max}
        onPress={() => changeBy(1)}
        testID={`${testID}.increase`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  value: {flex: 1, maxWidth: 190, alignItems: 'center'},
});
