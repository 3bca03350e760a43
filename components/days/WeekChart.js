import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {countWeeks, getChartWeek} from '../../logic/progress/getChartWeek';
import {SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';
import {Card} from '../cards/Card';
import {Caption, Text} from '../text/Text';
import {WeekBars} from './WeekBars';

function LegendItem({color, text}) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
      <Caption>{text}</Caption>
    </View>
  );
}

/** Target against actual, a week at a time. */
export function WeekChart({daySummaries}) {
  const {t, formatDate, formatDateRange} = useLocalizer();
  const {colors, isRightToLeft} = useTheme();
  const [weeksBack, setWeeksBack] = useState(0);
  const week = getChartWeek(daySummaries, weeksBack);
  const description = week
    .filter(day => day.summary)
    .map(({date, summary}) =>
      t('history.chartDay', {
        date: formatDate(date, 'long'),
        target: summary.targetPages,
        actual: summary.actualPages,
      }),
    );

  const previousButton = {
    label: t('history.previousWeek'),
    isDisabled: weeksBack >= countWeeks(daySummaries) - 1,
    onPress: () => setWeeksBack(weeksBack + 1),
    testID: 'history.previousWeek',
  };
  const nextButton = {
    label: t('history.nextWeek'),
    isDisabled: weeksBack === 0,
    onPress: () => setWeeksBack(weeksBack - 1),
    testID: 'history.nextWeek',
  };
  // The bars run left-to-right in every language, so the previous week is always on the left.
  const [startButton, endButton] = isRightToLeft
    ? [nextButton, previousButton]
    : [previousButton, nextButton];

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text weight="semiBold" testID="history.weekRange">
            {formatDateRange(week[0].date, week.at(-1).date)}
          </Text>
          <View aria-hidden style={styles.legend}>
            <LegendItem color={colors.chartTarget} text={t('history.target')} />
            <LegendItem color={colors.primary} text={t('history.read')} />
          </View>
        </View>
        <IconButton icon="chevron-left" color="primaryText" {...startButton} />
        <IconButton icon="chevron-right" color="primaryText" {...endButton} />
      </View>
      <WeekBars
        week={week}
        label={[t('history.chartTitle'), ...description].join(' ')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.md},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  titles: {flex: 1, gap: 2},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
