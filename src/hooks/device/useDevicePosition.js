import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from './services';
import { queryKeys } from '../queries/queryKeys';

const POSITION_STALE_MS = 5 * 60_000;
const FIRST_POSITION_TIMEOUT_MS = 3000;

/** About 100 m: enough for distances, and GPS jitter does not restart the search. */
const roundCoordinate = (degrees) => Number(degrees.toFixed(3));

/**
 * Reads the position when the user has allowed it; only `enableLocation()` prompts. Both are read
 * again when the app returns to the foreground, such as from the system settings.
 *
 * `isSettled` turns true once the position is known, unobtainable or slow to arrive. `problem` is
 * 'not_permitted', 'unavailable' (permitted, but no position) or null.
 */
export function useDevicePosition() {
  const { location, links } = useServices();
  const queryClient = useQueryClient();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const permission = useQuery({
    queryKey: queryKeys.device.locationPermission,
    queryFn: () => location.getPermissionStatus(),
  });
  const isGranted = permission.data === 'granted';
  const position = useQuery({
    queryKey: queryKeys.device.position,
    queryFn: async () => {
      const { lat, lng } = await location.getPosition();
      return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
    },
    enabled: isGranted,
    staleTime: POSITION_STALE_MS,
  });
  const isPending = permission.isPending || (isGranted && position.isPending);

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  async function enableLocation() {
    if (isGranted) {
      await position.refetch();
    } else if (permission.data === 'blocked') {
      await links.openSettings();
    } else {
      queryClient.setQueryData(
        queryKeys.device.locationPermission,
        await location.requestPermission(),
      );
    }
  }

  function getProblem() {
    if (isPending) return null;
    if (!isGranted) return 'not_permitted';
    return position.data ? null : 'unavailable';
  }

  return {
    position: isGranted ? position.data : undefined,
    isSettled: !isPending || hasTimedOut,
    problem: getProblem(),
    enableLocation,
  };
}
