import { useCurrentUser } from '../../contexts/SessionContext';
import type { NotificationToggles, User } from '../../shared/contract/accounts';
import { useErrorMessages } from '../useErrorMessages';
import { useUpdateUserMutation } from './useUpdateUserMutation';

/** Returns the new value while it is being saved. A failed save reverts it and shows the error. */
export function useUserField<Name extends 'role' | keyof NotificationToggles>(
  name: Name,
): [User[Name], (value: User[Name]) => void] {
  const savedUser = useCurrentUser();
  const { showErrorToast } = useErrorMessages();
  const { mutateAsync: updateUser, isPending, variables } = useUpdateUserMutation();
  const user: User = isPending ? { ...savedUser, ...variables } : savedUser;
  return [user[name], value => void updateUser({ [name]: value }).catch(showErrorToast)];
}
