import {useImperativeHandle} from 'react';

import type {DeviceServices} from '@/shared/device/DeviceServices';

import {createFakeTokenStorage} from './createFakeTokenStorage';
import {FakeBackButton} from './FakeBackButton';
import {createFakeCameraViews, FakeCamera} from './FakeCamera';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {FakeFileStorage} from './FakeFileStorage';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNetwork} from './FakeNetwork';
import {FakePushService} from './FakePushService';
import {FakeUpdateFeed} from './FakeUpdateFeed';

const VIDEO = {uri: 'file:///cache/video.mp4', durationSeconds: 42};
const YABA_POSITION = {lat: 6.5095, lon: 3.3711};

export interface FakeDeviceServices extends DeviceServices {
  keyValueStorage: FakeKeyValueStorage;
  fileStorage: FakeFileStorage;
  networkMonitor: FakeNetwork;
  updateFeed: FakeUpdateFeed;
  pushService: FakePushService;
  cameraPermission: FakeCamera;
  backButton: FakeBackButton;
}

/** A phone in memory. Tests spy on the outputs, such as the printer, which do nothing here. */
export function createFakeDeviceServices(): FakeDeviceServices {
  const camera = new FakeCamera();
  const updateFeed = new FakeUpdateFeed();

  return {
    ...createFakeCameraViews(camera),
    tokenStorage: createFakeTokenStorage(new FakeKeyValueStorage()),
    keyValueStorage: new FakeKeyValueStorage(),
    fileStorage: new FakeFileStorage(),
    networkMonitor: new FakeNetwork(),
    updateFeed,
    pushService: new FakePushService(updateFeed),
    cameraPermission: camera,
    backButton: new FakeBackButton(),
    mediaPicker: {
      pickImage: async () => 'file:///cache/gallery.jpg',
      pickVideo: async () => VIDEO,
      recordVideo: async () => VIDEO,
    },
    imageResizer: {resizeImage: async uri => uri},
    locator: {getPosition: async () => YABA_POSITION},
    printer: {async printHtml() {}},
    shareSheet: {async sharePng() {}, async shareText() {}},
    clipboard: {copyText() {}},
    crashReporter: {setUserId() {}, reportError() {}},
    DateTimePicker: FakeDateTimePicker,
    Shimmer: ({children}) => children,
    SnapshotView({ref, children}) {
      useImperativeHandle(ref, () => ({
        capturePng: async () => 'data:image/png;base64,',
      }));
      return children;
    },
  };
}
