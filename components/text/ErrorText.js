import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../styles/metrics';
import {Icon} from '../graphics/Icon';
import {useRevealRef} from '../layout/FormScrollView';
import {Text} from './Text';

/** The message under a field. It scrolls into view, and a screen reader speaks it. */
export function ErrorText({message, testID}) {
  const revealRef = useRevealRef(message);
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View ref={revealRef} style={styles.row}>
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
