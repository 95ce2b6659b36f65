import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {exitWithMessage, SERVER_DIRECTORY} from './environment';

// server/poetry.toml keeps the virtual environment here.
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const DEV_SETTINGS = {DJANGO_SETTINGS_MODULE: 'dev.settings'};

/** Runs Python in the server's directory. If it fails, this process exits with its status. */
export function runPython(
  args: string[],
  env: Record<string, string> = DEV_SETTINGS,
): void {
  const {status} = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...env},
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function checkServerPackages(): void {
  if (
    spawnSync(PYTHON_PATH, ['-c', 'import corsheaders, django, pymysql, redis'])
      .status !== 0
  ) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
}

/** Also creates the dev database if it is missing. `isReset` drops it first. */
export function checkServices({isReset}: {isReset: boolean}): void {
  checkServerPackages();
  runPython(['-m', 'dev.check_services', ...(isReset ? ['--reset'] : [])]);
}
