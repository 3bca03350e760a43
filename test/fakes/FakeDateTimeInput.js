import {TextInput} from 'react-native';

/** A picker whose value a test types, as `YYYY-MM-DD` or `HH:mm`. */
export function FakeDateTimeInput({
  value,
  onChange,
  renderButton,
  label,
  testID,
}) {
  return (
    <>
      {renderButton(() => {})}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        testID={testID}
      />
    </>
  );
}
