import { useMutation } from '@tanstack/react-query';

import {
  blockUser,
  createReport,
  deleteAccount,
  getDeletionBlockers,
  listBlockedUsers,
  unblockUser,
} from '../../../lib/api/safety';
import { useInvalidateResources, usePagedQuery, useScreenQuery } from '../queries';

const RESOURCES_FILTERED_BY_BLOCKS = ['blockedUsers', 'search', 'packages', 'guides', 'reviews'];

export function useCreateReport() {
  return useMutation({ mutationFn: createReport });
}

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: ['blockedUsers'], fetchPage: listBlockedUsers });
}

export function useBlockUser() {
  const invalidateContent = useInvalidateResources(RESOURCES_FILTERED_BY_BLOCKS);
  return useMutation({ mutationFn: blockUser, onSuccess: invalidateContent });
}

export function useUnblockUser() {
  const invalidateContent = useInvalidateResources(RESOURCES_FILTERED_BY_BLOCKS);
  return useMutation({ mutationFn: unblockUser, onSuccess: invalidateContent });
}

export function useDeletionBlockers() {
  return useScreenQuery({ queryKey: ['deletionBlockers'], queryFn: getDeletionBlockers });
}

export function useDeleteAccount() {
  const invalidateBlockers = useInvalidateResources(['deletionBlockers']);
  return useMutation({ mutationFn: deleteAccount, onError: invalidateBlockers });
}
