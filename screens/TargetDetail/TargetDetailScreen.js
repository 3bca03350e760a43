import {FigureTiles} from '../../components/cards/FigureTiles';
import {StackScreen} from '../../components/layout/Screen';
import {useLocalizer, useSelector, useToday} from '../../contexts/StoreContext';
import {selectProgress} from '../../data/store/selectors';
import {useLastDefined} from '../../hooks/useLastDefined';
import {
  calculateOriginalDailyTarget,
  calculateUpcomingProgress,
} from '../../logic/progress/calculateProgress';
import {hasPositions} from '../../logic/quran/positions';
import {EndingActions} from './EndingActions';
import {JuzGrid} from './JuzGrid';
import {PlanActions} from './PlanActions';
import {TargetFacts} from './TargetFacts';

export function TargetDetailScreen() {
  const {t, formatNumber} = useLocalizer();
  const today = useToday();
  const record = useLastDefined(useSelector(state => state.activeRecord));
  const progress = useLastDefined(useSelector(selectProgress));
  const {target} = record;
  const dailyTarget = progress.hasStarted
    ? progress.todayTarget
    : calculateUpcomingProgress(record, today).todayTarget;

  return (
    <StackScreen title={t('detail.title')}>
      <FigureTiles
        figures={[
          {
            value: formatNumber(calculateOriginalDailyTarget(target)),
            caption: t('detail.originalDailyTarget'),
            testID: 'detail.originalDailyTarget',
          },
          {
            value: progress.isPaused
              ? t('plan.paused')
              : formatNumber(dailyTarget),
            caption: t('detail.currentDailyTarget'),
            testID: 'detail.currentDailyTarget',
          },
        ]}
      />
      <TargetFacts record={record} progress={progress} />
      <PlanActions record={record} progress={progress} />
      {hasPositions(target.totalPages) && (
        <JuzGrid
          startPage={target.startPage}
          currentPage={progress.currentPage}
        />
      )}
      <EndingActions record={record} progress={progress} />
    </StackScreen>
  );
}
