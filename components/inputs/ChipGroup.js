import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/metrics';
import {BaseButton} from '../buttons/BaseButton';
import {Text} from '../text/Text';

/** Shortcuts to a value. Each option is `{value, text, label?, testID?}`. */
export function ChipGroup({
  label,
  options,
  selectedValue,
  onSelect,
  isFullWidth = false,
}) {
  const {colors, isLargeText} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isFullWidth && styles.tightGroup]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <BaseButton
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label ?? option.text}
            testID={option.testID}
            onPress={() => onSelect(option.value)}
            style={[
              styles.chip,
              isFullWidth && styles.growing,
              isFullWidth && !isLargeText && styles.equalWidth,
              {borderColor: isSelected ? colors.primary : colors.tonal},
              isSelected && {backgroundColor: colors.primary},
            ]}>
            <Text
              variant="caption"
              weight="semiBold"
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered>
              {option.text}
            </Text>
          </BaseButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  equalWidth: {flexBasis: 0},
  tightGroup: {gap: SPACING.xs},
  growing: {flexGrow: 1, paddingHorizontal: SPACING.xs},
});
