import {AxiosError, type AxiosAdapter} from 'axios';

import type {NetworkMonitor} from '@/shared/device/DeviceServices';
import {Emitter, type Unsubscribe} from '@/shared/lib/Emitter';

export const NETWORK_MODES = {
  online: 'Online',
  offline: 'No connection',
  unreachable: 'Connected, but requests fail',
  lostResponses: 'Requests arrive, but responses are lost',
};

export type NetworkMode = keyof typeof NETWORK_MODES;

export class FakeNetwork implements NetworkMonitor {
  mode: NetworkMode = 'online';
  private readonly connectionChanges = new Emitter<boolean>();

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    this.connectionChanges.emit(mode !== 'offline');
  }

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.mode !== 'offline');
    return this.connectionChanges.subscribe(listener);
  }

  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (this.mode === 'online') {
        return adapter(config);
      }
      if (this.mode === 'lostResponses') {
        await Promise.allSettled([adapter(config)]);
      }
      throw new AxiosError(
        `network mode is ${this.mode}`,
        AxiosError.ECONNABORTED,
        config,
      );
    };
  }
}
