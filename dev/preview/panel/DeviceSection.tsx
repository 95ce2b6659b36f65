import type {ReactNode} from 'react';

import {NETWORK_MODES, type NetworkMode} from '@dev/fakes/FakeNetwork';

import type {PanelProps} from './PreviewPanel';

export function DeviceSection({
  device: {networkMonitor, cameraPermission},
}: PanelProps): ReactNode {
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Network
        {/* The options below are the keys of NETWORK_MODES. */}
        <select
          onChange={event =>
            networkMonitor.setMode(event.target.value as NetworkMode)
          }>
          {Object.entries(NETWORK_MODES).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Allow the camera when a screen asks
        <input
          type="checkbox"
          defaultChecked
          onChange={event => cameraPermission.setAccess(event.target.checked)}
        />
      </label>
    </section>
  );
}
