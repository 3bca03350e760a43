import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import React, {useState} from 'react';
import {Keyboard, Platform, StyleSheet} from 'react-native';

import {clock} from '../clock';
import {createDateConverter, timeConverter} from './pickerValues';

/** Returns the options that the Android dialog and the iOS component share. */
function createPickerOptions({
  mode,
  value,
  minimumValue,
  maximumValue,
  onChange,
  testID,
}) {
  const {timeZoneName, parseValue, formatValue} =
    mode === 'date' ? createDateConverter(clock.getTimeZone()) : timeConverter;

  return {
    mode,
    timeZoneName,
    value: parseValue(value),
    minimumDate: minimumValue ? parseValue(minimumValue) : undefined,
    maximumDate: maximumValue ? parseValue(maximumValue) : undefined,
    onValueChange: (_event, instant) => onChange(formatValue(instant)),
    testID,
  };
}

/** The dialog takes its language from the OS and its colours from the activity's theme. */
function AndroidDateTimeInput(props) {
  const {is24Hour, renderButton} = props;

  return renderButton(() =>
    DateTimePickerAndroid.open({...createPickerOptions(props), is24Hour}),
  );
}

function IosDateTimeInput(props) {
  const {mode, renderButton, label, locale, is24Hour, isDark, accentColor} =
    props;
  const [isOpen, setIsOpen] = useState(false);
  const hourCycle = is24Hour ? 'h23' : 'h12';

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(wasOpen => !wasOpen);
  }

  return (
    <>
      {renderButton(togglePicker)}
      {isOpen && (
        <DateTimePicker
          {...createPickerOptions(props)}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // The iOS picker has no calendar or hour-cycle prop; it reads both from the locale identifier.
          locale={`${locale}@calendar=gregorian;hours=${hourCycle}`}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={accentColor}
          accessibilityLabel={label}
          style={styles.picker}
        />
      )}
    </>
  );
}

/**
 * Renders `renderButton(onPress)` and the platform's picker behind it. `value`, `minimumValue` and
 * `maximumValue` are `YYYY-MM-DD` for mode `date`; `value` is `HH:mm` for mode `time`.
 * `locale` is a language tag without extensions, such as `ar` or `en-GB`.
 */
export const DateTimeInput = Platform.select({
  android: AndroidDateTimeInput,
  ios: IosDateTimeInput,
});

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
