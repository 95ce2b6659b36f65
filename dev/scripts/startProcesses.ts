import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import concurrently from 'concurrently';

import {
  exitWithMessage,
  getLocalUrl,
  LOOPBACK_HOST,
  PORTS,
  ROOT_DIRECTORY,
} from './environment';

const POLL_INTERVAL_MS = 300;

export interface DevProcess {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
  /** The process is ready once `readyPath` answers with success on its port. */
  listener?: {portName: keyof typeof PORTS; readyPath: string};
}

/** Resolves once every process is ready. If one exits, or on Ctrl-C, all of them stop. */
export async function startProcesses(processes: DevProcess[]): Promise<void> {
  const listeners = processes.flatMap(({listener}) => listener ?? []);
  await Promise.all(listeners.map(({portName}) => checkPortIsFree(portName)));

  const {result} = concurrently(processes, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all(
    listeners.map(({portName, readyPath}) =>
      waitUntilReady(getLocalUrl(PORTS[portName]) + readyPath),
    ),
  );
}

async function checkPortIsFree(portName: keyof typeof PORTS): Promise<void> {
  const server = createServer().listen(PORTS[portName], LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(
      `Port ${PORTS[portName]} is in use: stop what listens there, or set ${portName} in .env.`,
    );
  }
  await once(server.close(), 'close');
}

async function waitUntilReady(url: string): Promise<void> {
  while (!(await isResponding(url))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
