import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {CameraOffCard} from '@/shared/camera/CameraOffCard';
import {Scanner} from '@/shared/camera/Scanner';
import {useCamera} from '@/shared/camera/useCamera';
import {formatDuration, formatTime} from '@/shared/lib/dates';
import {useSecondsUntil} from '@/shared/lib/useSecondsUntil';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {PageHeading} from '@/shared/ui/Headings';
import {LeaveGuard} from '@/shared/ui/LeaveGuard';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';
import {TextField} from '@/shared/ui/TextField';

import {countScannedParcels} from '../model/countScannedParcels';
import {useRiderCode} from '../model/useRiderCode';
import {HandedOffStep} from './HandedOffStep';

interface RiderCodeStepProps {
  header: ReactNode;
  /** As the operator confirmed it, with any unscanned parcels. */
  pickup: Schemas['Pickup'];
  lockedUntil: string | null | undefined;
  onBack(): void;
}

export function RiderCodeStep({
  header,
  pickup,
  lockedUntil,
  onBack,
}: RiderCodeStepProps): ReactNode {
  const {t} = useTranslation();
  const camera = useCamera();
  const scannedCount = countScannedParcels(pickup);
  const lockSeconds = useSecondsUntil(lockedUntil);
  const riderCode = useRiderCode(pickup.id, {
    allowUnscanned: scannedCount < pickup.parcels.length,
    isLocked: lockSeconds > 0,
  });

  if (riderCode.result) {
    return <HandedOffStep result={riderCode.result} />;
  }
  return (
    <ScreenContainer
      header={header}
      footer={
        riderCode.retryRequest && (
          <Button
            label={t('handOff.riderCode.retry')}
            onPress={riderCode.retryRequest}
          />
        )
      }>
      {lockSeconds > 0 ? (
        <ScrollBody>
          <StateMessage
            illustration={<ParcelIllustration tone="error" icon="lock" />}
            title={t('collect.lockedTitle', {
              time: formatDuration(lockSeconds),
            })}
            message={t('handOff.riderCode.lockedMessage', {
              time: formatTime(lockedUntil),
            })}
          />
        </ScrollBody>
      ) : (
        <>
          <Scanner
            camera={camera}
            hint={t(
              riderCode.isChecking
                ? 'common.checking'
                : 'handOff.riderCode.scanHint',
            )}
            outcome={riderCode.lastOutcome}
            onScan={riderCode.submitScan}
          />
          <ScrollBody>
            <WriteBlockedBanner />
            <CameraOffCard
              camera={camera}
              alternative={t('handOff.riderCode.canType')}
            />
            <PageHeading
              title={t(
                camera.isAvailable
                  ? 'handOff.riderCode.title'
                  : 'handOff.riderCode.typeTitle',
              )}
              subtitle={t('handOff.riderCode.message', {
                rider: pickup.riderName,
                count: scannedCount,
              })}
            />
            <TextField
              label={t('handOff.riderCode.label')}
              isLabelHidden={camera.isAvailable}
              icon="keyboard-outline"
              placeholder={
                camera.isAvailable
                  ? t('handOff.riderCode.placeholder')
                  : undefined
              }
              value={riderCode.text}
              keyboardType="number-pad"
              returnKeyType="done"
              onChangeText={riderCode.changeText}
            />
            <ErrorBanner message={riderCode.errorMessage} />
          </ScrollBody>
        </>
      )}
      <LeaveGuard onStepBack={onBack} />
    </ScreenContainer>
  );
}
