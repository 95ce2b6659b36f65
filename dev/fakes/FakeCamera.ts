import {useEffect, useImperativeHandle} from 'react';

import type {
  CameraPermission,
  DeviceServices,
} from '@/shared/device/DeviceServices';
import {Emitter} from '@/shared/lib/Emitter';

export class FakeCamera implements CameraPermission {
  private isAccessGranted = true;
  /** Each event is the QR code in one frame. */
  readonly frames = new Emitter<string>();
  readonly failures = new Emitter<void>();

  setAccess(isGranted: boolean): void {
    this.isAccessGranted = isGranted;
  }

  async isGranted(): Promise<boolean> {
    return this.isAccessGranted;
  }

  async requestAccess(): Promise<boolean> {
    return this.isAccessGranted;
  }

  async openSettings(): Promise<void> {
    this.isAccessGranted = true;
  }
}

export function createFakeCameraViews(
  camera: FakeCamera,
): Pick<DeviceServices, 'ScannerView' | 'PhotoCameraView'> {
  return {
    ScannerView({isActive, onScan, onError}) {
      useEffect(
        () => (isActive ? camera.frames.subscribe(onScan) : undefined),
        [isActive, onScan],
      );
      useEffect(() => camera.failures.subscribe(onError), [onError]);
      return null;
    },
    PhotoCameraView({ref, onError}) {
      useImperativeHandle(ref, () => ({
        takePhoto: async () => 'file:///cache/photo.jpg',
      }));
      useEffect(() => camera.failures.subscribe(onError), [onError]);
      return null;
    },
  };
}
