import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInteger, formatMoney, Formatter } from '../i18n/formatter';
import { RequestError } from '../services/ports/RequestError';
import { showToast } from '../services/toast';
import type { ErrorBody, FieldError } from '../shared/contract/errors';
import { SECOND_MS } from '../shared/rules/time';

interface ErrorMessages {
  getErrorMessage: (error: unknown) => string;
  getFieldErrorMessage: (error: FieldError | undefined) => string | undefined;
  showErrorToast: (error: unknown) => void;
}

function translateErrorBody(t: TFunction, body: ErrorBody): string {
  switch (body.code) {
    case 'RATE_LIMITED':
      return t('errors.RATE_LIMITED', {
        duration: new Formatter(t).formatDuration(body.details.retryAfterSeconds * SECOND_MS),
      });
    case 'DELETION_BLOCKED':
      return t(`errors.DELETION_BLOCKED.${body.details.reason}`);
    case 'NOT_ENOUGH_STOCK':
      return t('errors.NOT_ENOUGH_STOCK', { count: body.details.remaining });
    case 'TOTAL_CHANGED':
      return t('errors.TOTAL_CHANGED', { total: formatMoney(body.details.totalKzt) });
    case 'STOCK_BELOW_SOLD':
      return t('errors.STOCK_BELOW_SOLD', body.details);
    default:
      // A newer server can send a code that this version has no translation for.
      return t(`errors.${body.code}`, { defaultValue: body.message });
  }
}

function translateError(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestError)) {
    return t('errors.INTERNAL_ERROR');
  }
  if (error.body) {
    return translateErrorBody(t, error.body);
  }
  return t(error.kind === 'timeout' ? 'errors.timeout' : 'errors.unreachable');
}

function translateFieldError(t: TFunction, error: FieldError): string {
  switch (error.code) {
    case 'TOO_SHORT':
      return t('validation.TOO_SHORT', { count: error.min });
    case 'TOO_LONG':
      return t('validation.TOO_LONG', { count: error.max });
    case 'OUT_OF_RANGE':
      return t('validation.OUT_OF_RANGE', {
        min: formatInteger(error.min),
        max: formatInteger(error.max),
      });
    case 'TOO_MANY_ITEMS':
      return t('validation.TOO_MANY_ITEMS', { max: error.max });
    default:
      return t(`validation.${error.code}`);
  }
}

export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation();
  return useMemo<ErrorMessages>(
    () => ({
      getErrorMessage: error => translateError(t, error),
      getFieldErrorMessage: error => error && translateFieldError(t, error),
      showErrorToast: error => showToast('error', translateError(t, error)),
    }),
    [t],
  );
}
