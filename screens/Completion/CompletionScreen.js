import {useState} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../../components/buttons/IconButton';
import {StarPattern} from '../../components/graphics/StarPattern';
import {Toast} from '../../components/layout/Toast';
import {useServices} from '../../contexts/ServicesContext';
import {useLocalizer, useStore} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useAction} from '../../hooks/useAction';
import {formatCompletionShareText} from '../../localization/formatShareText';
import {summarizePastTarget} from '../../logic/progress/summarizePastTarget';
import {MAX_CONTENT_WIDTH, SPACING} from '../../styles/metrics';
import {CompletionActions} from './CompletionActions';
import {CompletionSummary} from './CompletionSummary';

export function CompletionScreen() {
  const localizer = useLocalizer();
  const {sharing} = useServices();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const store = useStore();
  // Read once, because an undo removes it from the past targets before the screen closes.
  const [pastTarget] = useState(() => store.getState().pastTargets[0]);
  const {target} = pastTarget;
  const summary = summarizePastTarget(pastTarget);
  const shareCompletion = useAction(
    () =>
      sharing.shareText(formatCompletionShareText(localizer, target, summary)),
    'shareFailed',
  );

  return (
    <View
      style={[styles.fill, {backgroundColor: colors.summary}]}
      testID="completion">
      <StatusBar barStyle="light-content" />
      <StarPattern />
      <View
        style={[
          styles.fill,
          {marginTop: insets.top, marginBottom: insets.bottom},
        ]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.share}>
            <IconButton
              icon="share-variant-outline"
              surface="summaryRaised"
              color="onSummary"
              label={localizer.t('completion.share')}
              onPress={shareCompletion}
              testID="completion.share"
            />
          </View>
          <CompletionSummary target={target} summary={summary} />
          <CompletionActions totalPages={target.totalPages} />
        </ScrollView>
        <Toast />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  share: {alignItems: 'flex-end'},
});
