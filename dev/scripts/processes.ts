import os from 'node:os';
import path from 'node:path';

import {LOOPBACK_HOST, PORTS, SERVER_DIRECTORY} from './environment';
import {DEV_SETTINGS, PYTHON_PATH} from './python';
import type {DevProcess} from './startProcesses';

const PYTHON_PROCESS = {cwd: SERVER_DIRECTORY, env: DEV_SETTINGS};

export function defineServer({
  reloadsOnChange,
}: {
  reloadsOnChange: boolean;
}): DevProcess {
  const reloadOptions = reloadsOnChange
    ? '--reload --reload-exclude .venv'
    : '';
  return {
    ...PYTHON_PROCESS,
    name: 'server',
    command: `"${PYTHON_PATH}" -m uvicorn config.asgi:application --host ${LOOPBACK_HOST} --port ${PORTS.SERVER_PORT} --log-level warning ${reloadOptions}`,
    listener: {portName: 'SERVER_PORT', readyPath: '/health'},
  };
}

export function defineWorker(): DevProcess {
  const schedulePath = path.join(
    os.tmpdir(),
    `parcel-post-schedule-${PORTS.SERVER_PORT}`,
  );
  return {
    ...PYTHON_PROCESS,
    name: 'celery',
    command: `"${PYTHON_PATH}" -m celery --quiet --app config worker --pool solo --beat --schedule "${schedulePath}" --without-gossip --without-mingle`,
  };
}

export function defineMetro(): DevProcess {
  return {
    name: 'metro',
    command: `react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${PORTS.METRO_PORT}`,
    listener: {portName: 'METRO_PORT', readyPath: '/status'},
  };
}

/** Without `apiUrl`, the preview runs on the in-memory API. */
export function definePreview(apiUrl = ''): DevProcess {
  return {
    name: 'preview',
    command: `metro serve --host ${LOOPBACK_HOST} --port ${PORTS.PREVIEW_PORT} --config dev/preview/metro.config.js`,
    env: {PREVIEW_API_URL: apiUrl},
    listener: {
      portName: 'PREVIEW_PORT',
      readyPath: '/dev/preview/index.bundle?platform=web',
    },
  };
}
