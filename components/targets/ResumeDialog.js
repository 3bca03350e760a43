import {useState} from 'react';
import {View} from 'react-native';

import {useCommands, useLocalizer, useToday} from '../../contexts/StoreContext';
import {
  listResumeOptions,
  previewPlanChange,
} from '../../logic/targets/revisePlan';
import {ConfirmDialog} from '../dialogs/ConfirmDialog';
import {ChoiceRow} from '../lists/ChoiceRow';
import {EndDateDialog} from './EndDateDialog';

/** Offers the ways to resume a paused target. If no kept date lies ahead, it asks for a new one. */
export function ResumeDialog({record, onClose}) {
  const {t, formatDailyTarget, formatDate, joinPhrases} = useLocalizer();
  const {changePlan} = useCommands();
  const today = useToday();
  const options = listResumeOptions(record, today);
  const [selectedKind, setSelectedKind] = useState(null);

  if (options.length === 0) {
    return (
      <EndDateDialog
        title={t('resume.title')}
        record={record}
        onClose={onClose}
      />
    );
  }

  const selectedOption =
    options.find(option => option.kind === selectedKind) ?? options.at(-1);

  function describeChange(change) {
    const preview = previewPlanChange(record, change, today);
    return joinPhrases(
      formatDailyTarget(preview),
      t('resume.until', {date: formatDate(preview.endDate)}),
    );
  }

  return (
    <ConfirmDialog
      title={t('resume.title')}
      confirmLabel={t('resume.confirm')}
      isEdgeToEdge
      successMessage={t('resume.done')}
      onConfirm={() => changePlan(selectedOption.change)}
      onClose={onClose}>
      <View role="radiogroup" aria-label={t('resume.title')}>
        {options.map(option => (
          <ChoiceRow
            key={option.kind}
            title={t(`resume.options.${option.kind}`)}
            subtitle={describeChange(option.change)}
            isSelected={option === selectedOption}
            onPress={() => setSelectedKind(option.kind)}
            testID={`resume.${option.kind}`}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}
