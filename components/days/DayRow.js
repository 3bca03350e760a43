import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {splitDate} from '../../logic/dates/calendarDates';
import {SPACING} from '../../styles/metrics';
import {BaseButton} from '../buttons/BaseButton';
import {Divider} from '../lists/ListCard';
import {Caption, Text} from '../text/Text';

function Columns({first, cells}) {
  return (
    <View style={styles.columns}>
      <View style={styles.dateCell}>{first}</View>
      {cells.map((cell, index) => (
        <View key={index} style={styles.numberCell}>
          {cell}
        </View>
      ))}
    </View>
  );
}

/** The column titles. With large text the rows name their own values instead. */
export function DayHeaderRow() {
  const {t} = useLocalizer();
  const {isLargeText} = useTheme();
  if (isLargeText) {
    return <Caption style={styles.stackedTitle}>{t('history.days')}</Caption>;
  }
  return (
    <View aria-hidden style={styles.header}>
      <Columns
        first={<Caption>{t('history.date')}</Caption>}
        cells={['target', 'read', 'difference', 'percent'].map(key => (
          <Caption key={key}>{t(`history.${key}`)}</Caption>
        ))}
      />
    </View>
  );
}

function getDifferenceColor(difference, isToday) {
  if (difference > 0) {
    return 'primaryText';
  }
  // Today is not over, so what is left of it is no shortfall yet.
  return difference < 0 && !isToday ? 'warning' : 'text';
}

export const DayRow = memo(function DayRow({summary, isPaused, onPress}) {
  const {
    t,
    formatDate,
    formatDateWithoutYear,
    formatNumber,
    formatPercent,
    formatSignedNumber,
  } = useLocalizer();
  const {colors, isLargeText} = useTheme();
  const {date, targetPages, actualPages, difference, percent} = summary;
  const today = useToday();
  const isToday = date === today;
  const {year} = splitDate(date);
  const dateText = isToday ? t('common.today') : formatDate(date);
  const figures = {
    target: formatNumber(targetPages),
    actual: formatNumber(actualPages),
    difference: formatSignedNumber(difference),
    percent: formatPercent(percent),
  };
  const description = t(
    isPaused ? 'history.pausedDay' : 'history.day',
    figures,
  );
  const dateCell = (
    <>
      <Text weight="semiBold">
        {isToday ? dateText : formatDateWithoutYear(date)}
      </Text>
      {year !== splitDate(today).year && (
        <Caption>{formatNumber(year)}</Caption>
      )}
    </>
  );
  const cells = isPaused
    ? [null, <Text key="actual">{figures.actual}</Text>, null, null]
    : [
        <Text key="target">{figures.target}</Text>,
        <Text key="actual">{figures.actual}</Text>,
        <Text key="difference" color={getDifferenceColor(difference, isToday)}>
          {figures.difference}
        </Text>,
        <Text key="percent" weight="bold">
          {figures.percent}
        </Text>,
      ];

  return (
    <View style={{backgroundColor: colors.surface}}>
      <Divider />
      <BaseButton
        label={`${dateText}, ${description}`}
        onPress={() => onPress(date)}
        style={styles.row}
        testID={`history.day.${date}`}>
        <View>
          {isLargeText ? (
            <>
              {dateCell}
              <Caption>{description}</Caption>
            </>
          ) : (
            <Columns first={dateCell} cells={cells} />
          )}
          {isPaused && !isLargeText && (
            <View style={styles.pausedLabel}>
              <Text color="textMuted">{t('plan.paused')}</Text>
            </View>
          )}
        </View>
      </BaseButton>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg, paddingVertical: 10},
  stackedTitle: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  row: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  columns: {flexDirection: 'row', alignItems: 'center'},
  dateCell: {flex: 1.25},
  numberCell: {flex: 1, alignItems: 'flex-end'},
  pausedLabel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
  },
});
