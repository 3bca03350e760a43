import {StyleSheet, View} from 'react-native';

import {useServices} from '../../contexts/ServicesContext';
import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {getLaterDate} from '../../logic/dates/calendarDates';
import {parseTime, serializeTime} from '../../logic/dates/localTime';
import {SPACING} from '../../styles/metrics';
import {ListRow} from '../lists/ListRow';
import {ErrorText} from '../text/ErrorText';
import {Text} from '../text/Text';

function PickerRow({
  icon,
  label,
  valueText,
  isValueLarge,
  error,
  testID,
  ...props
}) {
  const {DateTimeInput} = useServices();
  const {languageCode, uses24HourClock, formatError} = useLocalizer();
  const {colors, isDark} = useTheme();
  return (
    <View>
      <DateTimeInput
        label={label}
        locale={languageCode}
        is24Hour={uses24HourClock}
        isDark={isDark}
        accentColor={colors.primary}
        testID={testID}
        renderButton={onPress => (
          <ListRow
            icon={icon}
            title={label}
            label={`${label}, ${valueText}`}
            subtitle={!isValueLarge && valueText}
            trailing={
              isValueLarge ? (
                <Text variant="figure" color="primaryText">
                  {valueText}
                </Text>
              ) : undefined
            }
            onPress={onPress}
            testID={`${testID}.button`}
          />
        )}
        {...props}
      />
      {error && (
        <View style={styles.error}>
          <ErrorText message={formatError(error)} testID={`${testID}.error`} />
        </View>
      )}
    </View>
  );
}

/** A row that opens the platform's date picker. `range` is `{minDate, maxDate}`. */
export function DateRow({date, range, today, ...props}) {
  const {t, formatDate} = useLocalizer();
  return (
    <PickerRow
      mode="date"
      icon="calendar-outline"
      value={date}
      valueText={date === today ? t('common.today') : formatDate(date, 'long')}
      minimumValue={range.minDate}
      // The native picker throws on an empty range, which a clock set back can produce.
      maximumValue={getLaterDate(range.minDate, range.maxDate)}
      {...props}
    />
  );
}

/** A row that opens the platform's time picker. `time` is `{hour, minute}`. */
export function TimeRow({time, onChange, ...props}) {
  const {formatTime} = useLocalizer();
  return (
    <PickerRow
      mode="time"
      icon="clock-outline"
      value={serializeTime(time)}
      valueText={formatTime(time)}
      isValueLarge
      onChange={value => onChange(parseTime(value))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
