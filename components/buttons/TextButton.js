import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/metrics';
import {Text} from '../text/Text';
import {BaseButton} from './BaseButton';

/** The action of a notice or toast. */
export function TextButton({label, color, ...props}) {
  return (
    <BaseButton label={label} style={styles.button} {...props}>
      <Text weight="bold" color={color}>
        {label}
      </Text>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    padding: SPACING.sm,
  },
});
