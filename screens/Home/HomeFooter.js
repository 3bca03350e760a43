import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ResumeDialog} from '../../components/targets/ResumeDialog';
import {useCommands, useLocalizer} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useAction} from '../../hooks/useAction';

function useDoneForToday() {
  const {t, formatPages} = useLocalizer();
  const {logRestOfToday, deleteLog} = useCommands();
  const navigation = useNavigation();
  const showToast = useShowToast();

  const undoLog = useAction(async logId => {
    await deleteLog(logId);
    showToast({message: t('deleteLog.done')});
  });

  return useAction(async () => {
    const {activeRecord} = await logRestOfToday();
    if (!activeRecord) {
      navigation.navigate('Completion');
      return;
    }
    const log = activeRecord.logs.at(-1);
    showToast({
      message: t('log.saved', {
        pages: formatPages(log.pagesRead),
        page: log.pageAfter,
      }),
      action: {label: t('common.undo'), onPress: () => undoLog(log.id)},
    });
  });
}

export function HomeFooter({record, progress}) {
  const {t} = useLocalizer();
  const {startTargetToday} = useCommands();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isResuming, setIsResuming] = useState(false);
  const logRestOfToday = useDoneForToday();
  const startToday = useAction(async () => {
    await startTargetToday();
    showToast({message: t('plan.updated')});
  });
  const {hasStarted, isPaused, isOverdue, todayPagesLeft} = progress;

  return (
    <>
      <ButtonRow>
        {!hasStarted && (
          <Button
            variant="tonal"
            label={t('home.startToday')}
            onPress={startToday}
            testID="home.startToday"
          />
        )}
        {isPaused && (
          <Button
            variant="tonal"
            icon="play"
            label={t('resume.confirm')}
            onPress={() => setIsResuming(true)}
            testID="home.resume"
          />
        )}
        {todayPagesLeft > 0 && !isOverdue && (
          <Button
            variant="tonal"
            label={t('home.doneForToday')}
            onPress={logRestOfToday}
            testID="home.doneForToday"
          />
        )}
        <Button
          icon="plus"
          label={t('home.logReading')}
          isDisabled={!hasStarted}
          onPress={() => navigation.navigate('Log')}
          testID="home.logReading"
        />
      </ButtonRow>
      {isResuming && isPaused && (
        <ResumeDialog record={record} onClose={() => setIsResuming(false)} />
      )}
    </>
  );
}
