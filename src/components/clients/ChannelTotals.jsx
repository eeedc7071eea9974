import { useTranslation } from 'react-i18next';

import { formatChannel } from '../../lib/clients/clientText';
import { formatMoney } from '../../lib/format/money';
import SectionHeader from '../ui/layout/SectionHeader';
import ListCard from '../ui/lists/ListCard';
import Text from '../ui/Text';

/** The `channels` of Sales in one `currency`; nothing when there are none. */
export default function ChannelTotals({ channels, currency }) {
  const { t } = useTranslation('clients');
  const rows = channels
    .filter((total) => total.currency === currency)
    .map((total) => ({
      title: formatChannel(total.channel),
      subtitle: t('channel.bookingCount', { count: total.booking_count }),
      trailing: <Text variant="bodyStrong">{formatMoney(total.net_cents, currency)}</Text>,
    }));
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('channel.salesTitle')} />
      <ListCard rows={rows} />
    </>
  );
}
