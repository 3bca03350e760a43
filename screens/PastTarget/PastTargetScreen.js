import {useMemo} from 'react';
import {View} from 'react-native';

import {SummaryCard} from '../../components/cards/SummaryCard';
import {DayList} from '../../components/days/DayList';
import {RecordLoadingState} from '../../components/layout/RecordLoadingState';
import {StackScreen} from '../../components/layout/Screen';
import {
  describeTargetDates,
  listSummaryFigures,
} from '../../components/targets/pastTargetText';
import {Text} from '../../components/text/Text';
import {useLocalizer, useSelector, useToday} from '../../contexts/StoreContext';
import {useTargetRecord} from '../../hooks/useTargetRecord';
import {calculateProgress} from '../../logic/progress/calculateProgress';
import {summarizePastTarget} from '../../logic/progress/summarizePastTarget';

function PastTargetSummary({pastTarget}) {
  const localizer = useLocalizer();
  const {t, formatPageRange, formatPercent, joinPhrases} = localizer;
  const {target} = pastTarget;
  const summary = summarizePastTarget(pastTarget);
  return (
    <SummaryCard figures={listSummaryFigures(localizer, summary)}>
      <View accessible testID="pastTarget.summary">
        <Text variant="heading" color="accent" isCentered>
          {joinPhrases(
            t(`history.statuses.${target.status}`),
            formatPercent(summary.overallPercent),
          )}
        </Text>
        <Text color="onSummaryMuted" isCentered>
          {formatPageRange({
            firstPage: target.startPage,
            lastPage: target.totalPages,
          })}
        </Text>
        <Text color="onSummaryMuted" isCentered>
          {describeTargetDates(localizer, target, summary)}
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
