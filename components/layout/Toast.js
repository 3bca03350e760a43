import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {useShowToast, useToast} from '../../contexts/ToastContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/metrics';
import {TextButton} from '../buttons/TextButton';
import {Text} from '../text/Text';

/** Shows the current toast at the bottom of its parent. */
export function Toast() {
  const {colors} = useTheme();
  const toast = useToast();
  const showToast = useShowToast();
  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  return (
    <View style={[styles.toast, {backgroundColor: colors.toast}]}>
      <Text color="onToast" style={styles.message} testID="toast.message">
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
          testID="toast.action"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  message: {
    flexGrow: 1,
    flexBasis: 170,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
