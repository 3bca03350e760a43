import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/metrics';
import {TYPE_SCALE} from '../../styles/typography';
import {ErrorText} from '../text/ErrorText';
import {Caption, Text} from '../text/Text';

/** The label stands above the field, because Paper's floating label vanishes right-to-left. */
export function TextField({label, caption, text, error, testID, ...props}) {
  const {formatError} = useLocalizer();
  const {getTextStyle, isDark} = useTheme();
  const {fontSize} = getTextStyle('title');
  return (
    <View style={styles.field}>
      <Text weight="semiBold">{label}</Text>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        value={text}
        error={Boolean(error)}
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={TYPE_SCALE.title.maxScale}
        style={{fontSize, height: MIN_TOUCH_SIZE}}
        outlineStyle={styles.outline}
        testID={testID}
        {...props}
      />
      {caption && <Caption>{caption}</Caption>}
      <ErrorText
        message={error && formatError(error)}
        testID={`${testID}.error`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  outline: {borderRadius: RADIUS.control},
});
