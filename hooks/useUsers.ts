import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  declineJoinRequest,
  listUsers,
  updateUser,
  type ListUsersParams,
  type UserResponse,
  type UserUpdate,
} from '../services/api/generated';
import { fetchAllPages } from '../services/queries/paging';

/** Everyone in the company who matches `filter`. Office and admin only. */
export function useUsers(
  filter: Pick<ListUsersParams, 'role' | 'status'> = {},
): UseQueryResult<UserResponse[]> {
  return useQuery({
    queryKey: ['users', 'list', filter],
    queryFn: ({ signal }) => fetchAllPages((page) => listUsers({ ...filter, ...page }, { signal })),
  });
}

export function useActiveDrivers(): UseQueryResult<UserResponse[]> {
  return useUsers({ role: 'driver', status: 'active' });
}

function useUserMutation<Input>(
  sendChange: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    onSettled: () => {
      // A driver who is deactivated or changes role loses their assigned jobs.
      for (const resource of ['users', 'drivers', 'jobs']) {
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}

export function useUpdateUser(userId: string): UseMutationResult<unknown, Error, UserUpdate> {
  return useUserMutation((changes) => updateUser(userId, changes));
}

export function useDeclineJoinRequest(userId: string): UseMutationResult<unknown, Error, void> {
  return useUserMutation(() => declineJoinRequest(userId));
}
