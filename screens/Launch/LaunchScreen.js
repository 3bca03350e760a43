import {StyleSheet, View} from 'react-native';

import {AppMark} from '../../components/graphics/AppMark';
import {useLocalizer} from '../../contexts/StoreContext';

/** Continues the native launch screen until the database has loaded. */
export function LaunchScreen() {
  const {t} = useLocalizer();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
      testID="launch">
      <AppMark />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
