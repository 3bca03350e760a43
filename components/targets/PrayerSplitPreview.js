import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {splitAcrossPrayers} from '../../logic/prayers/prayerSlots';
import {ListCard} from '../lists/ListCard';
import {ListRow} from '../lists/ListRow';
import {PRAYER_ICONS} from '../lists/prayerIcons';
import {Text} from '../text/Text';

/** The split of a day that has not begun, so its rows have no checkboxes. */
export function PrayerSplitPreview({title, targetPages, startPosition}) {
  const {formatPageRange, formatPages, formatSlot, formatSlotPages} =
    useLocalizer();
  const {isLargeText} = useTheme();
  const prayerSlots = useSelector(state => state.prayerSlots);
  const slots = splitAcrossPrayers(targetPages, startPosition, prayerSlots);
  if (slots.length === 0) {
    return null;
  }
  return (
    <ListCard title={title} testID="prayerSplitPreview">
      {slots.map(slot => (
        <ListRow
          key={slot.endPosition}
          icon={PRAYER_ICONS[slot.key]}
          title={formatSlot(slot)}
          subtitle={isLargeText ? formatSlotPages(slot) : formatPageRange(slot)}
          trailing={
            !isLargeText && (
              <Text weight="semiBold">{formatPages(slot.pages)}</Text>
            )
          }
        />
      ))}
    </ListCard>
  );
}
