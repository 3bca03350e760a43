import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {useLocalizer} from '../../contexts/StoreContext';
import {SPACING} from '../../styles/metrics';
import {ErrorNotice} from '../cards/Notice';

/** Stands in for a past target's logs while they load, or after the load failed. */
export function RecordLoadingState({error, onRetry}) {
  const {t} = useLocalizer();
  if (error) {
    return (
      <ErrorNotice error={error} errorCode="loadFailed" onRetry={onRetry} />
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {padding: SPACING.xl},
});
