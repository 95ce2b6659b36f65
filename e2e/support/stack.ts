import {getLocalUrl} from '../../dev/scripts/environment';

// The tests have their own ports and database, so they can run beside `npm run dev`.
export const STACK_ENVIRONMENT = {
  SERVER_PORT: process.env.E2E_SERVER_PORT ?? '8100',
  PREVIEW_PORT: process.env.E2E_PREVIEW_PORT ?? '8180',
  DATABASE_NAME_SUFFIX: '_e2e',
};

export const API_URL = getLocalUrl(Number(STACK_ENVIRONMENT.SERVER_PORT));
export const PREVIEW_URL = getLocalUrl(Number(STACK_ENVIRONMENT.PREVIEW_PORT));
