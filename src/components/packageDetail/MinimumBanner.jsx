import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';

/** Tells a client whether a slot has the guests that it needs. `minimum` is the slot's, or null. */
export default function MinimumBanner({ minimum }) {
  const { t } = useTranslation('calendar');
  if (!minimum) return null;
  const values = { min: minimum.guest_count, count: minimum.needed_count };

  return minimum.needed_count > 0 ? (
    <Banner icon={Users} title={t('minimum.needed', values)} message={t('minimum.neededHint')} />
  ) : (
    <Banner tone="success" icon={Users} message={t('minimum.met')} />
  );
}
