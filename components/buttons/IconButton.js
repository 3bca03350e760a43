import {StyleSheet} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, RADIUS} from '../../styles/metrics';
import {Icon} from '../graphics/Icon';
import {BaseButton} from './BaseButton';

/** A round button. Without a `surface` colour it has no background. */
export function IconButton({icon, surface, color = 'textMuted', ...props}) {
  const {colors} = useTheme();
  return (
    <BaseButton
      style={[
        styles.button,
        {backgroundColor: colors[surface]},
        props.isDisabled && styles.disabled,
      ]}
      {...props}>
      <Icon name={icon} color={color} />
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});
