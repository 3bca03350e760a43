import {useLocalizer} from '../../contexts/StoreContext';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {ErrorNotice} from '../cards/Notice';
import {BaseDialog} from './BaseDialog';

/** A dialog with Cancel and a confirm button, which becomes the retry after a failed save. */
export function ActionDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  saveError,
  onConfirm,
  onClose,
  ...props
}) {
  const {t} = useLocalizer();
  const footer = (
    <>
      <ErrorNotice error={saveError} />
      <ButtonRow>
        <Button
          variant="tonal"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
          testID="dialog.cancel"
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={saveError ? t('common.retry') : confirmLabel}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
          testID="dialog.confirm"
        />
      </ButtonRow>
    </>
  );
  return <BaseDialog footer={footer} onClose={onClose} {...props} />;
}
