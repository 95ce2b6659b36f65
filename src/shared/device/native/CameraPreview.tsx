import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

import type {CameraViewProps} from '@/shared/device/DeviceServices';

interface CameraPreviewProps extends CameraViewProps {
  output: CameraOutput;
  isTorchOn?: boolean;
}

/** Shows the back camera. On a phone without one, the library calls `onError`. */
export function CameraPreview({
  output,
  isActive,
  isTorchOn = false,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);

  // CameraX rejects a torch request if the camera is stopped or has no torch. The `torchMode` prop
  // would report that through `onError`, although the camera itself works.
  const applyTorchMode = useCallback(() => {
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(() => {});
  }, [isTorchOn]);
  useEffect(applyTorchMode, [applyTorchMode]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[output]}
      isActive={isActive}
      // The default SurfaceView does not support view layering or screen transitions.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      // Stopping the camera turns the torch off.
      onStarted={applyTorchMode}
      onError={onError}
    />
  );
}
