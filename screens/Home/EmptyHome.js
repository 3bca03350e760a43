import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {ImportBackupRow} from '../../components/backup/ImportBackupRow';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {RestartNotice} from '../../components/cards/RestartNotice';
import {AppMark} from '../../components/graphics/AppMark';
import {TabScreen} from '../../components/layout/Screen';
import {ListCard} from '../../components/lists/ListCard';
import {QuickStartList} from '../../components/targets/QuickStartList';
import {Heading, Text} from '../../components/text/Text';
import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {SPACING} from '../../styles/metrics';

export function EmptyHome() {
  const {t} = useLocalizer();
  const navigation = useNavigation();
  const totalPages = useSelector(state => state.settings.defaultTotalPages);
  const hasPastTargets = useSelector(state => state.pastTargets.length > 0);

  const footer = (
    <ButtonRow>
      <Button
        label={t('home.logReading')}
        isDisabled
        testID="home.logReading"
      />
      <Button
        icon="plus"
        label={t('home.createTarget')}
        onPress={() => navigation.navigate('Setup')}
        testID="home.createTarget"
      />
    </ButtonRow>
  );

  return (
    <TabScreen footer={footer}>
      <RestartNotice />
      <View style={styles.introduction}>
        <AppMark />
        <Heading variant="figure" isCentered style={styles.title}>
          {t('home.emptyTitle')}
        </Heading>
        <Text color="textMuted" isCentered>
          {t('home.emptyMessage')}
        </Text>
      </View>
      <QuickStartList
        startPage={1}
        totalPages={totalPages}
        onSelect={presetKey => navigation.navigate('Setup', {presetKey})}
        testID="home.quickStart"
      />
      {!hasPastTargets && (
        <ListCard>
          <ImportBackupRow
            title={t('home.restoreBackup')}
            subtitle={t('home.restoreBackupHint')}
            testID="home.restoreBackup"
          />
        </ListCard>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  title: {marginTop: SPACING.sm},
});
