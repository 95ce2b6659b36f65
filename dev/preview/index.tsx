import axios from 'axios';
import {createRoot} from 'react-dom/client';

import {App} from '@/app/App';
import {FeedPushService} from '@/shared/updates/FeedPushService';
import {SocketUpdateFeed} from '@/shared/updates/SocketUpdateFeed';
import {createFakeApiAdapter} from '@dev/fake-api/createFakeApiAdapter';
import {OWNER_PHONE} from '@dev/fake-api/routes/platformRoutes';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '@dev/fakes/createFakeDeviceServices';
import {DevClient} from '@dev/platform/DevClient';

import {version} from '../../package.json';
import {browserMedia} from './browser/browserMedia';
import {browserOutputs} from './browser/browserOutputs';
import {browserStorage} from './browser/browserStorage';
import {createViewfinders} from './browser/createViewfinders';
import {PreviewPanel} from './panel/PreviewPanel';

declare global {
  interface Window {
    /** Undefined when the preview runs on the in-memory API. */
    previewApiUrl?: string;
    /** Lets browser tests scan codes and cut the network. */
    fakeDevice: FakeDeviceServices;
  }
}

const apiUrl = window.previewApiUrl;
const adapter = apiUrl ? axios.getAdapter('xhr') : createFakeApiAdapter();
const devClient = new DevClient(axios.create({baseURL: apiUrl, adapter}));
const fakeDevice = createFakeDeviceServices();
const updateFeed = apiUrl
  ? new SocketUpdateFeed(apiUrl)
  : fakeDevice.updateFeed;

const services = {
  ...fakeDevice,
  ...browserStorage,
  ...browserMedia,
  ...browserOutputs,
  ...createViewfinders(fakeDevice),
  updateFeed,
  pushService: new FeedPushService(updateFeed),
};
const config = {
  apiUrl: apiUrl ?? '',
  apiAdapter: fakeDevice.networkMonitor.wrapAdapter(adapter),
  version,
};

if (!apiUrl) {
  devClient.callDevApi('POST /dev/stations', {
    input: {ownerPhone: OWNER_PHONE},
  });
}
window.fakeDevice = fakeDevice;
window.addEventListener(
  'keydown',
  event => event.key === 'Escape' && fakeDevice.backButton.press(),
);

// index.html has both elements.
createRoot(document.getElementById('phone')!).render(
  <App services={services} config={config} />,
);
createRoot(document.getElementById('panel')!).render(
  <PreviewPanel client={devClient} device={fakeDevice} apiUrl={apiUrl} />,
);
