const DEFAULT_API_PORT = '4000';

/** The dev API runs on the same machine as Metro. */
export function getDevApiUrl(metroHostname) {
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
