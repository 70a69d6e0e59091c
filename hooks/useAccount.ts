import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteMe, withdrawJoinRequest } from '../services/api/generated';
import { useServices } from './useServices';

export function useWithdrawJoinRequest(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => withdrawJoinRequest().then(session.updateUser) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => deleteMe().then(session.signOut) });
}
