import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/sales/DueSection.styles';
import SectionHeader from '../ui/layout/SectionHeader';
import Text from '../ui/Text';
import DueBookingRow from './DueBookingRow';

/** What outside bookings still owe. Props: `due`, `onOpen(bookingId)`, `onSeeAll`. */
export default function DueSection({ due: { totals, bookings }, onOpen, onSeeAll }) {
  const { t } = useTranslation('sales');
  if (bookings.length === 0) return null;

  const bookingCount = totals.reduce((count, total) => count + total.booking_count, 0);
  const amounts = totals.map((total) =>
    formatMoney(total.due_cents, total.currency, { compact: true }),
  );

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader
          title={t('due.title')}
          actionLabel={bookingCount > bookings.length ? t('actions.seeAll') : undefined}
          onAction={onSeeAll}
        />
        <Text variant="secondary">
          {t('due.summary', { amount: amounts.join(' + '), count: bookingCount })}
        </Text>
      </View>
      <View>
        {bookings.map((booking, index) => (
          <DueBookingRow
            key={booking.booking_id}
            booking={booking}
            isFirst={index === 0}
            isLast={index === bookings.length - 1}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
}
