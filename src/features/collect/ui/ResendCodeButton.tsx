import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {resendCollectionCode} from '@/entities/parcel/api/parcelApi';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';
import {maskNumber} from '@/shared/lib/text';
import {ErrorBanner} from '@/shared/ui/Banner';
import {TextButton} from '@/shared/ui/Button';
import {useToast} from '@/shared/ui/useToast';

export function ResendCodeButton({
  parcel,
}: {
  parcel: Schemas['Parcel'];
}): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const canWrite = useCanWrite();
  const [requestId, setRequestId] = useState(createRequestId);
  const resend = useMutation({
    mutationFn: () => resendCollectionCode(parcel.id, requestId),
    onSuccess() {
      setRequestId(createRequestId());
      showToast({
        title: t('collect.resent', {phone: maskNumber(parcel.recipientPhone)}),
      });
    },
  });

  return (
    <>
      <TextButton
        label={t('collect.resend')}
        icon="message-text-outline"
        isDisabled={!canWrite || resend.isPending}
        onPress={resend.mutate}
      />
      <ErrorBanner message={resend.error?.message} />
    </>
  );
}
