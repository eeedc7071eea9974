import { useTranslation } from 'react-i18next';

import { formatPartySize } from '../../lib/bookings/bookingText';
import { formatDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/clients/ClientHistoryRow.styles';
import BookingStatusBadge from '../bookingDetail/BookingStatusBadge';
import Badge from '../ui/Badge';
import CardSegment from '../ui/CardSegment';
import CoverImage from '../ui/CoverImage';
import SectionHeader from '../ui/layout/SectionHeader';
import ListRow from '../ui/lists/ListRow';
import Text from '../ui/Text';

function BookingOutcome({ booking }) {
  const { t } = useTranslation('clients');
  const formatAmount = (cents) => formatMoney(cents, booking.currency, { compact: true });

  if (booking.due_cents > 0) {
    const label = t('client.amountDue', { amount: formatAmount(booking.due_cents) });
    return <Badge tone="warning" label={label} />;
  }
  if (['confirmed', 'completed'].includes(booking.status)) {
    return <Text variant="bodyStrong">{formatAmount(booking.amount_cents)}</Text>;
  }
  return <BookingStatusBadge booking={booking} style={styles.badge} />;
}

/** A booking of a client. The first upcoming one and the first past one carry their heading. */
export default function ClientHistoryRow({ booking, isFirst, isLast, onPress }) {
  const { t } = useTranslation('clients');
  const isUpcoming = booking.is_upcoming;
  const date = formatDate(booking.local_date, isUpcoming ? 'default' : 'dayMonthYear');
  const cover = (
    <CoverImage photoUrl={booking.cover_url} category={booking.category} style={styles.cover} />
  );

  return (
    <>
      {isFirst ? (
        <SectionHeader
          title={t(isUpcoming ? 'client.upcoming' : 'client.past')}
          style={styles.heading}
        />
      ) : null}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={isUpcoming ? cover : null}
          title={booking.package_title}
          subtitle={joinDetails(date, formatPartySize(booking.party_size))}
          trailing={<BookingOutcome booking={booking} />}
          onPress={() => onPress(booking.id)}
        />
      </CardSegment>
    </>
  );
}
