import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  checkSlug,
  deleteProfilePhoto,
  getOwnGuideProfile,
  listTimeZones,
  lookUpTimeZone,
  markLinkShared,
  saveGuideProfile,
  uploadProfilePhoto,
} from '../../../lib/api/resources/guideProfile';
import { useSessionStore } from '../../../stores/sessionStore';
import { useCurrentUser } from '../accounts/session';
import { useInvalidateResources } from '../mutations';
import { useScreenQuery } from '../queries';
import { affectedResources, queryKeys } from '../queryKeys';

const SLUG_DEBOUNCE_MS = 400;

/** The signed-in guide's profile. The query is disabled for a user who has none. */
export function useOwnGuideProfile() {
  const user = useCurrentUser();
  return useScreenQuery({
    queryKey: queryKeys.catalog.ownProfile,
    queryFn: getOwnGuideProfile,
    enabled: Boolean(user?.has_guide_profile),
    meta: { isPersisted: true },
  });
}

export function useInvalidateProfileData() {
  return useInvalidateResources(affectedResources.profile);
}

export function useSaveGuideProfile() {
  const queryClient = useQueryClient();
  const invalidateProfileData = useInvalidateProfileData();

  function storeProfile(profile) {
    const { user, updateUser } = useSessionStore.getState();
    queryClient.setQueryData(queryKeys.catalog.ownProfile, profile);
    // The next screen needs has_guide_profile before the refetch of ['me'] ends.
    updateUser({ ...user, has_guide_profile: true });
    invalidateProfileData();
  }

  return useMutation({ mutationFn: saveGuideProfile, onSuccess: storeProfile });
}

/** The mutation takes a picked photo, or null to remove the stored one. */
export function useSaveProfilePhoto() {
  return useMutation({
    mutationFn: (photo) => (photo ? uploadProfilePhoto(photo.file) : deleteProfilePhoto()),
    onSuccess: useInvalidateProfileData(),
  });
}

export function useMarkLinkShared() {
  return useMutation({
    mutationFn: markLinkShared,
    onSuccess: useInvalidateResources(['guideProfile']),
  });
}

/** Returns `{ isChecking, availability }` for the typed slug. A failed check leaves both unset. */
export function useSlugCheck(slug) {
  const [debouncedSlug] = useDebounce(slug, SLUG_DEBOUNCE_MS);
  const { data, isLoading } = useQuery({
    queryKey: queryKeys.catalog.slugAvailability(debouncedSlug),
    queryFn: () => checkSlug(debouncedSlug),
    enabled: debouncedSlug !== '',
    gcTime: 0,
  });
  const isTyping = slug !== debouncedSlug;
  return { isChecking: isTyping || isLoading, availability: isTyping ? undefined : data };
}

/** Returns the time zone that the profile would get with `pin`, once it is known. */
export function usePinTimeZone(pin) {
  const { data } = useQuery({
    queryKey: queryKeys.catalog.pinTimeZone(pin),
    queryFn: () => lookUpTimeZone(pin),
    enabled: pin !== null,
  });
  return data?.time_zone;
}

export function useTimeZones({ enabled }) {
  return useQuery({
    queryKey: queryKeys.catalog.timeZones,
    queryFn: listTimeZones,
    enabled,
    staleTime: Infinity,
  });
}
