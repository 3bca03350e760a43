import {RestartNotice} from '../../components/cards/RestartNotice';
import {TabScreen} from '../../components/layout/Screen';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {useServices} from '../../contexts/ServicesContext';
import {useLocalizer} from '../../contexts/StoreContext';
import {DataSection} from './DataSection';
import {DeliveryNotice} from './DeliveryNotice';
import {GeneralSection} from './GeneralSection';
import {PrayerSlotSection} from './PrayerSlotSection';
import {ReminderSection} from './ReminderSection';

export function SettingsScreen({navigation}) {
  const {t} = useLocalizer();
  const {device} = useServices();
  return (
    <TabScreen title={t('tabs.settings')}>
      <DeliveryNotice />
      <ReminderSection />
      <PrayerSlotSection />
      <RestartNotice />
      <GeneralSection />
      <DataSection />
      <ListCard title={t('settings.about')}>
        <ListRow
          icon="information-outline"
          title={t('app.name')}
          subtitle={t('settings.version', {version: device.getAppVersion()})}
          testID="settings.version"
        />
        <ListRow
          icon="heart-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
          testID="settings.credits"
        />
      </ListCard>
    </TabScreen>
  );
}
