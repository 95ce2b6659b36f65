import type {ReactNode} from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type {ScannerViewProps} from '@/shared/device/DeviceServices';

import {CameraPreview} from './CameraPreview';

// A new array on each render would reconfigure the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function ScannerView({
  onScan,
  ...previewProps
}: ScannerViewProps): ReactNode {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const {rawValue} of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    // This reports one undecodable frame. Scanning continues with the next.
    onError() {},
  });
  return <CameraPreview {...previewProps} output={output} />;
}
