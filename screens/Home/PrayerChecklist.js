import {Icon} from '../../components/graphics/Icon';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {PRAYER_ICONS} from '../../components/lists/prayerIcons';
import {
  useCommands,
  useLocalizer,
  useSelector,
  useToday,
} from '../../contexts/StoreContext';
import {selectPrayerSplit} from '../../data/store/selectors';
import {useAction} from '../../hooks/useAction';
import {isSameSlot} from '../../logic/prayers/prayerSlots';

function SlotRow({targetId, slot}) {
  const {formatSlot, formatSlotPages} = useLocalizer();
  const {setSlotChecked} = useCommands();
  const today = useToday();
  const isChecked = useSelector(state =>
    state.slotChecks.some(
      check =>
        check.targetId === targetId &&
        check.date === today &&
        isSameSlot(check, slot),
    ),
  );
  const toggleSlot = useAction(() => setSlotChecked(slot, !isChecked));

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      icon={PRAYER_ICONS[slot.key]}
      title={formatSlot(slot)}
      subtitle={formatSlotPages(slot)}
      isStruckThrough={isChecked}
      trailing={
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          color={isChecked ? 'primary' : 'outline'}
          size={26}
        />
      }
      onPress={toggleSlot}
      testID={`home.slot.${slot.key}.${slot.position}`}
    />
  );
}

export function PrayerChecklist({targetId}) {
  const {t} = useLocalizer();
  const slots = useSelector(selectPrayerSplit);
  if (slots.length === 0) {
    return null;
  }
  return (
    <ListCard title={t('home.prayersTitle')} testID="home.prayerSplit">
      {slots.map(slot => (
        <SlotRow
          key={slot.key + slot.position}
          targetId={targetId}
          slot={slot}
        />
      ))}
    </ListCard>
  );
}
