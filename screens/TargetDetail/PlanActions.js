import {useState} from 'react';

import {ConfirmDialog} from '../../components/dialogs/ConfirmDialog';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {EndDateDialog} from '../../components/targets/EndDateDialog';
import {ResumeDialog} from '../../components/targets/ResumeDialog';
import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {PaceDialog} from './PaceDialog';

export function PlanActions({record, progress}) {
  const {t} = useLocalizer();
  const {pauseTarget} = useCommands();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const {hasStarted, isPaused} = progress;

  const renderRow = (name, icon) => (
    <ListRow
      icon={icon}
      title={t(`detail.actions.${name}`)}
      onPress={() => setOpenDialog(name)}
      testID={`detail.${name}`}
    />
  );

  return (
    <>
      <ListCard>
        {!isPaused && renderRow('changeEndDate', 'calendar-edit')}
        {!isPaused && renderRow('changePagesPerDay', 'book-edit-outline')}
        {!isPaused && hasStarted && renderRow('pause', 'pause')}
        {isPaused && renderRow('resume', 'play')}
      </ListCard>
      {openDialog === 'changeEndDate' && (
        <EndDateDialog
          title={t('detail.actions.changeEndDate')}
          record={record}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'changePagesPerDay' && (
        <PaceDialog
          record={record}
          plan={progress.plan}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'pause' && (
        <ConfirmDialog
          title={t('pause.title')}
          message={t('pause.message')}
          confirmLabel={t('detail.actions.pause')}
          successMessage={t('pause.done')}
          onConfirm={pauseTarget}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'resume' && isPaused && (
        <ResumeDialog record={record} onClose={closeDialog} />
      )}
    </>
  );
}
