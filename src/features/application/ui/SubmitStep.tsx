import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useNetworkStatus} from '@/shared/api/networkStatus';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {ChoiceRow} from '@/shared/ui/ChoiceRow';
import {PageHeading} from '@/shared/ui/Headings';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {useSubmission} from '../model/useSubmission';
import {DraftSummary} from './DraftSummary';
import type {StepProps} from './StepProps';
import {SubmissionProgress} from './SubmissionProgress';

export function SubmitStep({
  header,
  draft,
  onChange,
  onDone,
}: StepProps): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application'});
  const {isOffline} = useNetworkStatus();
  const submission = useSubmission(draft, onDone);
  const [hasPressedSubmit, setHasPressedSubmit] = useState(false);
  const isConfirmed = draft.storageConfirmed && draft.deviceConfirmed;
  const idleLabel = t(submission.error ? 'evidence.retry' : 'review.submit');

  function handleSubmit(): void {
    setHasPressedSubmit(true);
    if (isConfirmed) {
      submission.submitDraft();
    }
  }

  return (
    <ScreenContainer
      header={header}
      footer={
        <>
          {hasPressedSubmit && !isConfirmed && (
            <ErrorBanner message={t('review.confirmBoth')} />
          )}
          <SubmissionProgress submission={submission} />
          <Button
            label={submission.isSubmitting ? t('review.submitting') : idleLabel}
            isDisabled={isOffline}
            isBusy={submission.isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }>
      <ScrollBody>
        <OfflineBanner message={t('offlineDraft')} />
        <PageHeading title={t('review.heading')} />
        <DraftSummary
          draft={draft}
          isLocked={submission.isSubmitting}
          onEdit={stepIndex => onChange({stepIndex})}
        />
        <ListCard>
          <ChoiceRow
            role="checkbox"
            title={t('standards.storage.title')}
            subtitle={t('standards.storage.text')}
            isChecked={draft.storageConfirmed}
            onChange={storageConfirmed => onChange({storageConfirmed})}
          />
          <ChoiceRow
            role="checkbox"
            title={t('standards.device.title')}
            subtitle={t('standards.device.text')}
            isChecked={draft.deviceConfirmed}
            onChange={deviceConfirmed => onChange({deviceConfirmed})}
          />
        </ListCard>
      </ScrollBody>
    </ScreenContainer>
  );
}
