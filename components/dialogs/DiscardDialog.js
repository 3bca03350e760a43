import {useLocalizer} from '../../contexts/StoreContext';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before a form with typed input closes. */
export function DiscardDialog({onDiscard, onClose}) {
  const {t} = useLocalizer();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.keepEditing')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
