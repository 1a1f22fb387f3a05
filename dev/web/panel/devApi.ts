import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import axios from 'axios';
import { DEFAULT_BACKOFFICE_TOKEN } from '../../defaults';

const POLL_INTERVAL_MS = 2000;
const backofficeToken =
  (import.meta.env.BACKOFFICE_TOKEN as string | undefined) ?? DEFAULT_BACKOFFICE_TOKEN;

export const devApi = axios.create({ headers: { authorization: `Bearer ${backofficeToken}` } });

export function usePolledQuery<Result>(path: string): UseQueryResult<Result> {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await devApi.get<Result>(path)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Runs the action passed to `mutate`, then refreshes the panel. */
export function usePanelAction(): UseMutationResult<unknown, Error, () => Promise<unknown>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: error => window.alert(error.message),
  });
}
