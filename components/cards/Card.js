import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SPACING} from '../../styles/metrics';

/** A pale surface with a soft teal shadow. Lists bring their own padding. */
export function Card({isPadded = true, style, ...props}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card},
  padded: {padding: SPACING.lg, gap: SPACING.md},
});
