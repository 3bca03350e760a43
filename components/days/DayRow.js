import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {splitDate} from '../../logic/dates/calendarDates';
import {SPACING} from '../../styles/metrics';
import {BaseButton} from '../buttons/BaseButton';
import {Divider} from '../lists/ListCard';
import {Caption, Text} from '../text/Text';
import {FigureCell, FigureColumns} from './DayColumns';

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
  const {colors, isCompact, isLargeText} = useTheme();
  const today = useToday();
  const {date, targetPages, actualPages, difference, percent} = summary;
  const isToday = date === today;
  const {year} = splitDate(date);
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
  const cells = isPaused
    ? [
        {text: ''},
        {text: figures.actual},
        {text: t('plan.paused'), color: 'textMuted', span: 2},
      ]
    : [
        {text: figures.target},
        {text: figures.actual},
        {
          text: figures.difference,
          color: getDifferenceColor(difference, isToday),
        },
        {text: figures.percent, weight: 'bold'},
      ];

  return (
    <View style={{backgroundColor: colors.surface}}>
      <Divider />
      <BaseButton
        label={`${
          isToday ? t('common.today') : formatDate(date)
        }, ${description}`}
        onPress={() => onPress(date)}
        style={styles.row}
        testID={`history.day.${date}`}>
        <View>
          <Text weight="semiBold">
            {isToday ? t('common.today') : formatDateWithoutYear(date)}
          </Text>
          {year !== splitDate(today).year && (
            <Caption>{formatNumber(year)}</Caption>
          )}
          {isLargeText && <Caption>{description}</Caption>}
        </View>
      </BaseButton>
      {!isLargeText && (
        <FigureColumns testID={`history.dayFigures.${date}`}>
          {cells.map(({text, span, ...textProps}, index) => (
            <FigureCell key={index} span={span}>
              <Text variant={isCompact ? 'caption' : 'body'} {...textProps}>
                {text}
              </Text>
            </FigureCell>
          ))}
        </FigureColumns>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
