import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/shared/ui/Button';
import {PageHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {
  EVIDENCE_KINDS,
  findEvidenceError,
  type EvidenceKind,
} from '../model/evidence';
import {useEvidencePicker} from '../model/useEvidencePicker';
import {EvidenceCard} from './EvidenceCard';
import {PhotoCapture} from './PhotoCapture';
import type {StepProps} from './StepProps';

export function EvidenceStep({header, draft, onDone}: StepProps): ReactNode {
  const {t} = useTranslation();
  const [kindToPhotograph, setKindToPhotograph] = useState<EvidenceKind | null>(
    null,
  );
  const pickers = {
    storefront_photo: useEvidencePicker('storefront_photo'),
    certificate: useEvidencePicker('certificate'),
    video: useEvidencePicker('video'),
  };
  const isComplete = EVIDENCE_KINDS.every(
    kind =>
      draft.evidence[kind] && !findEvidenceError(kind, draft.evidence[kind]),
  );

  if (kindToPhotograph) {
    return (
      <PhotoCapture
        kind={kindToPhotograph}
        picker={pickers[kindToPhotograph]}
        onClose={() => setKindToPhotograph(null)}
      />
    );
  }
  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isComplete}
          onPress={onDone}
        />
      }>
      <ScrollBody>
        <PageHeading
          title={t('application.evidence.heading')}
          subtitle={t('application.evidence.intro')}
        />
        {EVIDENCE_KINDS.map(kind => (
          <EvidenceCard
            key={kind}
            kind={kind}
            evidence={draft.evidence[kind]}
            picker={pickers[kind]}
            onOpenCamera={
              kind === 'video'
                ? pickers.video.recordVideo
                : () => setKindToPhotograph(kind)
            }
          />
        ))}
      </ScrollBody>
    </ScreenContainer>
  );
}
