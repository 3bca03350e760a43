import {useSubmit} from '../../hooks/useSubmit';
import {Text} from '../text/Text';
import {ActionDialog} from './ActionDialog';

/** Asks before `onConfirm` runs, and closes once it has succeeded. */
export function ConfirmDialog({
  message,
  onConfirm,
  onClose,
  children,
  ...props
}) {
  const {submit, error} = useSubmit(async () => {
    await onConfirm();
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
