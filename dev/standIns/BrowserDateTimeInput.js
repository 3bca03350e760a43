import {View} from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  border: 0,
  padding: 0,
  cursor: 'pointer',
};

/** Lays the browser's own date or time input invisibly over the app's button. */
export function BrowserDateTimeInput({
  mode,
  value,
  minimumValue,
  maximumValue,
  onChange,
  renderButton,
  label,
  testID,
}) {
  const openPicker = () =>
    document.querySelector(`[data-testid="${testID}"]`).showPicker();
  return (
    <View>
      {renderButton(openPicker)}
      <input
        type={mode}
        aria-label={label}
        data-testid={testID}
        value={value}
        min={minimumValue}
        max={maximumValue}
        onClick={openPicker}
        // A phone's picker only ever gives a whole value with a four-digit year.
        onChange={event =>
          /^(\d{2}:|[12]\d{3}-)/.test(event.target.value) &&
          onChange(event.target.value)
        }
        style={INPUT_STYLE}
      />
    </View>
  );
}
