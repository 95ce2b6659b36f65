import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import {useTrackingCodeInput} from '@/entities/parcel/model/useTrackingCodeInput';
import {TrackingCodeField} from '@/entities/parcel/ui/TrackingCodeField';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {CameraOffCard} from '@/shared/camera/CameraOffCard';
import {Scanner} from '@/shared/camera/Scanner';
import {useCamera} from '@/shared/camera/useCamera';
import {Banner, ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {countScannedParcels} from '../model/countScannedParcels';
import {usePickupScanning} from '../model/usePickupScanning';
import {PickupParcelList} from './PickupParcelList';
import {UnscannedParcelsSheet} from './UnscannedParcelsSheet';

export function ScanningStep({
  pickup,
  onFinish,
}: {
  pickup: Schemas['Pickup'];
  onFinish(): void;
}): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const camera = useCamera({isPaused: !canWrite});
  const scanning = usePickupScanning(pickup);
  const input = useTrackingCodeInput(scanning.submitScan);
  const [isTyping, setIsTyping] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const scannedCount = countScannedParcels(pickup);
  const isComplete = scannedCount === pickup.parcels.length;
  const progressText = t('handOff.progress', {
    scanned: scannedCount,
    total: pickup.parcels.length,
  });

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t('handOff.title')}
          trailing={
            camera.isAvailable && (
              <IconButton
                icon="keyboard-outline"
                label={t('handOff.typeCode')}
                color="onHeader"
                onPress={() => setIsTyping(!isTyping)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('handOff.finish')}
          isDisabled={!canWrite || scannedCount === 0}
          onPress={isComplete ? onFinish : () => setIsConfirming(true)}
        />
      }>
      <Scanner
        camera={camera}
        hint={t('handOff.scanHint')}
        outcome={scanning.lastOutcome}
        onScan={scanning.submitScan}
      />
      <ScrollBody>
        <WriteBlockedBanner />
        <CameraOffCard
          camera={camera}
          alternative={t('parcel.trackingCode.canType')}
        />
        {(isTyping || !camera.isAvailable) && (
          <TrackingCodeField
            input={input}
            hasViewfinder={camera.isAvailable}
            autoFocus={isTyping}
          />
        )}
        {scanning.skippedText !== undefined && (
          <Banner
            tone="warning"
            icon="alert-outline"
            title={t('handOff.notOnPickupTitle', {
              trackingCode:
                normalizeTrackingCode(scanning.skippedText) ??
                t('parcel.trackingCode.other'),
            })}
            message={t('handOff.notOnPickupMessage')}
          />
        )}
        <ErrorBanner message={scanning.error?.message} />
        <Row>
          <Text aria-live="polite" variant="title">
            {progressText}
          </Text>
          <Column fill>
            <ProgressBar
              label={progressText}
              fraction={scannedCount / pickup.parcels.length}
            />
          </Column>
        </Row>
        <PickupParcelList
          parcels={pickup.parcels}
          onUndo={canWrite ? scanning.undoScan : undefined}
        />
      </ScrollBody>
      {isConfirming && !isComplete && (
        <UnscannedParcelsSheet
          pickup={pickup}
          onConfirm={onFinish}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenContainer>
  );
}
