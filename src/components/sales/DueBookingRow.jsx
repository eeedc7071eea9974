import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import SalesRow from './SalesRow';

/** A booking with an amount due. Props: `booking`, `onOpen(bookingId)`, `isFirst`, `isLast`. */
function DueBookingRow({ booking, onOpen, ...rowProps }) {
  const { t } = useTranslation('sales');
  const tripDate = formatShortDate(booking.local_date);

  return (
    <SalesRow
      icon={Hourglass}
      tone="warning"
      title={booking.client_name}
      subtitle={t('due.tripDate', { date: tripDate })}
      amount={formatMoney(booking.due_cents, booking.currency)}
      amountTone="warning"
      onPress={() => onOpen(booking.booking_id)}
      {...rowProps}
    />
  );
}

export default memo(DueBookingRow);
