import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {reportUnknownParcel} from '@/entities/parcel/api/parcelApi';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {IconTile} from '@/shared/ui/IconTile';
import {Sheet} from '@/shared/ui/Sheet';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/useToast';

export function UnknownParcelSheet({
  scannedText,
  onClose,
}: {
  scannedText: string;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const report = useMutation({
    mutationFn: () => reportUnknownParcel(scannedText),
    onSuccess() {
      showToast({title: t('receive.notFound.reported')});
      onClose();
    },
  });

  return (
    <Sheet onClose={onClose}>
      <Row>
        <IconTile icon="package-variant-closed-remove" tone="error" />
        <Column fill>
          <Text role="heading" variant="title">
            {t('receive.notFound.title')}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {scannedText}
          </Text>
        </Column>
      </Row>
      <Text color="textSecondary">{t('receive.notFound.message')}</Text>
      <ErrorBanner message={report.error?.message} />
      <Button label={t('receive.notFound.scanAgain')} onPress={onClose} />
      <Button
        label={t('receive.notFound.report')}
        tone="primary"
        isBusy={report.isPending}
        onPress={report.mutate}
      />
    </Sheet>
  );
}
