import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {ScreenProps} from '@/shared/navigation/routes';
import {LeaveGuard} from '@/shared/ui/LeaveGuard';
import {StepHeader} from '@/shared/ui/StepHeader';

import {useDraftStore} from '../model/DraftProvider';
import {EvidenceStep} from './EvidenceStep';
import {HoursStep} from './HoursStep';
import {ShopStep} from './ShopStep';
import {SubmitStep} from './SubmitStep';

const STEPS = [ShopStep, HoursStep, EvidenceStep, SubmitStep];

export function ApplicationFormScreen({
  navigation,
}: ScreenProps<'ApplicationForm'>): ReactNode {
  const {t} = useTranslation();
  const {draft, updateDraft} = useStore(useDraftStore());
  // Submitting discards the draft while this screen is closing.
  if (!draft) {
    return null;
  }
  const {stepIndex} = draft;
  const Step = STEPS[stepIndex] ?? ShopStep;

  return (
    <>
      <Step
        header={
          <StepHeader
            title={t('application.formTitle')}
            stepIndex={stepIndex}
            stepCount={STEPS.length}
          />
        }
        draft={draft}
        onChange={updateDraft}
        onDone={
          Step === SubmitStep
            ? navigation.popToTop
            : () => updateDraft({stepIndex: stepIndex + 1})
        }
      />
      <LeaveGuard
        onStepBack={
          stepIndex > 0
            ? () => updateDraft({stepIndex: stepIndex - 1})
            : undefined
        }
      />
    </>
  );
}
