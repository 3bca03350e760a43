import {useState} from 'react';
import {Keyboard} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ErrorNotice} from '../../components/cards/Notice';
import {DiscardDialog} from '../../components/dialogs/DiscardDialog';
import {StackScreen} from '../../components/layout/Screen';
import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useBackInterception} from '../../hooks/useBackInterception';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useSubmit} from '../../hooks/useSubmit';
import {PagesStep} from './PagesStep';
import {PlanStep} from './PlanStep';
import {PreviewStep} from './PreviewStep';
import {ReplaceTargetDialog} from './ReplaceTargetDialog';
import {StepIndicator} from './StepIndicator';
import {useSetupForm} from './useSetupForm';

const STEPS = [PagesStep, PlanStep, PreviewStep];
const PREVIEW_INDEX = STEPS.length - 1;

function getLastReachableIndex({plan}) {
  if (!plan) {
    return 0;
  }
  return plan.error ? 1 : PREVIEW_INDEX;
}

export function SetupScreen({navigation, route}) {
  const {t} = useLocalizer();
  const {createTarget} = useCommands();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const activeRecord = useSelector(state => state.activeRecord);
  // The target that Save replaces. It must not become the new one while the screen closes.
  const [replacedRecord] = useState(activeRecord);
  const parameters = route.params ?? {};
  const setup = useSetupForm(parameters);
  const initialIndex = parameters.presetKey ? PREVIEW_INDEX : 0;
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [rejectedIndex, setRejectedIndex] = useState(null);
  const [openDialog, setOpenDialog] = useState(null);
  const lastReachableIndex = getLastReachableIndex(setup.validation);
  const stepIndex = Math.min(requestedIndex, lastReachableIndex);
  const Step = STEPS[stepIndex];

  function goToStep(index) {
    const isReachable = index <= lastReachableIndex;
    setRejectedIndex(isReachable ? null : stepIndex);
    setRequestedIndex(isReachable ? index : stepIndex);
    if (isReachable) {
      Keyboard.dismiss();
    }
  }

  async function saveTarget() {
    await createTarget(setup.validation.plan.value.draft);
    showToast({message: t('setup.saved')});
    navigation.popTo('Tabs', {screen: 'Home'});
  }

  const {submit, error} = useSubmit(saveTarget);

  // Going back from the step on which Setup opened closes it.
  useBackInterception(
    (stepIndex > 0 && stepIndex !== initialIndex) || setup.isEdited,
    () => (stepIndex > 0 ? goToStep(stepIndex - 1) : setOpenDialog('discard')),
  );

  const footer = (
    <ButtonRow>
      {stepIndex > 0 && (
        <Button
          variant="tonal"
          label={t('common.back')}
          onPress={() => goToStep(stepIndex - 1)}
          testID="setup.back"
        />
      )}
      {stepIndex < PREVIEW_INDEX ? (
        <Button
          label={t('common.next')}
          onPress={() => goToStep(stepIndex + 1)}
          testID="setup.next"
        />
      ) : (
        <Button
          label={t('common.save')}
          onPress={replacedRecord ? () => setOpenDialog('replace') : submit}
          testID="setup.save"
        />
      )}
    </ButtonRow>
  );

  return (
    <StackScreen title={t('setup.title')} footer={footer} scrollKey={stepIndex}>
      <StepIndicator stepNumber={stepIndex + 1} stepCount={STEPS.length} />
      {stepIndex === PREVIEW_INDEX && (
        <ErrorNotice error={error} onRetry={submit} />
      )}
      <Step
        setup={setup}
        replacedRecord={replacedRecord}
        showsErrors={rejectedIndex === stepIndex || requestedIndex > stepIndex}
        onNext={() => goToStep(stepIndex + 1)}
        onSelectPreset={presetKey => {
          setup.applyPreset(presetKey);
          setRequestedIndex(PREVIEW_INDEX);
          Keyboard.dismiss();
        }}
      />
      {openDialog === 'replace' && stepIndex === PREVIEW_INDEX && (
        <ReplaceTargetDialog
          record={replacedRecord}
          draft={setup.validation.plan.value.draft}
          onConfirm={saveTarget}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'discard' && (
        <DiscardDialog
          onDiscard={closeScreen}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </StackScreen>
  );
}
