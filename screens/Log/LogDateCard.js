import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../components/inputs/ChipGroup';
import {DateRow} from '../../components/inputs/DateTimeRow';
import {ListCard} from '../../components/lists/ListCard';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {addDays} from '../../logic/dates/calendarDates';
import {getLogDateRange} from '../../logic/logs/changeLogs';
import {SPACING} from '../../styles/metrics';

export function LogDateCard({target, date, error, onChange}) {
  const {t} = useLocalizer();
  const today = useToday();
  const yesterday = addDays(today, -1);
  return (
    <ListCard>
      <View>
        <DateRow
          label={t('log.readOn')}
          date={date}
          range={getLogDateRange(target, today)}
          today={today}
          error={error}
          onChange={onChange}
          testID="log.date"
        />
        {yesterday >= target.startDate && (
          <View style={styles.shortcuts}>
            <ChipGroup
              label={t('log.readOn')}
              options={[
                {
                  value: yesterday,
                  text: t('common.yesterday'),
                  testID: 'log.date.yesterday',
                },
                {
                  value: today,
                  text: t('common.today'),
                  testID: 'log.date.today',
                },
              ]}
              selectedValue={date}
              onSelect={onChange}
              isFullWidth
            />
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  shortcuts: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
