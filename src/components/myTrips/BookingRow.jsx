import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatTripSummary } from '../../lib/bookings/bookingText';
import BookingStatusBadge from '../bookingDetail/BookingStatusBadge';
import Stars from '../ui/Stars';
import Button from '../ui/controls/Button';
import PackageRow from '../ui/lists/PackageRow';

/** A booking in My Trips. `onOpen` and `onReview` receive its id. */
function BookingRow({ booking, onOpen, onReview }) {
  const { t } = useTranslation('booking');
  const isNarrow = useIsNarrowScreen();
  const hasMoneyNote =
    booking.due_cents + booking.refunded_cents + booking.refund_pending_cents > 0;
  const reviewButton = (
    <Button
      isSmall
      requiresNetwork
      label={t('trips.review')}
      aria-label={t('trips.reviewTrip', { title: booking.package_title })}
      onPress={() => onReview(booking.id)}
    />
  );

  return (
    <PackageRow
      title={booking.package_title}
      subtitle={formatTripSummary(booking)}
      photoUrl={booking.cover_url}
      category={booking.category}
      thumbnailSize={isNarrow ? 48 : 64}
      action={booking.allowed_actions.includes('review') ? reviewButton : null}
      hasWideChildren={hasMoneyNote}
      onPress={() => onOpen(booking.id)}
    >
      <BookingStatusBadge booking={booking} />
      {booking.review ? <Stars rating={booking.review.rating} /> : null}
    </PackageRow>
  );
}

export default memo(BookingRow);
