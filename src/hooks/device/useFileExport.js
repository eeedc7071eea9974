import { useMutation } from '@tanstack/react-query';

import { useServices } from './services';

/** A mutation that opens the share sheet with the result of `loadFile(variables)`. */
export function useFileExport(loadFile) {
  const { share } = useServices();
  return useMutation({
    mutationFn: async (variables) => share.shareFile(await loadFile(variables)),
  });
}
