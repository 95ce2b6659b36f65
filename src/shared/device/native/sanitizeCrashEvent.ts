import type {ErrorEvent, Exception} from '@sentry/react-native';

/** Copies an allowlist of fields, so that a field added by a later SDK version is not sent. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  const {device, os} = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user && {id: event.user.id},
    contexts: {
      device: {manufacturer: device?.manufacturer, model: device?.model},
      os: {name: os?.name, version: os?.version},
    },
    exception: {values: event.exception?.values?.map(sanitizeException)},
  };
}

/** Omits the message, which can quote user input or a server response. */
function sanitizeException({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  // The SDK can parse a line of a multi-line message as a frame, which then has no line number.
  const frames = stacktrace?.frames?.filter(
    frame => frame.lineno !== undefined,
  );
  return {type, mechanism, stacktrace: frames && {frames}};
}
