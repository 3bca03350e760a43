import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {BaseButton} from '../../components/buttons/BaseButton';
import {SummaryCard} from '../../components/cards/SummaryCard';
import {Icon} from '../../components/graphics/Icon';
import {Caption, Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {countDays} from '../../logic/dates/calendarDates';
import {getNextPage} from '../../logic/pages';
import {getPagePosition} from '../../logic/quran/positions';
import {RADIUS, SPACING} from '../../styles/metrics';
import {ProgressRing} from './ProgressRing';

function listFigures({t, formatDate, formatNumber}, target, progress) {
  const {pagesRemaining, daysRemaining, endDate, hasStarted, plan} = progress;
  const pagesFigure = {
    value: formatNumber(pagesRemaining),
    caption: t('captions.pagesLeft', {count: pagesRemaining}),
    testID: 'home.pagesRemaining',
  };
  if (progress.isPaused) {
    return [
      pagesFigure,
      {
        value: formatDate(plan.effectiveDate),
        caption: t('captions.pausedSince'),
      },
    ];
  }
  const dayCount = hasStarted
    ? daysRemaining
    : countDays(target.startDate, endDate);
  return [
    pagesFigure,
    {
      value: formatNumber(dayCount),
      caption: t(hasStarted ? 'captions.daysLeft' : 'captions.days', {
        count: dayCount,
      }),
      testID: 'home.daysRemaining',
    },
    {
      value: formatDate(endDate),
      caption: t(
        plan.mode === 'pagesPerDay'
          ? 'captions.estimatedFinish'
          : 'captions.finishDate',
      ),
      testID: 'home.endDate',
    },
  ];
}

export function TargetCard({target, progress}) {
  const localizer = useLocalizer();
  const {t, formatNumber, formatPercent, formatPosition} = localizer;
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const {currentPage, overallPercent} = progress;
  const {totalPages} = target;
  const position = getPagePosition(getNextPage(currentPage), totalPages);
  const nextText =
    position && t('home.next', {position: formatPosition(position)});
  const figures = listFigures(localizer, target, progress);
  const label = [
    t('home.targetCardLabel', {
      page: currentPage,
      totalPages,
      percent: formatPercent(overallPercent),
    }),
    nextText,
    ...figures.map(figure => `${figure.value} ${figure.caption}`),
  ];

  return (
    <BaseButton
      label={label.filter(Boolean).join(', ')}
      accessibilityHint={t('home.targetCardHint')}
      onPress={() => navigation.navigate('TargetDetail')}
      style={styles.button}
      testID="home.targetCard">
      <SummaryCard figures={figures}>
        <View style={[styles.lead, !isLargeText && styles.row]}>
          <ProgressRing percent={overallPercent} />
          <View
            style={[styles.row, isLargeText ? styles.stretched : styles.fill]}>
            <View style={styles.fill}>
              <Caption color="onSummaryMuted">{t('home.currentPage')}</Caption>
              <View style={styles.pageLine}>
                <Text
                  variant="display"
                  color="onSummary"
                  testID="home.currentPage">
                  {formatNumber(currentPage)}
                </Text>
                <Text color="onSummaryMuted">
                  {t('home.ofTotal', {totalPages})}
                </Text>
              </View>
              {nextText && (
                <Caption color="onSummaryMuted" testID="home.nextPosition">
                  {nextText}
                </Caption>
              )}
            </View>
            <Icon name="chevron-right" color="onSummaryMuted" />
          </View>
        </View>
      </SummaryCard>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS.card},
  lead: {alignItems: 'center', gap: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  stretched: {alignSelf: 'stretch'},
  pageLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
