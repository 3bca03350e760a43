import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../styles/metrics';
import {Icon} from '../graphics/Icon';
import {Text} from './Text';

/** The message under a field. A screen reader hears it when it appears. */
export function ErrorText({message, testID}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color="danger" size={18} />
      <Text variant="caption" weight="semiBold" color="danger" testID={testID}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
