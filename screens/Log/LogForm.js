import {useState} from 'react';

import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {ErrorNotice} from '../../components/cards/Notice';
import {DiscardDialog} from '../../components/dialogs/DiscardDialog';
import {NumberField} from '../../components/inputs/NumberField';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {StackScreen} from '../../components/layout/Screen';
import {LogList} from '../../components/logs/LogList';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {useBackInterception} from '../../hooks/useBackInterception';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useSubmit} from '../../hooks/useSubmit';
import {getLastPage, INPUT_MODES} from '../../logic/logs/replayLogs';
import {LogDateCard} from './LogDateCard';
import {LogPreview} from './LogPreview';
import {SlotShortcuts} from './SlotShortcuts';
import {useLogForm} from './useLogForm';

export function LogForm({record, editedLog, initialDate, onSave}) {
  const {t, formatNumber} = useLocalizer();
  const today = useToday();
  const closeScreen = useCloseScreen();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useLogForm({record, editedLog, initialDate});
  const {inputMode, date, pageBefore, outcome} = form;
  const isNewLogToday = !editedLog && date === today;
  const isLast = pageBefore === getLastPage(record.target, record.logs);

  const {submit, fieldError, saveError, clearError} = useSubmit(() => {
    if (outcome.error) {
      throw outcome.error;
    }
    return onSave(outcome.value);
  });

  function updateFields(changes) {
    form.updateFields(changes);
    clearError();
  }

  useBackInterception(form.hasTypedText, () => setIsDiscarding(true));

  const footer = (
    <Button label={t('common.save')} onPress={submit} testID="log.save" />
  );

  return (
    <StackScreen
      title={t(editedLog ? 'log.editTitle' : 'home.logReading')}
      isModal
      footer={footer}>
      <SegmentedControl
        label={t('log.modeLabel')}
        options={INPUT_MODES.map(value => ({
          value,
          text: t(`log.modes.${value}`),
        }))}
        selectedValue={inputMode}
        onSelect={value => updateFields({inputMode: value})}
        testID="log.mode"
      />
      <Card>
        <NumberField
          label={t(`log.modes.${inputMode}`)}
          caption={t(isLast ? 'log.currentPageIs' : 'log.previousPageIs', {
            page: pageBefore,
          })}
          text={form.text}
          placeholderValue={inputMode === 'pageReached' ? pageBefore : 0}
          range={form.range}
          error={!form.dateError && fieldError}
          onChangeText={text => updateFields({text})}
          onSubmit={submit}
          testID="log.inputValue"
        />
        {isNewLogToday && (
          <SlotShortcuts
            inputMode={inputMode}
            currentPage={pageBefore}
            selectedValue={outcome.value?.entry.inputValue}
            onSelect={value => updateFields({text: formatNumber(value)})}
          />
        )}
      </Card>
      <ErrorNotice error={saveError} onRetry={submit} />
      {outcome.value && (
        <LogPreview
          target={record.target}
          outcome={outcome.value}
          isNewLogToday={isNewLogToday}
        />
      )}
      <LogDateCard
        target={record.target}
        date={date}
        error={form.dateError}
        onChange={newDate => updateFields({date: newDate})}
      />
      {!editedLog && (
        <LogList title={t('log.todayEntries')} record={record} date={today} />
      )}
      {isDiscarding && (
        <DiscardDialog
          onDiscard={closeScreen}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </StackScreen>
  );
}
