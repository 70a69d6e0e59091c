import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteMe, SafetyCategory, withdrawJoinRequest } from '../services/api/generated';
import { useServices } from './useServices';
import { useStores } from './useStores';

export function useWithdrawJoinRequest(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => withdrawJoinRequest().then(session.updateUser) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  const { safetyDrafts } = useStores();
  return useMutation({
    async mutationFn() {
      await deleteMe();
      await Promise.all(Object.values(SafetyCategory).map(safetyDrafts.discard));
      await session.signOut();
    },
  });
}
