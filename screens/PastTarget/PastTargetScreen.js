import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SummaryCard} from '../../components/cards/SummaryCard';
import {DayList} from '../../components/days/DayList';
import {RecordLoadingState} from '../../components/layout/RecordLoadingState';
import {StackScreen} from '../../components/layout/Screen';
import {listSummaryFigures} from '../../components/targets/listSummaryFigures';
import {Text} from '../../components/text/Text';
import {useLocalizer, useSelector, useToday} from '../../contexts/StoreContext';
import {useTargetRecord} from '../../hooks/useTargetRecord';
import {calculateProgress} from '../../logic/progress/calculateProgress';
import {summarizePastTarget} from '../../logic/progress/summarizePastTarget';
import {SPACING} from '../../styles/metrics';

function PastTargetSummary({pastTarget}) {
  const localizer = useLocalizer();
  const {t, formatDateRange, formatPercent, formatTargetRange, joinPhrases} =
    localizer;
  const {target} = pastTarget;
  const summary = summarizePastTarget(pastTarget);
  return (
    <SummaryCard figures={listSummaryFigures(localizer, summary)}>
      <View accessible style={styles.lead} testID="pastTarget.summary">
        <Text variant="heading" color="accent" isCentered>
          {joinPhrases(
            t(`history.statuses.${target.status}`),
            formatPercent(summary.overallPercent),
          )}
        </Text>
        <Text color="onSummaryMuted" isCentered>
          {joinPhrases(
            formatTargetRange(target),
            summary.dayCount > 0
              ? formatDateRange(target.startDate, summary.lastDate)
              : t('history.neverStarted'),
          )}
        </Text>
      </View>
    </SummaryCard>
  );
}

export function PastTargetScreen({route}) {
  const {t} = useLocalizer();
  const today = useToday();
  const {targetId} = route.params;
  const pastTarget = useSelector(state =>
    state.pastTargets.find(item => item.target.id === targetId),
  );
  const {record, error, retry} = useTargetRecord(targetId);
  const daySummaries = useMemo(
    () => (record ? calculateProgress({...record, today}).daySummaries : []),
    [record, today],
  );
  const summary = pastTarget && <PastTargetSummary pastTarget={pastTarget} />;
  const hasDays = daySummaries.length > 0;

  return (
    <StackScreen title={t('history.pastTargetTitle')} isScrollable={!hasDays}>
      {hasDays ? (
        <DayList record={record} daySummaries={daySummaries} header={summary} />
      ) : (
        summary
      )}
      {!record && <RecordLoadingState error={error} onRetry={retry} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  lead: {gap: SPACING.xs},
});
