import type {ErrorEvent, Exception} from '@sentry/react-native';
import {ApiError} from '../../api/apiError';

/** A code such as `guests.create`, or a count too short for a phone number. */
const ALLOWED_TAG_VALUE = /^([a-z_.]+|\d{1,6})$/;

/**
 * Copies the fields that cannot hold user data into a new event. No pattern
 * recognises a guest's name, so free text is dropped, including each error's
 * message. The error's type, stack and tags identify the failure.
 */
export function scrubEvent(
  event: ErrorEvent,
  {originalException}: {originalException?: unknown},
): ErrorEvent {
  const description = describeError(originalException);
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
    contexts: {
      app: event.contexts?.app,
      device: event.contexts?.device,
      os: event.contexts?.os,
    },
    tags: Object.fromEntries(
      Object.entries(event.tags ?? {}).filter(([, value]) =>
        ALLOWED_TAG_VALUE.test(String(value)),
      ),
    ),
    exception: {
      values: event.exception?.values?.map(exception =>
        scrubException(exception, description),
      ),
    },
  };
}

function describeError(error: unknown) {
  return error instanceof ApiError
    ? `code ${error.code}, status ${error.status}`
    : '[Filtered]';
}

function scrubException(exception: Exception, description: string): Exception {
  return {
    type: exception.type,
    value: description,
    mechanism: exception.mechanism,
    stacktrace: exception.stacktrace && {
      // The stack parser reads a URL in a multi-line message as a frame
      // without a line number.
      frames: exception.stacktrace.frames?.filter(
        frame => frame.lineno !== undefined || frame.instruction_addr,
      ),
    },
  };
}
