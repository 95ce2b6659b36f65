import type {DeviceServices} from '@/shared/device/DeviceServices';
import {FeedPushService} from '@/shared/updates/FeedPushService';
import {SocketUpdateFeed} from '@/shared/updates/SocketUpdateFeed';

import {backButton} from './backButton';
import {cameraPermission} from './cameraPermission';
import {clipboard} from './clipboard';
import {createCrashReporter} from './createCrashReporter';
import {createNetworkMonitor} from './createNetworkMonitor';
import {DateTimePicker} from './DateTimePicker';
import {fileStorage} from './fileStorage';
import {imageResizer} from './imageResizer';
import {keyValueStorage} from './keyValueStorage';
import {locator} from './locator';
import {mediaPicker} from './mediaPicker';
import {PhotoCameraView} from './PhotoCameraView';
import {printer} from './printer';
import {ScannerView} from './ScannerView';
import {shareSheet} from './shareSheet';
import {Shimmer} from './Shimmer';
import {SnapshotView} from './SnapshotView';
import {tokenStorage} from './tokenStorage';

interface NativeServicesConfig {
  apiUrl: string;
  sentryDsn: string | undefined;
}

export function createNativeServices({
  apiUrl,
  sentryDsn,
}: NativeServicesConfig): DeviceServices {
  // First, so that a failure in a later service is reported.
  const crashReporter = createCrashReporter(sentryDsn);
  const updateFeed = new SocketUpdateFeed(apiUrl);
  return {
    tokenStorage,
    keyValueStorage,
    fileStorage,
    networkMonitor: createNetworkMonitor(),
    updateFeed,
    pushService: new FeedPushService(updateFeed),
    cameraPermission,
    mediaPicker,
    imageResizer,
    printer,
    shareSheet,
    clipboard,
    locator,
    backButton,
    crashReporter,
    ScannerView,
    PhotoCameraView,
    DateTimePicker,
    Shimmer,
    SnapshotView,
  };
}
