/**
 * Node's export conditions select Sentry's CommonJS build.
 *
 * @jest-environment node
 */
import * as Sentry from '@sentry/react-native';

import {ApiError} from '@/shared/api/ApiError';
import {createCrashReporter} from '@/shared/device/native/createCrashReporter';

const mockSendEnvelope = jest.fn();

// Runs the JavaScript SDK that @sentry/react-native is built on, with a test transport.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react');
  const transport = () => ({send: mockSendEnvelope, flush: async () => true});
  return {...sdk, init: jest.fn(options => sdk.init({...options, transport}))};
});

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_TEXT = 'Adaeze Okafor, 08031234567, gold necklace';
const PRIVATE_PATTERN = /Adaeze|Okafor|08031234567|necklace/;
const SEARCH_URL = 'https://api.invalid/parcels?q=Adaeze';

const crashReporter = createCrashReporter(DSN);

/** Reports `error`, and returns the event in the envelope that reaches the transport. */
async function sendReport(error: unknown) {
  crashReporter.reportError(error);
  await jest.advanceTimersByTimeAsync(0);
  const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
  return event;
}

function serializeEnvelopes() {
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

beforeEach(() => {
  mockSendEnvelope.mockResolvedValue({statusCode: 200});
  Sentry.getIsolationScope().clear();
});

describe('an event', () => {
  it('identifies the user by id only', async () => {
    crashReporter.setUserId('user-1');

    const event = await sendReport(new Error('Signed in'));

    expect(event.user).toEqual({id: 'user-1'});
  });

  it('has no user id after sign-out', async () => {
    crashReporter.setUserId('user-1');
    crashReporter.setUserId(null);

    const event = await sendReport(new Error('Signed out'));

    expect(event.user?.id).toBeUndefined();
  });

  it("keeps the error's type and stack trace", async () => {
    const error = new TypeError('Invalid parcel');
    error.stack =
      'TypeError: Invalid parcel\n    at bookParcel (address at index.android.bundle:1:2048)';

    const event = await sendReport(error);

    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: {frames: [{function: 'bookParcel', lineno: 1}]},
      },
    ]);
  });
});

describe('private data', () => {
  it.each([
    ['an error message', new Error(PRIVATE_TEXT)],
    [
      'a multi-line message',
      new Error(`Failed\n    at ${PRIVATE_TEXT} (app://parcel)`),
    ],
    ["an error's cause", new Error('Failed', {cause: new Error(PRIVATE_TEXT)})],
    [
      'a server refusal',
      new ApiError({
        code: 'invalid',
        message: PRIVATE_TEXT,
        fieldErrors: {contents: PRIVATE_TEXT},
      }),
    ],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', {contents: PRIVATE_TEXT}],
  ])('is removed from %s', async (_source, error) => {
    await sendReport(error);

    expect(serializeEnvelopes()).not.toMatch(PRIVATE_PATTERN);
  });

  // Integrations, including the one that merges in the Android SDK's scope, are event processors.
  it.each<[string, Sentry.Event]>([
    [
      'native breadcrumbs',
      {breadcrumbs: [{type: 'http', data: {url: SEARCH_URL}}]},
    ],
    ['the request', {request: {url: SEARCH_URL}}],
    ['the device context', {contexts: {device: {name: "Adaeze's phone"}}}],
    ['the user', {user: {id: 'user-1', username: 'Adaeze'}}],
    ['tags', {tags: {search: PRIVATE_TEXT}}],
    ['extra data', {extra: {parcel: PRIVATE_TEXT}}],
  ])('is removed from %s', async (source, fields) => {
    await Sentry.withScope(scope => {
      scope.addEventProcessor(event => ({...event, ...fields}));
      return sendReport(new Error(source));
    });

    expect(serializeEnvelopes()).not.toMatch(PRIVATE_PATTERN);
  });

  it('is not recorded in a breadcrumb', () => {
    Sentry.addBreadcrumb({type: 'http', data: {url: SEARCH_URL}});

    expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
  });

  it.each([
    'attachScreenshot',
    'attachViewHierarchy',
    'replaysOnErrorSampleRate',
    'replaysSessionSampleRate',
    'tracesSampleRate',
  ])('is not collected through %s, which bypasses beforeSend', option => {
    expect(Sentry.getClient()?.getOptions()).not.toHaveProperty(option);
  });
});

it('logs nothing when Sentry is unreachable', async () => {
  const logError = jest.spyOn(console, 'error');
  const logWarning = jest.spyOn(console, 'warn');
  mockSendEnvelope.mockRejectedValue(new TypeError('Network request failed'));

  await sendReport(new Error('Offline'));

  expect(logError).not.toHaveBeenCalled();
  expect(logWarning).not.toHaveBeenCalled();
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});
