import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {WEEK_LENGTH} from '../../logic/progress/getChartWeek';
import {SPACING} from '../../styles/metrics';
import {Text} from '../text/Text';

const CHART_HEIGHT = 130;
const BAR_GAP = 2;
const MAX_BAR_WIDTH = 15;
// Leaves room above the tallest bar for its label.
const HEADROOM_RATIO = 1.18;
const LEFT_TO_RIGHT_STYLE = {direction: 'ltr'};

/** Paired bars of target and actual pages. It runs left-to-right in every language. */
export function WeekBars({week, label}) {
  const {formatNumber, formatShortWeekday} = useLocalizer();
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / WEEK_LENGTH;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth / 3);
  const columnGap = columnWidth - 2 * barWidth - BAR_GAP;

  const bars = week.flatMap(({summary}) => [
    {
      value: summary?.targetPages ?? 0,
      frontColor: colors.chartTarget,
      spacing: BAR_GAP,
    },
    {
      value: summary?.actualPages ?? 0,
      frontColor: colors.primary,
      spacing: columnGap,
      topLabelComponent: () =>
        summary && (
          <Text
            variant="label"
            isCentered
            style={[styles.barLabel, {width: columnWidth}]}>
            {formatNumber(summary.actualPages)}
          </Text>
        ),
    },
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.chart, LEFT_TO_RIGHT_STYLE]}
      testID="history.chart">
      <View style={[styles.bars, {paddingHorizontal: columnGap / 2}]}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width - columnGap / 2}
            height={CHART_HEIGHT}
            maxValue={
              Math.max(1, ...bars.map(bar => bar.value)) * HEADROOM_RATIO
            }
            barWidth={barWidth}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={styles.weekdays}>
        {week.map(({date}) => (
          <Text
            key={date}
            variant="label"
            weight="regular"
            color="textMuted"
            isCentered
            style={styles.weekday}>
            {formatShortWeekday(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {marginHorizontal: SPACING.sm},
  bars: {height: CHART_HEIGHT + SPACING.lg, pointerEvents: 'none'},
  barLabel: {flexShrink: 0},
  weekdays: {flexDirection: 'row'},
  weekday: {flex: 1},
});
