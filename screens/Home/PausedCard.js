import {Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {StatusCard} from './StatusCard';

export function PausedCard({progress}) {
  const {t, formatPages} = useLocalizer();
  return (
    <StatusCard
      icon="pause-circle-outline"
      title={t('plan.paused')}
      message={t('home.pausedMessage')}
      testID="home.paused">
      {progress.todayActualPages > 0 && (
        <Text weight="semiBold">
          {t('home.readToday', {pages: formatPages(progress.todayActualPages)})}
        </Text>
      )}
    </StatusCard>
  );
}
