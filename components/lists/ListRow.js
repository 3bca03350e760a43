import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../styles/metrics';
import {BaseButton} from '../buttons/BaseButton';
import {Icon} from '../graphics/Icon';
import {IconTile} from '../graphics/IconTile';
import {Caption, Text} from '../text/Text';

/**
 * An icon, title and subtitle, which form one button if `onPress` is given. `trailing` is shown
 * inside that button and defaults to a chevron. `controls` are separate controls after it.
 */
export function ListRow({
  icon,
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textMuted',
  isStruckThrough = false,
  onPress,
  controls,
  trailing = onPress && !controls ? (
    <Icon name="chevron-right" color="textMuted" />
  ) : null,
  ...props
}) {
  const {isLargeText} = useTheme();
  const content = (
    <View style={[styles.content, controls && styles.beforeControls]}>
      {icon && !isLargeText && (
        <IconTile name={icon} isDanger={titleColor === 'danger'} />
      )}
      <View style={styles.fill}>
        <Text
          weight="semiBold"
          color={isStruckThrough ? 'textMuted' : titleColor}
          style={isStruckThrough && styles.struckThrough}>
          {title}
        </Text>
        {subtitle && <Caption color={subtitleColor}>{subtitle}</Caption>}
      </View>
      {trailing}
    </View>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <BaseButton
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          style={styles.fill}
          {...props}>
          {content}
        </BaseButton>
      ) : (
        <View accessible style={styles.fill} {...props}>
          {content}
        </View>
      )}
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  beforeControls: {paddingEnd: 0},
  controls: {flexDirection: 'row', paddingEnd: SPACING.xs},
  struckThrough: {textDecorationLine: 'line-through'},
});
