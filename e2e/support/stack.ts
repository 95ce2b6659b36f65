import {getLocalUrl, PORTS} from '../../dev/scripts/environment';

// The tests have their own ports and database, so they can run beside `npm run dev`.
const PORT_OFFSET = 100;
const serverPort = PORTS.SERVER_PORT + PORT_OFFSET;
const previewPort = PORTS.PREVIEW_PORT + PORT_OFFSET;

export const API_URL = getLocalUrl(serverPort);
export const PREVIEW_URL = getLocalUrl(previewPort);

export const STACK_ENVIRONMENT = {
  SERVER_PORT: String(serverPort),
  PREVIEW_PORT: String(previewPort),
  DATABASE_NAME_SUFFIX: '_e2e',
};
