import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {IconButton} from '../../components/buttons/IconButton';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {DeleteTargetDialog} from '../../components/targets/DeleteTargetDialog';
import {describeTargetDates} from '../../components/targets/pastTargetText';
import {useLocalizer} from '../../contexts/StoreContext';
import {summarizePastTarget} from '../../logic/progress/summarizePastTarget';
import {ReopenDialog} from './ReopenDialog';

const STATUS_ICONS = {completed: 'check-decagram', abandoned: 'flag-outline'};

export function PastTargetCard({pastTarget, isReopenable, testID}) {
  const localizer = useLocalizer();
  const {t, formatPages, formatPercent, joinPhrases} = localizer;
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const {target, logCount} = pastTarget;
  const summary = summarizePastTarget(pastTarget);
  const {dayCount, pagesRead, overallPercent} = summary;
  const dates = describeTargetDates(localizer, target, summary);
  const figures = joinPhrases(
    formatPages(pagesRead),
    t('units.days', {count: dayCount}),
    formatPercent(overallPercent),
  );

  return (
    <>
      <ListCard>
        <ListRow
          icon={STATUS_ICONS[target.status]}
          title={t(`history.statuses.${target.status}`)}
          subtitle={`${dates}\n${figures}`}
          onPress={() =>
            navigation.navigate('PastTarget', {targetId: target.id})
          }
          controls={
            <IconButton
              icon="trash-can-outline"
              label={t('history.deletePastTarget', {dates})}
              onPress={() => setOpenDialog('delete')}
              testID={`${testID}.delete`}
            />
          }
          testID={testID}
        />
        {isReopenable && (
          <ListRow
            icon="undo-variant"
            title={t('reopen.action')}
            subtitle={t('reopen.hint')}
            onPress={() => setOpenDialog('reopen')}
            testID="history.reopen"
          />
        )}
      </ListCard>
      {openDialog === 'delete' && (
        <DeleteTargetDialog
          targetId={target.id}
          logCount={logCount}
          pagesRead={pagesRead}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'reopen' && (
        <ReopenDialog targetId={target.id} onClose={closeDialog} />
      )}
    </>
  );
}
