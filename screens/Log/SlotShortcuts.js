import {ChipGroup} from '../../components/inputs/ChipGroup';
import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {selectPrayerSplit} from '../../data/store/selectors';

/** One chip for each of today's slots that is not read yet. It fills in the end of that slot. */
export function SlotShortcuts({
  inputMode,
  currentPage,
  selectedValue,
  onSelect,
}) {
  const {t, formatNumber, formatSlot, joinPhrases} = useLocalizer();
  const slots = useSelector(selectPrayerSplit);

  function getShortName(slot) {
    const isAmbiguous = slots.some(
      item => item.key === slot.key && item !== slot,
    );
    return isAmbiguous ? formatSlot(slot) : t(`prayers.${slot.key}`);
  }

  const options = slots
    .filter(slot => slot.endPosition > currentPage)
    .map(slot => {
      const value =
        slot.endPosition - (inputMode === 'pagesRead' ? currentPage : 0);
      return {
        value,
        text: joinPhrases(getShortName(slot), formatNumber(value)),
        label: t('log.shortcutLabel', {
          slot: formatSlot(slot),
          page: slot.endPosition,
        }),
        testID: `log.shortcut.${slot.key}.${slot.position}`,
      };
    });
  if (options.length === 0) {
    return null;
  }
  return (
    <ChipGroup
      label={t('home.prayersTitle')}
      options={options}
      selectedValue={selectedValue}
      onSelect={onSelect}
    />
  );
}
