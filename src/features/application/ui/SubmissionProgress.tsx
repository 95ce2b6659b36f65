import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, ErrorBanner} from '@/shared/ui/Banner';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import type {Submission} from '../model/useSubmission';

export function SubmissionProgress({
  submission: {upload, error},
}: {
  submission: Submission;
}): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application.evidence'});
  if (!upload) {
    return <ErrorBanner message={error?.message} />;
  }
  const title = t(`${upload.kind}.title`).toLowerCase();
  if (error) {
    return (
      <Banner
        tone="error"
        icon="cloud-alert-outline"
        title={t('uploadFailed', {title})}
        message={error.message}
      />
    );
  }
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text color="textSecondary">{t('uploading', {title})}</Text>
        <Text variant="rowTitle">{Math.round(upload.fraction * 100)}%</Text>
      </Row>
      <ProgressBar label={t('uploading', {title})} fraction={upload.fraction} />
    </Column>
  );
}
