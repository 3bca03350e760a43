import {PrayerSplitPreview} from '../../components/targets/PrayerSplitPreview';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {countDays} from '../../logic/dates/calendarDates';
import {calculateUpcomingProgress} from '../../logic/progress/calculateProgress';
import {StatusCard} from './StatusCard';

export function NotStartedSection({record}) {
  const {t, formatDate, formatPages} = useLocalizer();
  const today = useToday();
  const {startDate} = record.target;
  const firstDay = calculateUpcomingProgress(record, today);
  return (
    <>
      <StatusCard
        icon="calendar-clock-outline"
        title={t('home.startsIn', {count: countDays(today, startDate) - 1})}
        message={t('home.firstDayMessage', {
          date: formatDate(startDate, 'long'),
          pages: formatPages(firstDay.todayTarget),
        })}
        testID="home.notStarted"
      />
      <PrayerSplitPreview
        title={t('plan.firstDay')}
        targetPages={firstDay.todayTarget}
        startPosition={firstDay.todayStartPage}
      />
    </>
  );
}
