import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import Badge from '../ui/Badge';
import ListRow from '../ui/lists/ListRow';

/** A list row with the profile's `payout_status`. Props: `status`, `onPress`. */
export default function PayoutsRow({ status, onPress }) {
  const { t } = useTranslation('catalog');
  const tone = status === 'connected' ? 'success' : 'warning';

  return (
    <ListRow
      icon={Landmark}
      tone={tone}
      title={t('payouts.title')}
      trailing={<Badge tone={tone} label={t(`payouts.${status}.badge`)} />}
      hasChevron
      onPress={onPress}
    />
  );
}
