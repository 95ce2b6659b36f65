import {existsSync} from 'node:fs';
import path from 'node:path';

import {exitWithMessage} from '../../dev/scripts/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => existsSync(candidate)) ??
    exitWithMessage(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.',
    )
  );
}
