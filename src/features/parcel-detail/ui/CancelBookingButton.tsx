import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {cancelParcel} from '@/entities/parcel/api/parcelApi';
import {useParcelMutation} from '@/entities/parcel/model/parcelQueries';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

export function CancelBookingButton({
  parcel,
}: {
  parcel: Schemas['Parcel'];
}): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const cancellation = useParcelMutation(cancelParcel);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('parcel.detail.cancel')}
        tone="error"
        isDisabled={!canWrite}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('parcel.detail.cancelTitle')}
          message={t('parcel.detail.cancelMessage', {
            price: formatMoney(parcel.price),
            sender: parcel.senderName,
            earning: formatMoney(parcel.earning.amount),
          })}
          confirmButton={{
            label: t('parcel.detail.cancelConfirm'),
            tone: 'error',
            isBusy: cancellation.isPending,
            onPress: () => cancellation.mutate(parcel.id),
          }}
          cancelLabel={t('parcel.detail.cancelDismiss')}
          error={cancellation.error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
