import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_NAME = /\.(bundle|jsbundle|js)(\?|$)/;

function filterFrames(frames: StackFrame[] = []): StackFrame[] {
  // The stack parser can mistake a line of a multi-line message for a frame.
  return frames
    .filter((frame) => BUNDLE_FILE_NAME.test(frame.filename ?? ''))
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function filterException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    // Other messages can quote user data: a database error lists its bound parameters.
    value: type === 'ApiError' ? value : undefined,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: filterFrames(stacktrace?.frames) },
  };
}

/** Rebuilds `event` from an allow-list, so a field that the SDK adds later is not sent. */
export function filterEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user && { id: event.user.id },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: { values: event.exception?.values?.map(filterException) },
  };
}
