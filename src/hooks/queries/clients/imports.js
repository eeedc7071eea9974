import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '../../../lib/api/errors';
import {
  commitImport,
  createImport,
  deleteImport,
  getImport,
  listImports,
  updateImport,
} from '../../../lib/api/resources/clients';
import { useServices } from '../../device/services';
import { useInvalidateBookingData } from '../mutations';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

// The server refuses a larger file too. Checking here saves the upload.
const MAX_FILE_BYTES = 5 * 1024 * 1024;

function useStorePreview() {
  const queryClient = useQueryClient();
  return (preview) =>
    queryClient.setQueryData(queryKeys.clients.importPreview(preview.id), preview);
}

export function useImports() {
  return useScreenQuery({ queryKey: queryKeys.clients.imports, queryFn: listImports });
}

/** The mutation takes the result of `documents.pickDocument`. `progress` runs from 0 to 1. */
export function useCreateImport() {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    async mutationFn(document) {
      if (document.size > MAX_FILE_BYTES) {
        const message = `size ${document.size} exceeds ${MAX_FILE_BYTES} bytes`;
        throw new ApiError({ status: 413, code: 'import_file_too_large', message });
      }
      setProgress(0);
      return createImport(document, setProgress);
    },
    onSuccess: useStorePreview(),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.clients.imports });
    },
  });
  return { ...mutation, progress };
}

export function useImportPreview(importId, { enabled }) {
  return useQuery({
    queryKey: queryKeys.clients.importPreview(importId),
    queryFn: () => getImport(importId),
    enabled,
  });
}

/** The mutation takes an `ImportChange`. Changes are sent one at a time, so the last preview wins. */
export function useUpdateImport(importId) {
  return useMutation({
    mutationFn: (change) => updateImport(importId, change),
    scope: { id: importId },
    onSuccess: useStorePreview(),
  });
}

export function useCommitImport(importId) {
  const { haptics } = useServices();
  return useMutation({
    mutationFn: (params) => commitImport(importId, params),
    onSuccess: () => haptics.notifySuccess(),
    onSettled: useInvalidateBookingData(),
  });
}

/** The mutation takes the import's id. */
export function useUndoImport() {
  return useMutation({ mutationFn: deleteImport, onSettled: useInvalidateBookingData() });
}
