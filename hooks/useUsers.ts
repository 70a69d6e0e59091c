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
  type UserResponse,
  type UserUpdate,
} from '../services/api/generated';
import { fetchAllPages } from '../services/queries/paging';

/** Everyone in the company, join requests included. Office and admin only. */
export function useUsers(): UseQueryResult<UserResponse[]> {
  return useQuery({
    queryKey: ['users', 'list'],
    queryFn: ({ signal }) => fetchAllPages((page) => listUsers(page, { signal })),
  });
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
