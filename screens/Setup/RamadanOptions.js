import {Card} from '../../components/cards/Card';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {Stepper} from '../../components/inputs/Stepper';
import {SectionTitle} from '../../components/lists/ListCard';
import {Caption, Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {useRamadanPeriod} from '../../hooks/useRamadanPeriod';
import {KHATAM_COUNTS} from '../../logic/targets/ramadanPlan';

export function RamadanOptions({options, onChange}) {
  const {t} = useLocalizer();
  const period = useRamadanPeriod();
  const {khatamCount, spareDayCount} = options;

  return (
    <>
      <SectionTitle>
        {t('quickStart.presets.ramadan', {year: period.year})}
      </SectionTitle>
      <Card>
        <SegmentedControl
          label={t('ramadan.khatamLabel')}
          options={KHATAM_COUNTS.map(count => ({
            value: count,
            text: t('ramadan.khatams', {count}),
          }))}
          selectedValue={khatamCount}
          onSelect={count => onChange({...options, khatamCount: count})}
          testID="setup.khatamCount"
        />
        {khatamCount > 1 && (
          <Caption isCentered>{t('ramadan.khatamHint')}</Caption>
        )}
        <Stepper
          label={t('ramadan.spareDaysLabel')}
          value={spareDayCount}
          range={{min: 0, max: period.maxSpareDayCount}}
          onChange={count => onChange({...options, spareDayCount: count})}
          testID="setup.spareDayCount">
          <Text weight="bold" isCentered testID="setup.spareDayCount">
            {t('ramadan.spareDays', {count: spareDayCount})}
          </Text>
        </Stepper>
        <Caption isCentered>{t('ramadan.spareDaysHint')}</Caption>
      </Card>
    </>
  );
}
