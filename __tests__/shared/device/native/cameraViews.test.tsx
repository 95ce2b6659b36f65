import {render, screen} from '@testing-library/react-native';
import {createRef, useImperativeHandle, type Ref} from 'react';

import type {PhotoCamera} from '@/shared/device/DeviceServices';
import {PhotoCameraView} from '@/shared/device/native/PhotoCameraView';
import {ScannerView} from '@/shared/device/native/ScannerView';

const mockCamera = jest.fn().mockImplementation(FakeCamera);
const mockUseScannerOutput = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: object) => mockCamera(props),
  CommonResolutions: {},
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({filePath: '/cache/photo.jpg'}),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: object) => mockUseScannerOutput(options),
}));

const setTorchMode = jest.fn().mockResolvedValue(undefined);
const onScan = jest.fn();
const onError = jest.fn();
const scannerProps = {isActive: true, isTorchOn: false, onScan, onError};

function FakeCamera({ref}: {ref: Ref<object>}) {
  useImperativeHandle(ref, () => ({controller: {setTorchMode}}));
  return null;
}

function getCameraProps() {
  return mockCamera.mock.lastCall[0];
}

function getScannerOptions() {
  return mockUseScannerOutput.mock.lastCall[0];
}

describe('ScannerView', () => {
  it('reports each code in a frame that has text', async () => {
    await render(<ScannerView {...scannerProps} />);

    getScannerOptions().onBarcodeScanned([
      {rawValue: 'PP11111111'},
      {rawValue: undefined},
      {rawValue: 'PP22222222'},
    ]);

    expect(onScan.mock.calls).toEqual([['PP11111111'], ['PP22222222']]);
  });

  it('passes the same barcodeFormats array on every render', async () => {
    await render(<ScannerView {...scannerProps} />);
    const {barcodeFormats} = getScannerOptions();

    await screen.rerender(<ScannerView {...scannerProps} isTorchOn />);

    expect(getScannerOptions().barcodeFormats).toBe(barcodeFormats);
  });

  it('stops the camera while inactive', async () => {
    await render(<ScannerView {...scannerProps} isActive={false} />);

    expect(getCameraProps().isActive).toBe(false);
  });

  it('reports a camera error', async () => {
    await render(<ScannerView {...scannerProps} />);

    getCameraProps().onError(new Error('No available camera can be found'));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('ignores an undecodable frame', async () => {
    await render(<ScannerView {...scannerProps} />);

    getScannerOptions().onError(new Error('Image is already closed'));

    expect(onError).not.toHaveBeenCalled();
  });

  it('turns the torch on when isTorchOn changes', async () => {
    await render(<ScannerView {...scannerProps} />);

    await screen.rerender(<ScannerView {...scannerProps} isTorchOn />);

    expect(setTorchMode.mock.calls).toEqual([['off'], ['on']]);
  });

  it('restores the torch when the camera restarts', async () => {
    await render(<ScannerView {...scannerProps} isTorchOn />);
    setTorchMode.mockClear();

    getCameraProps().onStarted();

    expect(setTorchMode).toHaveBeenCalledWith('on');
  });

  it('reports no error on a phone without a torch', async () => {
    setTorchMode.mockRejectedValueOnce(new Error('No flash unit'));

    await render(<ScannerView {...scannerProps} isTorchOn />);

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('PhotoCameraView', () => {
  it("converts the photo's path to a file URI", async () => {
    const ref = createRef<PhotoCamera>();
    await render(<PhotoCameraView ref={ref} isActive onError={onError} />);

    expect(await ref.current?.takePhoto()).toBe('file:///cache/photo.jpg');
  });
});
