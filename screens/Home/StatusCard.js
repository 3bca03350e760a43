import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/cards/Card';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {SPACING} from '../../styles/metrics';

/** Explains a target that is overdue, paused or not started. */
export function StatusCard({
  icon,
  color = 'primaryText',
  title,
  message,
  children,
  testID,
}) {
  return (
    <Card style={styles.card} testID={testID}>
      <View style={styles.titleLine}>
        <Icon name={icon} color={color} />
        <Text role="heading" weight="bold" color={color}>
          {title}
        </Text>
      </View>
      <Text color="textMuted">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
