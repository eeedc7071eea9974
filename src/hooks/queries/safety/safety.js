import { useMutation } from '@tanstack/react-query';

import {
  blockUser,
  createReport,
  deleteAccount,
  getDeletionBlockers,
  listBlockedUsers,
  unblockUser,
} from '../../../lib/api/resources/safety';
import { useInvalidateResources } from '../mutations';
import { usePagedQuery, useScreenQuery } from '../queries';
import { affectedResources, queryKeys } from '../queryKeys';

export function useCreateReport() {
  return useMutation({ mutationFn: createReport });
}

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: queryKeys.safety.blockedUsers, fetchPage: listBlockedUsers });
}

export function useBlockUser() {
  const invalidateContent = useInvalidateResources(affectedResources.userBlock);
  return useMutation({ mutationFn: blockUser, onSuccess: invalidateContent });
}

export function useUnblockUser() {
  const invalidateContent = useInvalidateResources(affectedResources.userBlock);
  return useMutation({ mutationFn: unblockUser, onSuccess: invalidateContent });
}

export function useDeletionBlockers() {
  return useScreenQuery({
    queryKey: queryKeys.accounts.deletionBlockers,
    queryFn: getDeletionBlockers,
  });
}

export function useDeleteAccount() {
  const invalidateBlockers = useInvalidateResources(['deletionBlockers']);
  return useMutation({ mutationFn: deleteAccount, onError: invalidateBlockers });
}
