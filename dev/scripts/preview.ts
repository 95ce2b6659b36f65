import {getLocalUrl, PORTS} from './environment';
import {definePreview} from './processes';
import {startProcesses} from './startProcesses';

startProcesses([definePreview()]).then(() =>
  console.log(
    `\nThe app preview is ready, on the in-memory API: ${getLocalUrl(PORTS.PREVIEW_PORT)}\n`,
  ),
);
