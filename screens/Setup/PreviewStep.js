import {View} from 'react-native';

import {Notice} from '../../components/cards/Notice';
import {SummaryCard} from '../../components/cards/SummaryCard';
import {PrayerSplitPreview} from '../../components/targets/PrayerSplitPreview';
import {Caption, Text} from '../../components/text/Text';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {RamadanOptions} from './RamadanOptions';

export function PreviewStep({setup, replacedRecord}) {
  const {t, formatDate, formatNumber} = useLocalizer();
  const today = useToday();
  const {draft, preview} = setup.validation.plan.value;
  const {dailyTarget, dayCount, endDate, earlyFinishDate} = preview;
  const isBackdated = draft.startDate < today;
  const isFuture = draft.startDate > today;
  const startDateText = formatDate(draft.startDate, 'long');

  const figures = [
    {
      value: t('format.range', {
        first: draft.startPage,
        last: draft.totalPages,
      }),
      caption: t('captions.pageRange'),
    },
    {
      value: formatNumber(dayCount),
      caption: t('captions.days', {count: dayCount}),
      testID: 'setup.dayCount',
    },
    {
      value: formatDate(endDate),
      caption: t(
        draft.mode === 'pagesPerDay'
          ? 'captions.estimatedFinish'
          : 'captions.finishDate',
      ),
      testID: 'setup.finishDate',
    },
  ];

  return (
    <>
      <SummaryCard figures={figures}>
        <View accessible>
          <Text
            variant="hero"
            color="onSummary"
            isCentered
            testID="setup.dailyTarget">
            {formatNumber(dailyTarget)}
          </Text>
          <Caption color="onSummaryMuted" isCentered>
            {t(isBackdated ? 'captions.pagesToday' : 'captions.pagesADay', {
              count: dailyTarget,
            })}
          </Caption>
        </View>
      </SummaryCard>
      {isFuture && (
        <Notice
          tone={replacedRecord ? 'warning' : 'info'}
          icon="calendar-clock-outline"
          message={t(
            replacedRecord ? 'setup.futureReplacement' : 'setup.startsOn',
            {
              date: startDateText,
            },
          )}
          testID="setup.futureNotice"
        />
      )}
      {isBackdated && (
        <Notice
          icon="history"
          message={t('setup.startedOn', {date: startDateText})}
          testID="setup.backdatedNotice"
        />
      )}
      {earlyFinishDate && (
        <Notice
          icon="flag-checkered"
          message={t('plan.finishesEarly', {
            date: formatDate(earlyFinishDate, 'long'),
          })}
          testID="setup.earlyFinishNotice"
        />
      )}
      {setup.form.ramadanOptions && (
        <RamadanOptions
          options={setup.form.ramadanOptions}
          onChange={options => setup.applyPreset('ramadan', options)}
        />
      )}
      <PrayerSplitPreview
        title={t(isBackdated ? 'common.today' : 'plan.firstDay')}
        targetPages={dailyTarget}
        startPosition={draft.startPage - 1}
      />
    </>
  );
}
