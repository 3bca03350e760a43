import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/metrics';
import {BaseButton} from '../buttons/BaseButton';
import {Text} from '../text/Text';

/** Each option is `{value, text}`, and its testID is `${testID}.${value}`. */
export function SegmentedControl({
  label,
  options,
  selectedValue,
  onSelect,
  testID,
}) {
  const {colors, isLargeText} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isLargeText && styles.row,
        {backgroundColor: colors.tonal},
      ]}>
      {options.map(({value, text}) => {
        const isSelected = value === selectedValue;
        return (
          <BaseButton
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={text}
            testID={`${testID}.${value}`}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              !isLargeText && styles.column,
              {borderColor: colors.tonal},
              isSelected && {backgroundColor: colors.selectedSegment},
            ]}>
            <Text
              weight={isSelected ? 'bold' : 'semiBold'}
              color={isSelected ? 'primaryText' : 'text'}
              isCentered>
              {text}
            </Text>
          </BaseButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.card},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  // The border draws the track's padding inside the touch target.
  segment: {
    minHeight: MIN_TOUCH_SIZE + 2,
    borderWidth: SPACING.xs,
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
});
