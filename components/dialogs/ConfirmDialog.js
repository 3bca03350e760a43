import {useShowToast} from '../../contexts/ToastContext';
import {useSubmit} from '../../hooks/useSubmit';
import {Text} from '../text/Text';
import {ActionDialog} from './ActionDialog';

/** Asks before `onConfirm` runs. Once it has succeeded, shows `successMessage` and closes. */
export function ConfirmDialog({
  message,
  successMessage,
  onConfirm,
  onClose,
  children,
  ...props
}) {
  const showToast = useShowToast();
  const {submit, error} = useSubmit(async () => {
    await onConfirm();
    if (successMessage) {
      showToast({message: successMessage});
    }
    onClose();
  });
  return (
    <ActionDialog
      saveError={error}
      onConfirm={submit}
      onClose={onClose}
      {...props}>
      {message && (
        <Text color="textMuted" testID="dialog.message">
          {message}
        </Text>
      )}
      {children}
    </ActionDialog>
  );
}
