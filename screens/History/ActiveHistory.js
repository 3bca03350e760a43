import {ScrollView, StyleSheet} from 'react-native';

import {FigureTiles} from '../../components/cards/FigureTiles';
import {DayList} from '../../components/days/DayList';
import {EmptyState} from '../../components/layout/EmptyState';
import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {selectProgress, selectStreak} from '../../data/store/selectors';
import {calculateDailyAverage} from '../../logic/progress/calculateProgress';

export function ActiveHistory() {
  const {t, formatDate, formatNumber} = useLocalizer();
  const record = useSelector(state => state.activeRecord);
  const {pagesRead, daySummaries, hasStarted} = useSelector(selectProgress);
  const streak = useSelector(selectStreak);

  if (!hasStarted) {
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        <EmptyState
          icon="calendar-clock-outline"
          title={t('history.notStartedTitle')}
          message={t('history.notStartedMessage', {
            date: formatDate(record.target.startDate, 'long'),
          })}
          testID="history.notStarted"
        />
      </ScrollView>
    );
  }

  const figures = [
    {
      value: formatNumber(pagesRead),
      caption: t('captions.pagesRead', {count: pagesRead}),
      testID: 'history.pagesRead',
    },
    {
      value: formatNumber(
        calculateDailyAverage(pagesRead, daySummaries.length),
      ),
      caption: t('captions.dailyAverage'),
      testID: 'history.dailyAverage',
    },
    {
      value: formatNumber(streak),
      caption: t('captions.streak', {count: streak}),
      testID: 'history.streak',
    },
  ];
  return (
    <DayList
      record={record}
      daySummaries={daySummaries}
      header={<FigureTiles figures={figures} />}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
});
