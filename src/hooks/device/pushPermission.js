import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePushPromptStore } from '../../stores/pushPromptStore';
import { useServices } from './services';
import { useMode } from '../queries/accounts/session';
import { queryKeys } from '../queries/queryKeys';

/**
 * Returns the permission's status, or undefined until it is known. It is read again whenever the
 * app returns to the foreground, since the user may come from the system settings.
 */
export function usePushPermissionStatus() {
  const { push } = useServices();
  return useQuery({
    queryKey: queryKeys.device.pushPermission,
    queryFn: () => push.getPermissionStatus(),
    refetchOnWindowFocus: true,
  }).data;
}

/** Returns the props of PushPermissionCard and PushDisabledBanner. At most one of them shows. */
export function usePushPrompt() {
  const { push, links } = useServices();
  const queryClient = useQueryClient();
  const mode = useMode();
  const status = usePushPermissionStatus();
  const { isDismissed, dismissPrompt } = usePushPromptStore();
  const permissionRequest = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess(newStatus) {
      queryClient.setQueryData(queryKeys.device.pushPermission, newStatus);
      if (newStatus !== 'granted') dismissPrompt();
    },
  });

  const isPromptVisible = status === 'undetermined' && !isDismissed;
  const isBlocked = status === 'blocked';
  return {
    mode,
    isPromptVisible,
    isDisabled: Boolean(status) && status !== 'granted' && !isPromptVisible,
    isBlocked,
    onEnable: () => (isBlocked ? links.openSettings() : permissionRequest.mutate()),
    onDismiss: dismissPrompt,
  };
}
