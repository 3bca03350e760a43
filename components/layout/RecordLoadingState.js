import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../styles/metrics';
import {ErrorNotice} from '../cards/Notice';

/** Replaces a past target's logs while they load, or after the load failed. */
export function RecordLoadingState({error, onRetry}) {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  if (error) {
    return (
      <ErrorNotice error={error} errorCode="loadFailed" onRetry={onRetry} />
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {padding: SPACING.xl},
});
