import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Switch as PaperSwitch} from 'react-native-paper';

import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';

export const SWITCH_WIDTH = 72;

/** The platform's switch, inside a touch target of full size. */
export function Switch({label, value, onChange, testID}) {
  const {colors} = useTheme();
  // Shown while `onChange` saves, or the native switch would revert until the commit.
  const [pendingValue, setPendingValue] = useState(null);

  async function changeValue(newValue) {
    setPendingValue(newValue);
    await onChange(newValue);
    setPendingValue(null);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => changeValue(!value)}
      style={styles.touchTarget}>
      <PaperSwitch
        accessible
        // The native switch does not translate `aria-label`.
        accessibilityLabel={label}
        accessibilityState={{checked: value}}
        value={pendingValue ?? value}
        onValueChange={changeValue}
        color={colors.primary}
        trackColor={{false: colors.outline, true: colors.switchTrack}}
        ios_backgroundColor={colors.outline}
        testID={testID}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: SWITCH_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
