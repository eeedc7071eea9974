/** Mounted once, inside the navigation container and after it is ready. */
export function usePushRegistration() {}
