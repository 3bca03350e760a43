import {useLocalizer} from '../../contexts/StoreContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Button} from '../buttons/Button';
import {Text} from '../text/Text';
import {BaseDialog} from './BaseDialog';

export function MessageDialog({title, message, onClose}) {
  const {t} = useLocalizer();
  useAnnouncement(message);
  return (
    <BaseDialog
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.ok')}
          onPress={onClose}
          testID="dialog.cancel"
        />
      }>
      <Text color="textMuted" testID="dialog.message">
        {message}
      </Text>
    </BaseDialog>
  );
}
