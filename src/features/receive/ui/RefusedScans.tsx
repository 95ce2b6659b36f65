import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import {hasErrorCode} from '@/shared/api/ApiError';
import {Banner} from '@/shared/ui/Banner';

import type {RefusedScan} from '../model/useReceiveSession';
import {UnknownParcelSheet} from './UnknownParcelSheet';

interface RefusedScansProps {
  refusals: RefusedScan[];
  onRetry(scannedText: string): void;
  onDismiss(scannedText: string): void;
}

/** Unknown codes open a sheet, one after another. Every other refusal is a banner. */
export function RefusedScans({
  refusals,
  onRetry,
  onDismiss,
}: RefusedScansProps): ReactNode {
  const {t} = useTranslation();
  const unknownText = refusals.find(isUnknownParcel)?.scannedText;

  return (
    <>
      {refusals
        .filter(refusal => !isUnknownParcel(refusal))
        .map(({scannedText, error}) => (
          <Banner
            key={scannedText}
            tone="error"
            icon="alert-circle-outline"
            title={t('receive.notReceived', {
              trackingCode:
                normalizeTrackingCode(scannedText) ??
                t('parcel.trackingCode.other'),
            })}
            message={error.message}
            action={
              hasErrorCode(error, 'unreachable')
                ? {
                    label: t('common.tryAgain'),
                    onPress: () => onRetry(scannedText),
                  }
                : {label: t('common.ok'), onPress: () => onDismiss(scannedText)}
            }
          />
        ))}
      {unknownText !== undefined && (
        <UnknownParcelSheet
          key={unknownText}
          scannedText={unknownText}
          onClose={() => onDismiss(unknownText)}
        />
      )}
    </>
  );
}

function isUnknownParcel({error}: RefusedScan): boolean {
  return hasErrorCode(error, 'parcel_not_found');
}
