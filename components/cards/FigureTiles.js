import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../styles/metrics';
import {Caption, Text} from '../text/Text';
import {Card} from './Card';

/** A row of small cards. Each figure is `{value, caption, testID?}`. */
export function FigureTiles({figures}) {
  const {isLargeText} = useTheme();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {figures.map(({value, caption, testID}) => (
        <Card
          key={caption}
          accessible
          isPadded={false}
          style={[styles.tile, !isLargeText && styles.column]}>
          <Text variant="heading" weight="semiBold" testID={testID}>
            {value}
          </Text>
          <Caption>{caption}</Caption>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  row: {flexDirection: 'row'},
  tile: {padding: SPACING.md},
  column: {flex: 1},
});
