import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {ErrorNotice} from '../../components/cards/Notice';
import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useRamadanPeriod} from '../../hooks/useRamadanPeriod';
import {useSubmit} from '../../hooks/useSubmit';
import {SPACING} from '../../styles/metrics';

export function CompletionActions({totalPages}) {
  const {t} = useLocalizer();
  const {undoCompletion} = useCommands();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const ramadanPeriod = useRamadanPeriod();
  const isRamadan = ramadanPeriod?.hasBegun;
  const openHome = () => navigation.popTo('Tabs', {screen: 'Home'});
  const openSetup = parameters =>
    navigation.isFocused() && navigation.replace('Setup', parameters);
  const {submit: undo, error} = useSubmit(async () => {
    await undoCompletion();
    showToast({message: t('completion.undone')});
    openHome();
  });

  return (
    <View style={styles.actions}>
      <ErrorNotice error={error} onRetry={undo} />
      {isRamadan && (
        <Button
          variant="accent"
          icon="moon-waning-crescent"
          label={t('completion.anotherInRamadan', {
            count: ramadanPeriod.daysRemaining,
          })}
          onPress={() => openSetup({presetKey: 'ramadan', totalPages})}
          testID="completion.anotherInRamadan"
        />
      )}
      <Button
        variant={isRamadan ? 'summaryTonal' : 'accent'}
        label={t('completion.startNewTarget')}
        onPress={() => openSetup()}
        testID="completion.startNewTarget"
      />
      <Button
        variant="summaryTonal"
        label={t('common.done')}
        onPress={openHome}
        testID="completion.done"
      />
      <Button
        variant="summaryPlain"
        label={t('completion.undo')}
        onPress={undo}
        testID="completion.undo"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: SPACING.sm},
});
