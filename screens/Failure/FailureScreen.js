import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {useLocalizer} from '../../contexts/StoreContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../styles/metrics';

/** Replaces the app after a storage failure or a render error. `code` selects the text. */
export function FailureScreen({code, onRetry}) {
  const {t} = useLocalizer();
  const insets = useSafeAreaInsets();
  const title = t(`failure.${code}.title`);
  useAnnouncement(title);
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <EmptyState
        icon={
          code === 'crash' ? 'alert-circle-outline' : 'database-alert-outline'
        }
        title={title}
        message={t(`failure.${code}.message`)}
        testID={`failure.${code}`}>
        <Button
          label={t('common.retry')}
          onPress={onRetry}
          testID="failure.retry"
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.lg},
});
