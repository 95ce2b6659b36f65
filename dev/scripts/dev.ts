import {parseArgs} from 'node:util';

import {getLocalUrl, PORTS} from './environment';
import {
  defineMetro,
  definePreview,
  defineServer,
  defineWorker,
} from './processes';
import {checkServices, runPython} from './python';
import {startProcesses} from './startProcesses';

const {values: options} = parseArgs({
  options: {
    reset: {type: 'boolean', default: false},
    // For browser tests: no Metro for a phone, and no reloading of the server.
    'browser-only': {type: 'boolean', default: false},
  },
});
const isBrowserOnly = options['browser-only'];
const apiUrl = getLocalUrl(PORTS.SERVER_PORT);

checkServices({isReset: options.reset});
runPython(['manage.py', 'migrate', '--verbosity', '0']);
runPython(['manage.py', 'seed']);

startProcesses([
  defineServer({reloadsOnChange: !isBrowserOnly}),
  defineWorker(),
  definePreview(apiUrl),
  ...(isBrowserOnly ? [] : [defineMetro()]),
]).then(() =>
  console.log(`
Parcel Post Station is ready. Ctrl-C stops it.

  App preview  ${getLocalUrl(PORTS.PREVIEW_PORT)}  (test logins are in its panel)
  Console      ${apiUrl}/console/
  API          ${apiUrl}
${isBrowserOnly ? '' : `  Metro        ${getLocalUrl(PORTS.METRO_PORT)}  (for a phone: npm run android)\n`}`),
);
