import { i18n } from '../../locales/i18n';
import { isSamePin } from './pins';
import { formatTimeZone } from './timeZones';

const t = i18n.getFixedT(null, 'catalog');

const countBookings = (packages) =>
  packages.reduce((sum, tripPackage) => sum + tripPackage.upcoming_booking_count, 0);

/** Returns a sentence for each effect that moving the pin of `profile` has on its `packages`. */
export function describeAreaMove(profile, packages, timeZone = profile.time_zone) {
  const movedPackages = packages.filter((tripPackage) => isSamePin(tripPackage, profile));
  const keptCount = packages.length - movedPackages.length;
  const notifiedCount = countBookings(movedPackages);
  const isNewZone = timeZone !== profile.time_zone && packages.length > 0;
  return [
    movedPackages.length > 0 && t('areaMove.moved', { count: movedPackages.length }),
    notifiedCount > 0 && t('areaMove.notified', { count: notifiedCount }),
    keptCount > 0 && t('areaMove.kept', { count: keptCount }),
    isNewZone && t('areaMove.zone', { zone: formatTimeZone(timeZone) }),
  ].filter(Boolean);
}
