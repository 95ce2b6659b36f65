import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import {CameraOffCard} from '@/shared/camera/CameraOffCard';
import {useScanFeedback} from '@/shared/camera/useScanFeedback';
import {Scanner} from '@/shared/camera/Scanner';
import {useCamera} from '@/shared/camera/useCamera';
import {ListHeader} from '@/shared/ui/PagedList';

export function LabelScanner({
  onScan,
}: {
  onScan(trackingCode: string): void;
}): ReactNode {
  const {t} = useTranslation();
  const camera = useCamera();
  const {lastOutcome, reportOutcome} = useScanFeedback();

  function handleScan(text: string): void {
    const trackingCode = normalizeTrackingCode(text);
    reportOutcome(trackingCode ? 'accepted' : 'refused');
    if (trackingCode) {
      onScan(trackingCode);
    }
  }

  if (!camera.isAvailable) {
    return (
      <ListHeader>
        <CameraOffCard
          camera={camera}
          alternative={t('parcel.trackingCode.canType')}
        />
      </ListHeader>
    );
  }
  return (
    <Scanner
      camera={camera}
      hint={t(lastOutcome ? 'receive.notFound.title' : 'receive.scanHint')}
      outcome={lastOutcome}
      onScan={handleScan}
    />
  );
}
