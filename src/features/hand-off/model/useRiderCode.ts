import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import {finishPickup} from '@/entities/pickup/api/pickupApi';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {
  useScanFeedback,
  type ScanOutcome,
} from '@/shared/camera/useScanFeedback';
import {i18n} from '@/shared/i18n/i18n';

const RIDER_CODE_PATTERN = /^\d{6}$/;

interface RiderCode {
  text: string;
  lastOutcome: ScanOutcome | undefined;
  errorMessage: string | undefined;
  isChecking: boolean;
  result: Schemas['FinishedPickup'] | undefined;
  /** Defined after a request that got no response. */
  retryRequest: (() => void) | undefined;
  changeText(text: string): void;
  submitScan(text: string): void;
}

export function useRiderCode(
  pickupId: string,
  {allowUnscanned, isLocked}: {allowUnscanned: boolean; isLocked: boolean},
): RiderCode {
  const {lastOutcome, reportOutcome} = useScanFeedback();
  const [text, setText] = useState('');
  const [formatError, setFormatError] = useState<string>();
  const [refusedCodes, setRefusedCodes] = useState<string[]>([]);

  const finish = useMutation({
    mutationFn: (riderCode: string) =>
      finishPickup(pickupId, {riderCode, allowUnscanned}),
    meta: {invalidates: ['pickup', 'parcels', 'wallet']},
    onMutate: () => setFormatError(undefined),
    onSuccess: () => reportOutcome('accepted'),
    onError(error, code) {
      reportOutcome('refused');
      if (hasErrorCode(error, 'wrong_code')) {
        setRefusedCodes(previous => [...previous, code]);
      }
      if (!hasErrorCode(error, 'unreachable')) {
        setText('');
      }
    },
  });

  // The lock screen replaces the refusal, which must not reappear when the lock ends.
  useEffect(() => {
    if (isLocked && finish.isError) {
      finish.reset();
    }
  }, [isLocked, finish]);

  function changeText(nextText: string): void {
    const digits = nextText.replace(/\D/g, '');
    setText(digits);
    if (RIDER_CODE_PATTERN.test(digits) && digits !== text) {
      finish.mutate(digits);
    }
  }

  function submitScan(scannedText: string): void {
    // The last parcel can still be in view, and a wrong code must not use a second attempt.
    if (
      finish.isPending ||
      normalizeTrackingCode(scannedText) ||
      refusedCodes.includes(scannedText)
    ) {
      return;
    }
    if (RIDER_CODE_PATTERN.test(scannedText)) {
      finish.mutate(scannedText);
    } else {
      setFormatError(i18n.t('handOff.riderCode.notACode'));
      reportOutcome('refused');
    }
  }

  return {
    text,
    lastOutcome,
    errorMessage: formatError ?? finish.error?.message,
    isChecking: finish.isPending,
    result: finish.data,
    retryRequest:
      finish.isError && hasErrorCode(finish.error, 'unreachable')
        ? () => finish.mutate(finish.variables)
        : undefined,
    changeText,
    submitScan,
  };
}
