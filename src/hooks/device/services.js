import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/**
 * Returns the device services that the entry point passed to `<App>`.
 * `src/platform/index.js` lists them, and each module there documents its functions.
 */
export function useServices() {
  return useContext(ServicesContext);
}
