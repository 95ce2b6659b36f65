import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {useDevice} from '@/shared/device/DeviceContext';
import {useIsForeground} from '@/shared/lib/useIsForeground';

export interface Camera {
  status: 'requesting' | 'ready' | 'denied' | 'failed';
  /** False once access is denied or the camera has failed; the screen then offers typing. */
  isAvailable: boolean;
  /** The camera runs only while its screen is focused and the app is in the foreground. */
  isActive: boolean;
  reportFailure(): void;
}

export function useCamera({
  isPaused = false,
}: {isPaused?: boolean} = {}): Camera {
  const {cameraPermission} = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<Camera['status']>('requesting');
  const reportFailure = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    cameraPermission
      .requestAccess()
      .then(
        isGranted => setStatus(isGranted ? 'ready' : 'denied'),
        reportFailure,
      );
  }, [cameraPermission, reportFailure]);

  // The user may come back from the phone's settings with access granted.
  useEffect(() => {
    if (status === 'denied' && isForeground) {
      cameraPermission
        .isGranted()
        .then(
          isGranted => setStatus(isGranted ? 'ready' : 'denied'),
          reportFailure,
        );
    }
  }, [cameraPermission, isForeground, reportFailure, status]);

  return {
    status,
    isAvailable: status === 'requesting' || status === 'ready',
    isActive: isFocused && isForeground && !isPaused,
    reportFailure,
  };
}
