import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import BookingRow from '../../components/myTrips/BookingRow';
import NextBookingCard from '../../components/myTrips/NextBookingCard';
import PaymentInProgressCard from '../../components/myTrips/PaymentInProgressCard';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import SectionHeader from '../../components/ui/layout/SectionHeader';
import PagedList from '../../components/ui/lists/PagedList';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import WaitlistEntries from '../../components/waitlist/WaitlistEntries';
import WaitlistSheet from '../../components/waitlist/WaitlistSheet';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useClientBookings } from '../../hooks/queries/bookings/bookings';
import {
  useCheckoutsInProgress,
  useResumeCheckout,
} from '../../hooks/queries/bookings/checkoutsInProgress';
import { useWaitlistEntries } from '../../hooks/queries/schedule/waitlists';
import { useWaitlistSheet } from '../../hooks/ui/useWaitlistSheet';
import { listPageItems } from '../../lib/cache/pages';

const WAITLIST_ERROR_ROW = { id: 'waitlistError' };

function createSectionRows(id, bookings) {
  return bookings.length > 0 ? [{ id, isHeading: true }, ...bookings] : [];
}

/** Returns the rows of all sections. The waitlist is first only while an entry can be booked. */
function listRows(bookings, waitlistEntries) {
  const upcomingRows = createSectionRows(
    'upcoming',
    bookings.filter((booking) => booking.is_upcoming),
  );
  const pastRows = createSectionRows(
    'past',
    bookings.filter((booking) => !booking.is_upcoming),
  );
  const waitlistRows = waitlistEntries.length > 0 ? [{ id: 'waitlist', waitlistEntries }] : [];
  return waitlistEntries.some((entry) => entry.has_seats)
    ? [...waitlistRows, ...upcomingRows, ...pastRows]
    : [...upcomingRows, ...waitlistRows, ...pastRows];
}

export default function MyTripsScreen({ navigation }) {
  const { t } = useTranslation('booking');
  const query = useClientBookings();
  const checkouts = useCheckoutsInProgress();
  useResumeCheckout(checkouts[0]?.id);
  const offlineStatus = useOfflineStatus(query);
  const waitlistQuery = useWaitlistEntries();
  const waitlistEntries = waitlistQuery.entries;
  const waitlist = useWaitlistSheet(waitlistEntries);
  const nextBookingId = query.items.find((booking) => booking.is_upcoming)?.id;

  const openBooking = useCallback(
    (bookingId) => navigation.navigate('ClientBooking', { bookingId }),
    [navigation],
  );
  const openReview = useCallback(
    (bookingId) => navigation.navigate('WriteReview', { bookingId }),
    [navigation],
  );

  function bookEntry({ slot, party_size: partySize }) {
    navigation.navigate('Checkout', { packageId: slot.package_id, slotId: slot.id, partySize });
  }

  function renderRow({ item }) {
    if (item.checkout) return <PaymentInProgressCard checkout={item.checkout} />;
    if (item === WAITLIST_ERROR_ROW) {
      return (
        <Banner
          tone="warning"
          message={t('trips.waitlistFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => waitlistQuery.refetch()}
        />
      );
    }
    if (item.waitlistEntries) {
      return (
        <WaitlistEntries
          entries={item.waitlistEntries}
          onOpen={({ slot, package_title: title }) => waitlist.openWaitlist({ slot, title })}
          onBook={bookEntry}
        />
      );
    }
    if (item.isHeading) return <SectionHeader title={t(`trips.${item.id}`)} />;
    if (item.id === nextBookingId) return <NextBookingCard booking={item} onOpen={openBooking} />;
    return <BookingRow booking={item} onOpen={openBooking} onReview={openReview} />;
  }

  return (
    <Screen>
      <GradientHeader title={t('trips.title')} />
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={query}
        getItems={(data) => [
          ...checkouts.map((checkout) => ({ id: checkout.id, checkout })),
          ...(waitlistQuery.isLoadingError ? [WAITLIST_ERROR_ROW] : []),
          ...listRows(listPageItems(data), waitlistEntries),
        ]}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            category="hiking"
            title={t('trips.emptyTitle')}
            message={t('trips.emptyMessage')}
            action={
              <Button
                variant="accent"
                label={t('trips.emptyAction')}
                onPress={() => navigation.navigate('Explore')}
              />
            }
          />
        }
      />
      <WaitlistSheet {...waitlist.sheetProps} />
    </Screen>
  );
}
