import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { getErrorBody } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { LocationDetail, LocationInput } from '../../shared/contract/locations';
import { getChangedFields } from '../../utils/changedFields';

/** Creates the location when `savedLocation` is null; otherwise sends only the changed fields. */
export function useSaveLocationMutation(
  savedLocation: LocationDetail | null,
): UseMutationResult<LocationDetail, Error, LocationInput> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();

  async function createLocation(input: LocationInput): Promise<LocationDetail> {
    try {
      return await apiClient.createStaffLocation(input);
    } catch (error) {
      // An earlier attempt created the location, but its response was lost.
      if (getErrorBody(error)?.code === 'LOCATION_ALREADY_EXISTS') {
        return apiClient.updateStaffLocation(input);
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: input =>
      savedLocation
        ? apiClient.updateStaffLocation(getChangedFields(savedLocation, input))
        : createLocation(input),
    onSuccess: async location => {
      await queryClient.cancelQueries({ queryKey: cacheKeys.staff.location });
      queryClient.setQueryData(cacheKeys.staff.location, location);
      void queryClient.invalidateQueries({ queryKey: cacheKeys.catalog.all });
    },
  });
}
