import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Button} from '../../components/buttons/Button';
import {EndDateDialog} from '../../components/targets/EndDateDialog';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {countDays} from '../../logic/dates/calendarDates';
import {getNextPage} from '../../logic/pages';
import {StatusCard} from './StatusCard';

export function OverdueCard({record, progress}) {
  const {t, formatPages} = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const [isExtending, setIsExtending] = useState(false);

  function openRestart() {
    navigation.navigate('Setup', {
      startPage: getNextPage(progress.currentPage),
      totalPages: record.target.totalPages,
    });
  }

  return (
    <StatusCard
      icon="calendar-alert"
      color="danger"
      title={t('home.overdueTitle', {
        count: countDays(progress.endDate, today) - 1,
      })}
      message={t('home.overdueMessage', {
        pages: formatPages(progress.pagesRemaining),
      })}
      testID="home.overdue">
      <Button
        label={t('home.extendEndDate')}
        onPress={() => setIsExtending(true)}
        testID="home.extendEndDate"
      />
      <Button
        variant="tonal"
        label={t('home.restart')}
        onPress={openRestart}
        testID="home.restart"
      />
      {isExtending && (
        <EndDateDialog
          title={t('home.extendEndDate')}
          record={record}
          onClose={() => setIsExtending(false)}
        />
      )}
    </StatusCard>
  );
}
