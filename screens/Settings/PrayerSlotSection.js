import {StyleSheet, View} from 'react-native';

import {Switch, SWITCH_WIDTH} from '../../components/inputs/Switch';
import {ListCard} from '../../components/lists/ListCard';
import {Text} from '../../components/text/Text';
import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useAction} from '../../hooks/useAction';
import {PRAYER_KEYS, SLOT_POSITIONS} from '../../logic/prayers/prayerSlots';
import {SPACING} from '../../styles/metrics';

function SlotSwitch({slot}) {
  const {formatSlot} = useLocalizer();
  const {setPrayerSlotEnabled} = useCommands();
  const setEnabled = useAction(enabled => setPrayerSlotEnabled(slot, enabled));
  return (
    <View style={styles.column}>
      <Switch
        label={formatSlot(slot)}
        value={slot.enabled}
        onChange={setEnabled}
        testID={`settings.slot.${slot.key}.${slot.position}`}
      />
    </View>
  );
}

export function PrayerSlotSection() {
  const {t} = useLocalizer();
  const slots = useSelector(state => state.prayerSlots);
  return (
    <ListCard title={t('settings.prayerSlots')}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {SLOT_POSITIONS.map(position => (
          <View key={position} style={styles.column}>
            <Text variant="label" weight="regular" color="textMuted">
              {t(`settings.slotPositions.${position}`)}
            </Text>
          </View>
        ))}
      </View>
      {PRAYER_KEYS.map(key => (
        <View key={key} style={styles.row}>
          <Text weight="semiBold" style={styles.name}>
            {t(`prayers.${key}`)}
          </Text>
          {slots
            .filter(slot => slot.key === key)
            .map(slot => (
              <SlotSwitch key={slot.position} slot={slot} />
            ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  header: {paddingVertical: SPACING.sm},
  name: {flex: 1},
  column: {width: SWITCH_WIDTH, alignItems: 'center'},
});
