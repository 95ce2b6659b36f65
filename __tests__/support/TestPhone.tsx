import {act, render, screen, waitFor} from '@testing-library/react-native';
import axios, {AxiosError, type AxiosAdapter} from 'axios';

import {App} from '@/app/App';
import {useNetworkStore} from '@/shared/api/networkStatus';
import {createFakeApiAdapter} from '@dev/fake-api/createFakeApiAdapter';
import {createFakeDeviceServices} from '@dev/fakes/createFakeDeviceServices';
import type {NetworkMode} from '@dev/fakes/FakeNetwork';
import type {NewStation} from '@dev/platform/devRoutes';

import {advanceTime} from './actions';
import {TestServer, type TestUser} from './TestServer';

/** The whole app on a fake device and the fake API. */
export class TestPhone {
  readonly device = createFakeDeviceServices();
  /** The app's requests, such as `POST /receive/scan`. */
  readonly requests: string[] = [];
  /** Replaces the fake API for the next request that matches the key. */
  readonly adapterOverrides = new Map<string, AxiosAdapter>();
  private readonly fakeApi = createFakeApiAdapter();
  readonly server = new TestServer(axios.create({adapter: this.fakeApi}));

  private readonly config = {
    apiUrl: '',
    version: '1.0.0',
    apiAdapter: this.device.networkMonitor.wrapAdapter(config => {
      const request = `${config.method?.toUpperCase()} ${config.url}`;
      const adapter = this.adapterOverrides.get(request) ?? this.fakeApi;
      this.adapterOverrides.delete(request);
      this.requests.push(request);
      return adapter(config);
    }),
  };

  async launchApp(user?: TestUser) {
    if (user) {
      await this.device.tokenStorage.saveSession(user.session);
    }
    useNetworkStore.setState(useNetworkStore.getInitialState());
    await render(<App services={this.device} config={this.config} />);
    await waitFor(() =>
      expect(screen.queryAllByRole('heading')).not.toHaveLength(0),
    );
    await advanceTime();
  }

  async restartApp() {
    // Lets the query cache's throttled write finish.
    await advanceTime(2000);
    await screen.unmount();
    await this.launchApp();
  }

  async setNetwork(mode: NetworkMode) {
    await act(() => this.device.networkMonitor.setMode(mode));
    await advanceTime();
  }

  /** Restores the network, and waits for the app's health poll to notice. */
  async restoreNetwork() {
    await this.setNetwork('online');
    await advanceTime(3000);
  }

  /** Runs `action` while the server's responses get lost, then restores the network. */
  async loseResponses(action: () => Promise<void>) {
    await this.setNetwork('lostResponses');
    await action();
    await this.restoreNetwork();
  }

  loseNextResponse(request: string) {
    this.adapterOverrides.set(request, async config => {
      await this.fakeApi(config);
      throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    });
  }

  refuseNextRequest(request: string, message: string) {
    this.adapterOverrides.set(request, async config => {
      const response = {
        config,
        headers: {},
        status: 429,
        statusText: '',
        data: {code: 'rate_limited', message},
      };
      throw new AxiosError(message, undefined, config, null, response);
    });
  }

  async scanCode(text: string, {frameCount = 1} = {}) {
    for (let frame = 0; frame < frameCount; frame++) {
      await act(() => this.device.cameraPermission.frames.emit(text));
    }
    await advanceTime();
  }

  countRequests(request: string | RegExp) {
    return this.requests.filter(other =>
      typeof request === 'string' ? other === request : request.test(other),
    ).length;
  }
}

/** Returns a phone, with the app not launched yet, and a new station on its server. */
export async function createPhoneAndStation(fields: Partial<NewStation> = {}) {
  const phone = new TestPhone();
  return {phone, station: await phone.server.createStation(fields)};
}
