import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {EmptyState} from '../../components/layout/EmptyState';
import {TabScreen} from '../../components/layout/Screen';
import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {SPACING} from '../../styles/metrics';
import {ActiveHistory} from './ActiveHistory';
import {PastTargetList} from './PastTargetList';

const SECTIONS = ['current', 'past'];

export function HistoryScreen({navigation}) {
  const {t} = useLocalizer();
  const hasActiveTarget = useSelector(state => Boolean(state.activeRecord));
  const hasPastTargets = useSelector(state => state.pastTargets.length > 0);
  const [section, setSection] = useState('current');

  if (!hasActiveTarget && !hasPastTargets) {
    return (
      <TabScreen title={t('tabs.history')}>
        <EmptyState
          icon="chart-box-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          testID="history.empty">
          <Button
            icon="plus"
            label={t('home.createTarget')}
            onPress={() => navigation.navigate('Setup')}
            testID="history.createTarget"
          />
        </EmptyState>
      </TabScreen>
    );
  }

  const showsPast = hasPastTargets && (!hasActiveTarget || section === 'past');
  return (
    <TabScreen title={t('tabs.history')} isScrollable={false}>
      {hasActiveTarget && hasPastTargets && (
        <View style={styles.sections}>
          <SegmentedControl
            label={t('tabs.history')}
            options={SECTIONS.map(value => ({
              value,
              text: t(`history.sections.${value}`),
            }))}
            selectedValue={section}
            onSelect={setSection}
            testID="history.section"
          />
        </View>
      )}
      {showsPast ? (
        <PastTargetList hasTitle={!hasActiveTarget} />
      ) : (
        <ActiveHistory />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
