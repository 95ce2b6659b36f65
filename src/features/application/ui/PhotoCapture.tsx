import {useMutation} from '@tanstack/react-query';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CameraOffCard} from '@/shared/camera/CameraOffCard';
import {useCamera} from '@/shared/camera/useCamera';
import {useDevice} from '@/shared/device/DeviceContext';
import type {PhotoCamera} from '@/shared/device/DeviceServices';
import {useBackButton} from '@/shared/device/useBackButton';
import {fixedColors} from '@/shared/theme/colors';
import {Button} from '@/shared/ui/Button';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import type {EvidenceKind} from '../model/evidence';
import type {EvidencePicker} from '../model/useEvidencePicker';

interface PhotoCaptureProps {
  kind: EvidenceKind;
  picker: EvidencePicker;
  onClose(): void;
}

export function PhotoCapture({
  kind,
  picker,
  onClose,
}: PhotoCaptureProps): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application.evidence'});
  const {PhotoCameraView} = useDevice();
  const camera = useCamera();
  const photoCameraRef = useRef<PhotoCamera>(null);
  useBackButton(onClose);

  const capture = useMutation({
    async mutationFn() {
      if (photoCameraRef.current) {
        picker.attachPhoto(await photoCameraRef.current.takePhoto());
        onClose();
      }
    },
    onError: camera.reportFailure,
  });

  function openGallery(): void {
    picker.pickFromGallery();
    onClose();
  }

  const header = (
    <ScreenHeader
      title={t(`${kind}.title`)}
      leading="close"
      onClose={onClose}
    />
  );
  if (!camera.isAvailable) {
    return (
      <ScreenContainer
        header={header}
        footer={
          <Button
            label={t('gallery')}
            icon="image-outline"
            onPress={openGallery}
          />
        }>
        <ScrollBody>
          <CameraOffCard camera={camera} alternative={t('useGallery')} />
        </ScrollBody>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer
      header={header}
      footer={
        <>
          <Text color="textSecondary" align="center">
            {t(`${kind}.hint`)}
          </Text>
          <Button
            label={t('takePhoto')}
            icon="camera"
            isDisabled={camera.status !== 'ready'}
            isBusy={capture.isPending}
            onPress={capture.mutate}
          />
        </>
      }>
      <Column fill style={{backgroundColor: fixedColors.black}}>
        {camera.status === 'ready' && (
          <PhotoCameraView
            ref={photoCameraRef}
            isActive={camera.isActive}
            onError={camera.reportFailure}
          />
        )}
      </Column>
    </ScreenContainer>
  );
}
