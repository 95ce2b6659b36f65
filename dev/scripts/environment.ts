import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOOPBACK_HOST = '127.0.0.1';

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

export const PORTS = {
  SERVER_PORT: Number(process.env.SERVER_PORT ?? 8000),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8080),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
};

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
