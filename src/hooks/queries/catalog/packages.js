import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  createPackage,
  deletePackage,
  duplicatePackage,
  getPackage,
  listCurrencies,
  listOwnPackages,
  updatePackage,
} from '../../../lib/api/resources/packages';
import { useCurrentUser } from '../accounts/session';
import { useIdempotentMutation, useInvalidateResources } from '../mutations';
import { usePagedQuery } from '../queries';
import { affectedResources, queryKeys } from '../queryKeys';

export function useInvalidatePackageData() {
  return useInvalidateResources(affectedResources.package);
}

/** All of the signed-in guide's packages. It is disabled for a user without a guide profile. */
export function useOwnPackages() {
  const user = useCurrentUser();
  const query = usePagedQuery({
    queryKey: queryKeys.catalog.ownPackages,
    fetchPage: listOwnPackages,
    enabled: Boolean(user?.has_guide_profile),
    meta: { isPersisted: true },
  });

  const { isError, loadMore } = query;
  useEffect(() => {
    if (!isError) loadMore();
  }, [isError, loadMore]);

  return query;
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

/** When an attempt whose response was lost did create the package, the retry corrects it. */
async function createOrCorrectPackage(input, idempotencyKey) {
  try {
    return await createPackage(input, idempotencyKey);
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') throw error;
    return updatePackage(error.details.resource_id, input);
  }
}

export function useCreatePackage() {
  return useIdempotentMutation({
    mutationFn: createOrCorrectPackage,
    onSettled: useInvalidatePackageData(),
  });
}

/** The mutation takes `{ packageId, changes }`. */
export function useUpdatePackage() {
  return useMutation({
    mutationFn: ({ packageId, changes }) => updatePackage(packageId, changes),
    onSuccess: useInvalidatePackageData(),
  });
}

export function useDuplicatePackage() {
  return useIdempotentMutation({
    mutationFn: duplicatePackage,
    onSettled: useInvalidatePackageData(),
  });
}

export function useDeletePackage() {
  return useMutation({ mutationFn: deletePackage, onSuccess: useInvalidatePackageData() });
}
