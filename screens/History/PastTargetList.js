import {FlatList, StyleSheet} from 'react-native';

import {SectionTitle} from '../../components/lists/ListCard';
import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {selectReopenableTarget} from '../../data/store/selectors';
import {SPACING} from '../../styles/metrics';
import {PastTargetCard} from './PastTargetCard';

export function PastTargetList({hasTitle}) {
  const {t} = useLocalizer();
  const pastTargets = useSelector(state => state.pastTargets);
  const reopenableTarget = useSelector(selectReopenableTarget);
  return (
    <FlatList
      data={pastTargets}
      extraData={reopenableTarget}
      keyExtractor={pastTarget => pastTarget.target.id}
      initialNumToRender={6}
      windowSize={5}
      renderItem={({item, index}) => (
        <PastTargetCard
          pastTarget={item}
          isReopenable={item === reopenableTarget}
          testID={`history.pastTarget.${index}`}
        />
      )}
      ListHeaderComponent={
        hasTitle ? (
          <SectionTitle>{t('history.sections.past')}</SectionTitle>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm},
});
