import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SPACING} from '../../styles/metrics';
import {Icon} from '../graphics/Icon';
import {Heading, Text} from '../text/Text';

/** Says why there is nothing to show. `children` offer what to do next. */
export function EmptyState({icon, title, message, children, testID}) {
  const {colors} = useTheme();
  return (
    <View style={styles.container} testID={testID}>
      <View style={[styles.circle, {backgroundColor: colors.tonal}]}>
        <Icon name={icon} size={40} />
      </View>
      <Heading isCentered>{title}</Heading>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  circle: {
    width: 88,
    height: 88,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  actions: {marginTop: SPACING.lg, minWidth: 200},
});
