import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Notice} from '../../components/cards/Notice';
import {ReminderDialog} from '../../components/reminders/ReminderDialog';
import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useAction} from '../../hooks/useAction';

/** Offers a reminder until the reader adds one or declines. */
export function ReminderOffer() {
  const {t} = useLocalizer();
  const navigation = useNavigation();
  const {updateSettings} = useCommands();
  const [isAdding, setIsAdding] = useState(false);
  const isOffered = useSelector(
    ({reminders, settings}) =>
      reminders.length === 0 && !settings.isReminderOfferDismissed,
  );
  const dismissOffer = useAction(() =>
    updateSettings({isReminderOfferDismissed: true}),
  );
  if (!isOffered) {
    return null;
  }

  return (
    <>
      <Notice
        icon="bell-outline"
        message={t('home.reminderOffer')}
        actions={[
          {
            label: t('reminders.add'),
            onPress: () => setIsAdding(true),
            testID: 'home.reminderOffer.add',
          },
          {
            label: t('home.declineReminder'),
            onPress: dismissOffer,
            testID: 'home.reminderOffer.dismiss',
          },
        ]}
        testID="home.reminderOffer"
      />
      {isAdding && (
        <ReminderDialog
          // Settings shows whether the new reminder can be delivered.
          onSaved={() => navigation.navigate('Settings')}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
