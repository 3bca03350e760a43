import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/metrics';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {BaseButton} from './BaseButton';

const VARIANTS = {
  primary: {surface: 'primary', content: 'onPrimary'},
  tonal: {surface: 'tonal', content: 'primaryText'},
  danger: {surface: 'danger', content: 'onDanger'},
  accent: {surface: 'accent', content: 'onAccent'},
  summaryTonal: {surface: 'summaryRaised', content: 'onSummary'},
  summaryPlain: {content: 'onSummaryMuted'},
  disabled: {surface: 'disabledSurface', content: 'outline'},
};

export function Button({label, icon, variant = 'primary', ...props}) {
  const {colors} = useTheme();
  const {surface, content} = VARIANTS[props.isDisabled ? 'disabled' : variant];
  return (
    <BaseButton
      label={label}
      style={[styles.button, {backgroundColor: colors[surface]}]}
      {...props}>
      <View style={styles.content}>
        {icon && <Icon name={icon} color={content} size={20} />}
        <Text weight="bold" color={content} isCentered>
          {label}
        </Text>
      </View>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + 2,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
