import {Text as NativeText, StyleSheet} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {TYPE_SCALE} from '../../styles/typography';

/** `variant` is a key of TYPE_SCALE, and `color` a key of the theme's colours. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  style,
  ...props
}) {
  const {colors, getTextStyle} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      style={[
        getTextStyle(variant, weight),
        {color: colors[color]},
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Heading(props) {
  return <Text role="heading" variant="heading" {...props} />;
}

export function Caption(props) {
  return <Text variant="caption" color="textMuted" {...props} />;
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
