import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useCommands, useLocalizer, useToday} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useSubmit} from '../../hooks/useSubmit';
import {
  createEndDateChange,
  getRevisedEndDateRange,
  previewPlanChange,
  suggestEndDate,
} from '../../logic/targets/revisePlan';
import {captureValidation} from '../../logic/ValidationError';
import {SPACING} from '../../styles/metrics';
import {ActionDialog} from '../dialogs/ActionDialog';
import {DateRow} from '../inputs/DateTimeRow';
import {PlanPreviewNotice} from './PlanPreviewNotice';

/** Gives the active target a new finish date, showing the daily target that follows from it. */
export function EndDateDialog({title, record, onClose}) {
  const {t} = useLocalizer();
  const {changePlan} = useCommands();
  const showToast = useShowToast();
  const today = useToday();
  const [endDate, setEndDate] = useState(() => suggestEndDate(record, today));
  const change = createEndDateChange(endDate);
  const preview = captureValidation(() =>
    previewPlanChange(record, change, today),
  );
  const {submit, saveError} = useSubmit(async () => {
    await changePlan(change);
    showToast({message: t('plan.updated')});
    onClose();
  });

  return (
    <ActionDialog
      title={title}
      confirmLabel={t('common.save')}
      closesOnBackdropPress={false}
      isEdgeToEdge
      saveError={saveError}
      onConfirm={submit}
      onClose={onClose}>
      <DateRow
        label={t('plan.finishDate')}
        date={endDate}
        range={getRevisedEndDateRange(record.target, today)}
        today={today}
        error={preview.error}
        onChange={setEndDate}
        testID="detail.endDate"
      />
      {preview.value && (
        <View style={styles.preview}>
          <PlanPreviewNotice preview={preview.value} testID="detail.preview" />
        </View>
      )}
    </ActionDialog>
  );
}

const styles = StyleSheet.create({
  preview: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
});
