import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createPackage,
  duplicatePackage,
  getPackage,
  listCurrencies,
  listOwnPackages,
  updatePackage,
} from '../../../lib/api/packages';
import { useIdempotentMutation, useInvalidateResources, usePagedQuery } from '../queries';
import { useCurrentUser } from '../accounts/session';
import { affectedResources, queryKeys } from '../queryKeys';

export function useInvalidatePackageData() {
  return useInvalidateResources(affectedResources.package);
}

/** The signed-in guide's packages. The query is disabled for a user without a guide profile. */
export function useOwnPackages() {
  const user = useCurrentUser();
  return usePagedQuery({
    queryKey: queryKeys.catalog.ownPackages,
    fetchPage: listOwnPackages,
    enabled: Boolean(user?.has_guide_profile),
    meta: { isPersisted: true },
  });
}

/** The package in the editor, or null for a new one. */
export function useEditedPackage(packageId) {
  return useQuery({
    queryKey: queryKeys.catalog.editedPackage(packageId),
    queryFn: () => (packageId ? getPackage(packageId) : null),
  });
}

export function useCurrencies() {
  return useQuery({
    queryKey: queryKeys.catalog.currencies,
    queryFn: listCurrencies,
    staleTime: Infinity,
  });
}

/** Creates a package when `packageId` is undefined, and updates it otherwise. */
export function useSavePackage(packageId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      packageId ? updatePackage(packageId, input) : createPackage(input, idempotencyKey),
    onSuccess: useInvalidatePackageData(),
  });
}

export function useDuplicatePackage() {
  return useMutation({ mutationFn: duplicatePackage, onSuccess: useInvalidatePackageData() });
}
