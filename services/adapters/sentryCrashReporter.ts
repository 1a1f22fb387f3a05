import {
  addBreadcrumb,
  type Breadcrumb,
  captureException,
  type ErrorEvent,
  init,
} from '@sentry/react-native';
import type { CrashReporter } from '../ports/CrashReporter';

const FAILED_REQUEST_CATEGORY = 'api.failure';

const QUERY_STRING = /\?\w+=\S*/g;
/** Session tokens and UUIDs. */
const LONG_IDENTIFIER = /[\w-]{36,}/g;
/** Four or more digits with any separators: phone numbers, codes and coordinates. */
const LONG_NUMBER = /\d(?:[\s().,-]*\d){3,}/g;

function redactText(text: string | undefined): string | undefined {
  return text
    ?.replace(QUERY_STRING, '?[query]')
    .replace(LONG_IDENTIFIER, '[id]')
    .replace(LONG_NUMBER, '[number]');
}

/** The SDK's own breadcrumbs hold URLs, console output and the labels of tapped elements. */
function isFailedRequest(breadcrumb: Breadcrumb): boolean {
  return breadcrumb.category === FAILED_REQUEST_CATEGORY;
}

function scrubEvent(event: ErrorEvent): ErrorEvent {
  // `extra` holds every property of a thrown value that is not an Error.
  const { extra, request, user, ...safeFields } = event;
  return {
    ...safeFields,
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map(error => ({ ...error, value: redactText(error.value) })),
    },
    // Native breadcrumbs are merged in without passing `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.filter(isFailedRequest),
  };
}

/** Also installs Sentry's handlers for unhandled errors. Without `dsn`, every call is a no-op. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      beforeBreadcrumb: breadcrumb => (isFailedRequest(breadcrumb) ? breadcrumb : null),
      beforeSend: scrubEvent,
      // Native crash reports skip both hooks, so the native breadcrumb sources are disabled.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableSystemEventBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
    });
  }
  return {
    reportError(error) {
      captureException(error);
    },
    recordFailedRequest(request) {
      addBreadcrumb({ category: FAILED_REQUEST_CATEGORY, level: 'warning', data: request });
    },
  };
}
