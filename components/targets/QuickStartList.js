import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {useRamadanPeriod} from '../../hooks/useRamadanPeriod';
import {calculateOriginalDailyTarget} from '../../logic/progress/calculateProgress';
import {getPresetPlan, listPresetKeys} from '../../logic/targets/presets';
import {ListCard} from '../lists/ListCard';
import {ListRow} from '../lists/ListRow';

const PRESET_ICONS = {
  ramadan: 'moon-waning-crescent',
  month: 'calendar-month-outline',
  year: 'sprout-outline',
};

/** The ready-made plans, each with the daily target that it gives for these pages. */
export function QuickStartList({startPage, totalPages, onSelect, testID}) {
  const {t, formatDate, formatPages, joinPhrases} = useLocalizer();
  const today = useToday();
  const ramadanPeriod = useRamadanPeriod();

  function describePreset(presetKey) {
    const plan = getPresetPlan(presetKey, {today, ramadanPeriod});
    const target = {mode: 'days', startPage, totalPages, ...plan};
    const pages = formatPages(calculateOriginalDailyTarget(target));
    return joinPhrases(
      plan.startDate > today &&
        t('quickStart.from', {date: formatDate(plan.startDate)}),
      presetKey === 'ramadan' &&
        ramadanPeriod.hasBegun &&
        t('quickStart.daysLeft', {count: ramadanPeriod.daysRemaining}),
      t('plan.pagesADay', {pages}),
    );
  }

  return (
    <ListCard title={t('quickStart.title')}>
      {listPresetKeys(ramadanPeriod).map(presetKey => (
        <ListRow
          key={presetKey}
          icon={PRESET_ICONS[presetKey]}
          title={t(`quickStart.presets.${presetKey}`, {
            year: ramadanPeriod?.year,
          })}
          subtitle={describePreset(presetKey)}
          onPress={() => onSelect(presetKey)}
          testID={`${testID}.${presetKey}`}
        />
      ))}
    </ListCard>
  );
}
