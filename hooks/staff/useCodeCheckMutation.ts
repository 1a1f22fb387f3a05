import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { usePorts } from '../../contexts/PortsContext';
import { getErrorBody } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { ErrorBody } from '../../shared/contract/errors';
import type { StaffOrder } from '../../shared/contract/orders';
import { useStoredState } from '../useStoredState';

const REJECTION_CODES = [
  'TOO_EARLY',
  'TOO_LATE',
  'ALREADY_COLLECTED',
  'ORDER_REFUNDED',
  'CODE_UNKNOWN',
] as const;
const NO_KEYS: Record<string, string> = {};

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
  const [keysByCode, setKeysByCode] = useStoredState('codeCheckKeys', NO_KEYS);
  return useMutation({
    mutationFn: code => {
      const idempotencyKey = keysByCode[code] ?? randomUUID();
      setKeysByCode(keys => ({ ...keys, [code]: idempotencyKey }));
      return apiClient.checkPickupCode({ code }, idempotencyKey);
    },
    onSettled: (_order, error, code) => {
      if (!error || getCodeRejection(error)) {
        setKeysByCode(({ [code]: _usedKey, ...otherKeys }) => otherKeys);
      }
      void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.orders });
      void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.summary });
    },
  });
}
