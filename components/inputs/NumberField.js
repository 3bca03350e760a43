import {StyleSheet, TextInput, View} from 'react-native';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {parseNumber} from '../../logic/input/parseNumber';
import {captureValidation} from '../../logic/ValidationError';
import {SPACING} from '../../styles/metrics';
import {TYPE_SCALE} from '../../styles/typography';
import {ErrorText} from '../text/ErrorText';
import {Caption} from '../text/Text';
import {Stepper} from './Stepper';

const MAX_HERO_CHARACTER_COUNT = 4;

/**
 * The large number of a form, typed or stepped. `range` is `{min, max, step}`. While the text is
 * empty, `placeholderValue` is shown and the steps start from it.
 */
export function NumberField({
  label,
  caption = label,
  text,
  placeholderValue,
  range,
  error,
  onChangeText,
  onSubmit,
  testID,
}) {
  const {formatNumber, formatError} = useLocalizer();
  const {colors, getTextStyle, isDark} = useTheme();
  const {value} = captureValidation(() => parseNumber(text, range));
  const variant = text.length > MAX_HERO_CHARACTER_COUNT ? 'display' : 'hero';
  const {fontFamily, fontSize} = getTextStyle(
    variant,
    text === '' ? 'regular' : 'bold',
  );

  return (
    <View style={styles.field}>
      <Stepper
        label={label}
        value={text === '' ? placeholderValue : value}
        range={range}
        onChange={newValue => onChangeText(formatNumber(newValue))}
        testID={testID}>
        <TextInput
          aria-label={label}
          value={text}
          placeholder={
            placeholderValue === undefined
              ? undefined
              : formatNumber(placeholderValue)
          }
          placeholderTextColor={colors.placeholder}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          inputMode={range.step === 1 ? 'numeric' : 'decimal'}
          enterKeyHint="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectTextOnFocus
          cursorColor={colors.primary}
          maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
          testID={testID}
          style={[
            styles.input,
            {
              fontFamily,
              fontSize,
              color: colors.text,
              borderBottomColor: error ? colors.danger : colors.primary,
            },
          ]}
        />
      </Stepper>
      <Caption isCentered>{caption}</Caption>
      <ErrorText
        message={error && formatError(error)}
        testID={`${testID}.error`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  input: {
    width: '100%',
    maxWidth: 160,
    minHeight: 76,
    padding: 0,
    borderBottomWidth: 2,
    textAlign: 'center',
  },
});
