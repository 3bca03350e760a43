import {StyleSheet, View} from 'react-native';

import {useSubmit} from '../../hooks/useSubmit';
import {SPACING} from '../../styles/metrics';
import {ErrorNotice} from '../cards/Notice';
import {ChoiceRow} from '../lists/ChoiceRow';
import {Text} from '../text/Text';
import {BaseDialog} from './BaseDialog';

/** Saves the tapped option and closes. Each option is `{value, title, subtitle?}`. */
export function ChoiceDialog({
  title,
  message,
  options,
  selectedValue,
  onSelect,
  onClose,
}) {
  const {submit, retry, error} = useSubmit(async value => {
    await onSelect(value);
    onClose();
  });
  return (
    <BaseDialog
      title={title}
      isEdgeToEdge
      footer={error && <ErrorNotice error={error} onRetry={retry} />}
      onClose={onClose}>
      {message && (
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      )}
      <View role="radiogroup" aria-label={title}>
        {options.map(({value, ...texts}) => (
          <ChoiceRow
            key={value}
            isSelected={value === selectedValue}
            onPress={() => submit(value)}
            testID={`dialog.option.${value}`}
            {...texts}
          />
        ))}
      </View>
    </BaseDialog>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
