import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {isDateInRanges, listPausedRanges} from '../../logic/progress/plans';
import {RADIUS, SPACING} from '../../styles/metrics';
import {DayHeaderRow} from './DayColumns';
import {DayRow} from './DayRow';
import {WeekChart} from './WeekChart';

/** `header`, the chart, and a virtualized table of a target's days, newest first. */
export function DayList({record, daySummaries, header}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const targetId = record.target.id;
  const days = useMemo(() => [...daySummaries].reverse(), [daySummaries]);
  const pausedRanges = useMemo(
    () => listPausedRanges(record.revisions, days[0].date),
    [days, record.revisions],
  );
  const openDay = useCallback(
    date => navigation.navigate('Day', {targetId, date}),
    [navigation, targetId],
  );
  const surfaceStyle = {backgroundColor: colors.surface};

  return (
    <FlatList
      data={days}
      keyExtractor={day => day.date}
      initialNumToRender={8}
      windowSize={3}
      renderItem={({item}) => (
        <DayRow
          summary={item}
          isPaused={isDateInRanges(item.date, pausedRanges)}
          onPress={openDay}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <WeekChart key={targetId} daySummaries={daySummaries} />
          <View style={[styles.tableTop, surfaceStyle]}>
            <DayHeaderRow />
          </View>
        </View>
      }
      ListFooterComponent={<View style={[styles.tableBottom, surfaceStyle]} />}
      contentContainerStyle={styles.content}
      testID="history.days"
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, paddingTop: SPACING.sm},
  header: {gap: SPACING.md},
  tableTop: {
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  tableBottom: {
    height: RADIUS.card,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
});
