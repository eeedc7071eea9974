import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  getGuideQrImage,
  getPublicGuide,
  listEndorsers,
  listGuides,
  removeEndorser,
  setEndorsement,
} from '../../../lib/api/resources/publicGuides';
import { showErrorToast } from '../../../lib/errorToast';
import { useServices } from '../../device/services';
import { useFileExport } from '../../device/useFileExport';
import { useCurrentUser } from '../accounts/session';
import { useInvalidateResources } from '../mutations';
import { usePagedQuery, useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';
import { useOwnGuideProfile } from './guideProfile';

/** Waits while `slug` is undefined. The key holds the viewer, on whom the response depends. */
export function usePublicGuide(slug) {
  const viewerId = useCurrentUser()?.id;
  return useScreenQuery({
    queryKey: queryKeys.catalog.publicGuide(slug, viewerId),
    queryFn: () => getPublicGuide(slug),
    enabled: Boolean(slug),
  });
}

/** Lists the other guides, nearest to the signed-in guide's area first. */
export function useGuideDirectory(searchText) {
  const { data: profile, isLoading: isProfileLoading } = useOwnGuideProfile();
  const params = { q: searchText || undefined, lat: profile?.lat, lng: profile?.lng };
  return usePagedQuery({
    queryKey: queryKeys.search.guideDirectory(params),
    fetchPage: (cursor) => listGuides({ ...params, cursor }),
    enabled: !isProfileLoading,
    placeholderData: keepPreviousData,
  });
}

/** Stays pending until the guides are refetched, so that a toggle never shows its old state. */
export function useSetEndorsement() {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const invalidateDependents = useInvalidateResources(['packages', 'handovers']);
  return useMutation({
    mutationFn: setEndorsement,
    onSuccess() {
      haptics.selectionChanged();
      invalidateDependents();
      return queryClient.invalidateQueries({ queryKey: queryKeys.catalog.guides });
    },
    onError: showErrorToast,
  });
}

/** Its variable is a guide's slug, whose QR code goes to the share sheet as an image. */
export function useQrImageExport() {
  return useFileExport(async (slug) => ({
    fileName: `trailhand-${slug}-qr.png`,
    mimeType: 'image/png',
    content: await getGuideQrImage(slug),
  }));
}

export function useEndorsers(slug) {
  return usePagedQuery({
    queryKey: queryKeys.reviews.endorsers(slug),
    fetchPage: (cursor) => listEndorsers(slug, { cursor }),
  });
}

export function useRemoveEndorser() {
  return useMutation({
    mutationFn: removeEndorser,
    onSettled: useInvalidateResources(['guides', 'guideProfile', 'packages']),
  });
}
