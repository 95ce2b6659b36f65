import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import {
  scanPickupParcel,
  undoPickupScan,
} from '@/entities/pickup/api/pickupApi';
import {storePickupParcel} from '@/entities/pickup/model/pickupQueries';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {
  useScanFeedback,
  type ScanOutcome,
} from '@/shared/camera/useScanFeedback';

interface PickupScanning {
  lastOutcome: ScanOutcome | undefined;
  /** The latest scan that is not on the pickup. It stays, so that the next scan cannot hide it. */
  skippedText: string | undefined;
  error: Error | null;
  submitScan(text: string): void;
  undoScan(trackingCode: string): void;
}

export function usePickupScanning(pickup: Schemas['Pickup']): PickupScanning {
  const queryClient = useQueryClient();
  const {lastOutcome, reportOutcome} = useScanFeedback();
  const [skippedText, setSkippedText] = useState<string>();

  const scan = useMutation({
    mutationFn: (text: string) => scanPickupParcel(pickup.id, text),
    meta: {invalidates: ['parcels', 'pickup']},
    onSuccess(parcel) {
      storePickupParcel(queryClient, parcel);
      reportOutcome('accepted');
    },
    onError(error, text) {
      if (hasErrorCode(error, 'not_on_pickup')) {
        setSkippedText(text);
      }
      reportOutcome('refused');
    },
  });
  const undo = useMutation({
    mutationFn: (trackingCode: string) =>
      undoPickupScan(pickup.id, trackingCode),
    meta: {invalidates: ['parcels', 'pickup']},
    onSuccess: parcel => storePickupParcel(queryClient, parcel),
  });

  function isScanned(text = ''): boolean {
    const trackingCode = normalizeTrackingCode(text);
    return pickup.parcels.some(
      parcel => parcel.isScanned && parcel.trackingCode === trackingCode,
    );
  }

  // After a lost response, the refetched pickup shows whether the request took effect.
  const hasScanFailed =
    scan.variables !== skippedText && !isScanned(scan.variables);
  const scanError = hasScanFailed ? scan.error : null;
  const undoError = isScanned(undo.variables) ? undo.error : null;

  return {
    lastOutcome,
    skippedText,
    error: scanError ?? undoError,
    submitScan: text =>
      isScanned(text) ? reportOutcome('repeated') : scan.mutate(text),
    undoScan: undo.mutate,
  };
}
