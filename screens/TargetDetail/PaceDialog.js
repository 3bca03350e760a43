import {NumberDialog} from '../../components/dialogs/NumberDialog';
import {PlanPreviewNotice} from '../../components/targets/PlanPreviewNotice';
import {useCommands, useLocalizer, useToday} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {getPageAmountRange} from '../../logic/limits';
import {calculateUpcomingProgress} from '../../logic/progress/calculateProgress';
import {
  createPaceChange,
  previewPlanChange,
} from '../../logic/targets/revisePlan';

export function PaceDialog({record, plan, onClose}) {
  const {t} = useLocalizer();
  const {changePlan} = useCommands();
  const showToast = useShowToast();
  const today = useToday();

  async function savePace(pagesPerDay) {
    await changePlan(createPaceChange(pagesPerDay));
    showToast({message: t('plan.updated')});
  }

  return (
    <NumberDialog
      title={t('detail.actions.changePagesPerDay')}
      label={t('plan.modes.pagesPerDay')}
      initialValue={
        plan.pagesPerDay ?? calculateUpcomingProgress(record, today).todayTarget
      }
      range={getPageAmountRange(record.target.totalPages)}
      renderDetails={pagesPerDay =>
        pagesPerDay && (
          <PlanPreviewNotice
            preview={previewPlanChange(
              record,
              createPaceChange(pagesPerDay),
              today,
            )}
            testID="detail.preview"
          />
        )
      }
      onSave={savePace}
      onClose={onClose}
      testID="detail.pagesPerDay"
    />
  );
}
