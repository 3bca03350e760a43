import {Card} from '../../components/cards/Card';
import {ChipGroup} from '../../components/inputs/ChipGroup';
import {DateRow} from '../../components/inputs/DateTimeRow';
import {NumberField} from '../../components/inputs/NumberField';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {ListCard} from '../../components/lists/ListCard';
import {PlanPreviewNotice} from '../../components/targets/PlanPreviewNotice';
import {Heading} from '../../components/text/Text';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {getPageAmountRange, PLANNED_DAYS_RANGE} from '../../logic/limits';
import {getEndDateRange, TARGET_MODES} from '../../logic/targets/targetDraft';

const DAY_SHORTCUTS = [7, 15, 30, 60, 365];
const PAGE_SHORTCUTS = [1, 2, 5, 10, 20];

function NumberCard({shortcuts, selectedValue, ...fieldProps}) {
  const {formatNumber} = useLocalizer();
  const {label, range, onChangeText} = fieldProps;
  return (
    <Card>
      <NumberField {...fieldProps} />
      <ChipGroup
        label={label}
        options={shortcuts
          .filter(value => value <= range.max)
          .map(value => ({value, text: formatNumber(value)}))}
        selectedValue={selectedValue}
        isFullWidth
        onSelect={value => onChangeText(formatNumber(value))}
      />
    </Card>
  );
}

export function PlanStep({setup, showsErrors, onNext}) {
  const {t} = useLocalizer();
  const today = useToday();
  const {form, validation, updateSchedule} = setup;
  const {value: plan, error} = validation.plan;

  return (
    <>
      <Heading>{t('setup.planHeading')}</Heading>
      <SegmentedControl
        label={t('setup.planHeading')}
        options={TARGET_MODES.map(value => ({
          value,
          text: t(`plan.modes.${value}`),
        }))}
        selectedValue={form.mode}
        onSelect={mode => updateSchedule({mode})}
        testID="setup.mode"
      />
      {form.mode === 'days' && (
        <NumberCard
          label={t('plan.modes.days')}
          text={form.plannedDaysText}
          range={PLANNED_DAYS_RANGE}
          error={showsErrors && error}
          shortcuts={DAY_SHORTCUTS}
          selectedValue={plan?.draft.plannedDays}
          onChangeText={plannedDaysText => updateSchedule({plannedDaysText})}
          onSubmit={onNext}
          testID="setup.plannedDays"
        />
      )}
      {form.mode === 'date' && (
        <ListCard>
          <DateRow
            label={t('plan.finishDate')}
            date={form.endDate}
            range={getEndDateRange(form.startDate)}
            today={today}
            error={error}
            onChange={endDate => updateSchedule({endDate})}
            testID="setup.endDate"
          />
        </ListCard>
      )}
      {form.mode === 'pagesPerDay' && (
        <NumberCard
          label={t('plan.modes.pagesPerDay')}
          text={form.pagesPerDayText}
          range={getPageAmountRange(validation.totalPages.value)}
          error={showsErrors && error}
          shortcuts={PAGE_SHORTCUTS}
          selectedValue={plan?.draft.pagesPerDay}
          onChangeText={pagesPerDayText => updateSchedule({pagesPerDayText})}
          onSubmit={onNext}
          testID="setup.pagesPerDay"
        />
      )}
      {plan && (
        <PlanPreviewNotice preview={plan.preview} testID="setup.livePreview" />
      )}
    </>
  );
}
