import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/text/Badge';
import {Caption, Heading} from '../../components/text/Text';
import {useLocalizer, useSelector, useToday} from '../../contexts/StoreContext';
import {selectStreak} from '../../data/store/selectors';
import {getHijriDate} from '../../logic/dates/hijri';
import {SPACING} from '../../styles/metrics';

export function HomeHeader() {
  const {t, formatDate, formatHijriDate} = useLocalizer();
  const today = useToday();
  const streak = useSelector(selectStreak);
  const adjustment = useSelector(state => state.settings.hijriAdjustment);
  const hijriDate = getHijriDate(today, adjustment);

  return (
    <View style={styles.header}>
      <View style={styles.dates}>
        <Heading testID="home.date">{formatDate(today, 'heading')}</Heading>
        {hijriDate && (
          <Caption testID="home.hijriDate">
            {formatHijriDate(hijriDate)}
          </Caption>
        )}
      </View>
      {streak > 0 && (
        <Badge
          icon="fire"
          text={t('home.streak', {count: streak})}
          testID="home.streak"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  dates: {flexShrink: 1},
});
