import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import Banner from '../ui/Banner';

/** Warns about the time chosen for a slot. `conflict` is the details of `slot_conflict`, or null. */
export default function SlotConflictBanner({ conflict }) {
  const { t } = useTranslation('calendar');
  if (!conflict) return null;

  return conflict.reason === 'blocked' ? (
    <Banner
      tone="warning"
      title={joinDetails(t('conflict.blockedTitle'), conflict.block_reason)}
      message={t('conflict.blockedMessage')}
    />
  ) : (
    <Banner
      tone="warning"
      title={t('conflict.overlapTitle')}
      message={t('conflict.overlapMessage', {
        title: conflict.package_title,
        time: formatDateTime(conflict.local_date, conflict.local_time),
      })}
    />
  );
}
