import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {TONES} from '../../styles/tones';
import {RADIUS, SPACING} from '../../styles/metrics';
import {Icon} from '../graphics/Icon';
import {Text} from './Text';

export function Badge({text, icon, tone = 'info', testID}) {
  const {colors} = useTheme();
  const {surface, content} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[surface]}]}>
      {icon && <Icon name={icon} color={content} size={16} />}
      <Text variant="caption" weight="semiBold" color={content} testID={testID}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
