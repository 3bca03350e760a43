import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS} from '../../styles/metrics';
import {Icon} from './Icon';

export function IconTile({name, isDanger = false}) {
  const {colors} = useTheme();
  const backgroundColor = isDanger ? colors.dangerSurface : colors.inset;
  return (
    <View style={[styles.tile, {backgroundColor}]}>
      <Icon name={name} color={isDanger ? 'danger' : 'primaryText'} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
