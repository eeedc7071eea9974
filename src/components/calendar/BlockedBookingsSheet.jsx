import { useTranslation } from 'react-i18next';

import Sheet from '../sheets/Sheet';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';
import BookingResultRow from './BookingResultRow';

const MAX_ROW_COUNT = 20;

/** The `bookings` that remain inside a new time block. Props: `onOpenBooking(id)`, and Sheet's. */
export default function BlockedBookingsSheet({ bookings, onOpenBooking, ...sheetProps }) {
  const { t } = useTranslation('calendar');

  return (
    <Sheet title={t('timeBlock.created')} {...sheetProps}>
      <Banner
        tone="warning"
        title={t('timeBlock.bookingsStand', { count: bookings.length })}
        message={t('timeBlock.bookingsStandHint')}
      />
      {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
        <BookingResultRow key={booking.id} booking={booking} onPress={onOpenBooking} />
      ))}
      {bookings.length > MAX_ROW_COUNT ? (
        <Banner message={t('timeBlock.moreBookings', { count: bookings.length - MAX_ROW_COUNT })} />
      ) : null}
      <Button label={t('actions.done')} onPress={() => sheetProps.onClose()} />
    </Sheet>
  );
}
