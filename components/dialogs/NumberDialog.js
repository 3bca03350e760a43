import {useState} from 'react';

import {useLocalizer} from '../../contexts/StoreContext';
import {useSubmit} from '../../hooks/useSubmit';
import {parseNumber} from '../../logic/input/parseNumber';
import {captureValidation} from '../../logic/ValidationError';
import {NumberField} from '../inputs/NumberField';
import {ActionDialog} from './ActionDialog';

/** Edits one number. `renderDetails(value)` gets undefined while the text is invalid. */
export function NumberDialog({
  title,
  label,
  initialValue,
  range,
  renderDetails,
  onSave,
  onClose,
  testID,
}) {
  const {t, formatNumber} = useLocalizer();
  const [text, setText] = useState(formatNumber(initialValue));
  const {submit, fieldError, saveError, clearError} = useSubmit(async () => {
    await onSave(parseNumber(text, range));
    onClose();
  });
  const {value} = captureValidation(() => parseNumber(text, range));

  return (
    <ActionDialog
      title={title}
      confirmLabel={t('common.save')}
      closesOnBackdropPress={false}
      saveError={saveError}
      onConfirm={submit}
      onClose={onClose}>
      <NumberField
        label={label}
        text={text}
        range={range}
        error={fieldError}
        onChangeText={newText => {
          setText(newText);
          clearError();
        }}
        onSubmit={submit}
        testID={testID}
      />
      {renderDetails(value)}
    </ActionDialog>
  );
}
