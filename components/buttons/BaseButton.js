import {TouchableRipple} from 'react-native-paper';

import {useTheme} from '../../contexts/ThemeContext';

/** The base of every control. `label` is what a screen reader says, and is required. */
export function BaseButton({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={isDisabled}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={() => onPress()}
      {...props}
    />
  );
}
