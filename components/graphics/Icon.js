import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';

const DIRECTIONAL_ICONS = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'open-in-new',
  'play',
];

/** A decorative icon. Icons that point along the text are mirrored in right-to-left layout. */
export function Icon({name, color = 'primaryText', size = 22}) {
  const {colors, isRightToLeft} = useTheme();
  const isMirrored = isRightToLeft && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
