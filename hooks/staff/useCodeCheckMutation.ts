import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { usePorts } from '../../contexts/PortsContext';
import { getErrorBody } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import { getServerTime } from '../../services/serverClock';
import type { ErrorBody } from '../../shared/contract/errors';
import type { StaffOrder } from '../../shared/contract/orders';
import { MINUTE_MS } from '../../shared/rules/time';
import { useStoredState } from '../useStoredState';

const REJECTION_CODES = [
  'TOO_EARLY',
  'TOO_LATE',
  'ALREADY_COLLECTED',
  'ORDER_REFUNDED',
  'CODE_UNKNOWN',
] as const;
/** A later check of the same code is a new visit, and must not repeat an earlier success. */
const RETRY_PERIOD_MS = 10 * MINUTE_MS;

/** A request that the server has neither accepted nor rejected, as far as the app knows. */
interface UnconfirmedCheck {
  code: string;
  idempotencyKey: string;
  expiresAtMs: number;
}

const NO_CHECKS: UnconfirmedCheck[] = [];

export type CodeRejection = Extract<ErrorBody, { code: (typeof REJECTION_CODES)[number] }>;

/** Returns the server's verdict on the code, or undefined when the check itself failed. */
export function getCodeRejection(error: unknown): CodeRejection | undefined {
  const body = getErrorBody(error);
  return REJECTION_CODES.some(code => code === body?.code) ? (body as CodeRejection) : undefined;
}

/**
 * A code keeps its idempotency key until the server accepts or rejects it, also across restarts.
 * A retry after a lost response therefore succeeds instead of reporting `ALREADY_COLLECTED`.
 */
export function useCodeCheckMutation(): UseMutationResult<StaffOrder, Error, string> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const [unconfirmedChecks, setUnconfirmedChecks] = useStoredState(
    'unconfirmedCodeChecks',
    NO_CHECKS,
  );
  return useMutation({
    mutationFn: code => {
      const nowMs = getServerTime();
      const recentChecks = unconfirmedChecks.filter(check => nowMs < check.expiresAtMs);
      const idempotencyKey =
        recentChecks.find(check => check.code === code)?.idempotencyKey ?? randomUUID();
      setUnconfirmedChecks([
        ...recentChecks.filter(check => check.code !== code),
        { code, idempotencyKey, expiresAtMs: nowMs + RETRY_PERIOD_MS },
      ]);
      return apiClient.checkPickupCode({ code }, idempotencyKey);
    },
    onSettled: (_order, error, code) => {
      if (!error || getCodeRejection(error)) {
        setUnconfirmedChecks(checks => checks.filter(check => check.code !== code));
      }
      void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.orders });
      void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.summary });
    },
  });
}
