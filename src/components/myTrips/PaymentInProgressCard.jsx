import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { formatPartySize, formatStartTime } from '../../lib/bookings/bookingText';
import { joinDetails } from '../../lib/format/text';
import { colors } from '../../styles/theme';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import ListRow from '../ui/lists/ListRow';

/** A `checkout` whose card was accepted, and which has no booking yet. */
export default function PaymentInProgressCard({ checkout }) {
  const { t } = useTranslation('booking');
  const values = { amountCents: checkout.amount_cents, currency: checkout.currency };

  return (
    <Card role="status">
      <ListRow
        title={checkout.package_title}
        subtitle={joinDetails(formatStartTime(checkout), formatPartySize(checkout.party_size))}
        trailing={<ActivityIndicator aria-hidden color={colors.success} />}
      />
      <Banner title={t('trips.paying.title', values)} message={t('trips.paying.message')} />
    </Card>
  );
}
