import {useImperativeHandle, type ReactNode} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';

import type {PhotoCameraViewProps} from '@/shared/device/DeviceServices';

import {CameraPreview} from './CameraPreview';

export function PhotoCameraView({
  ref,
  ...previewProps
}: PhotoCameraViewProps): ReactNode {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest preset whose short side exceeds the 1600 px that a photo is resized to.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await output.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return <CameraPreview {...previewProps} output={output} />;
}
