import { i18n } from '../../locales/i18n';
import { formatNumber, getDeviceLocale } from './locale';

const KM_PER_MILE = 1.609344;
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

export function usesMiles() {
  const { measurementSystem, regionCode } = getDeviceLocale();
  return measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.includes(regionCode);
}

/** "4.2 km" or "2.6 mi", without decimals from 10 upward. */
export function formatDistance(distanceKm) {
  const isMiles = usesMiles();
  const distance = Math.max(isMiles ? distanceKm / KM_PER_MILE : distanceKm, 0.1);
  return i18n.t(isMiles ? 'distance.miles' : 'distance.kilometers', {
    distance: formatNumber(distance, { maximumFractionDigits: distance < 10 ? 1 : 0 }),
  });
}
