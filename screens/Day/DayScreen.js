import {useMemo} from 'react';

import {Button} from '../../components/buttons/Button';
import {FigureTiles} from '../../components/cards/FigureTiles';
import {EmptyState} from '../../components/layout/EmptyState';
import {RecordLoadingState} from '../../components/layout/RecordLoadingState';
import {StackScreen} from '../../components/layout/Screen';
import {LogList} from '../../components/logs/LogList';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {useTargetRecord} from '../../hooks/useTargetRecord';
import {listLogsOn} from '../../logic/logs/changeLogs';
import {calculateProgress} from '../../logic/progress/calculateProgress';
import {getPlanOn} from '../../logic/progress/plans';

function DayFigures({record, date}) {
  const {t, formatNumber, formatPercent} = useLocalizer();
  const today = useToday();
  const summary = useMemo(
    () =>
      calculateProgress({...record, today}).daySummaries.find(
        day => day.date === date,
      ),
    [date, record, today],
  );
  // The clock has moved back to before this date.
  if (!summary) {
    return null;
  }
  const isPaused = getPlanOn(record, date).mode === 'paused';
  const figures = [
    {
      value: isPaused ? t('plan.paused') : formatNumber(summary.targetPages),
      caption: t('history.target'),
      testID: 'day.targetPages',
    },
    {
      value: formatNumber(summary.actualPages),
      caption: t('history.read'),
      testID: 'day.actualPages',
    },
    !isPaused && {
      value: formatPercent(summary.percent),
      caption: t('day.ofTarget'),
    },
  ];
  return <FigureTiles figures={figures.filter(Boolean)} />;
}

/** One day of the active or a past target, with its logs. */
export function DayScreen({navigation, route}) {
  const {t, formatDate} = useLocalizer();
  const today = useToday();
  const {targetId, date} = route.params;
  const {record, error, retry} = useTargetRecord(targetId);
  const isActive = record?.target.status === 'active';

  const footer = isActive && (
    <Button
      icon="plus"
      label={t('day.addEntry')}
      onPress={() => navigation.navigate('Log', {date})}
      testID="day.addLog"
    />
  );

  return (
    <StackScreen title={formatDate(date, 'long')} footer={footer}>
      {record ? (
        <>
          <DayFigures record={record} date={date} />
          <LogList title={t('day.entries')} record={record} date={date} />
          {listLogsOn(record.logs, date, today).length === 0 && (
            <EmptyState
              icon="book-open-blank-variant"
              title={t('day.emptyTitle')}
              message={t(
                isActive ? 'day.emptyMessage' : 'day.emptyPastMessage',
              )}
              testID="day.empty"
            />
          )}
        </>
      ) : (
        <RecordLoadingState error={error} onRetry={retry} />
      )}
    </StackScreen>
  );
}
