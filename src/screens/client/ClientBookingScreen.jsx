import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BookingContent from '../../components/bookingDetail/BookingContent';
import BookingSuccess from '../../components/clientBooking/BookingSuccess';
import ClientActions from '../../components/clientBooking/ClientActions';
import ClientCancelSheet from '../../components/clientBooking/ClientCancelSheet';
import ClientHeadline from '../../components/clientBooking/ClientHeadline';
import GuideCard from '../../components/clientBooking/GuideCard';
import MeetingPointCard from '../../components/clientBooking/MeetingPointCard';
import Receipt from '../../components/payments/Receipt';
import ReviewPrompt from '../../components/clientBooking/ReviewPrompt';
import StatusNotice from '../../components/bookingDetail/StatusNotice';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import HeaderButton from '../../components/ui/layout/HeaderButton';
import PushPermissionCard from '../../components/notifications/PushPermissionCard';
import Screen from '../../components/ui/layout/Screen';
import SkeletonList from '../../components/ui/states/SkeletonList';
import { useBookingCalendarExport, useCancelBooking } from '../../hooks/queries/bookings/bookings';
import { usePushPrompt } from '../../hooks/device/pushPermission';
import { useServices } from '../../hooks/device/services';
import { useOpenMaps } from '../../hooks/device/useOpenMaps';
import { useRoleBooking } from '../../hooks/queries/bookings/useRoleBooking';
import { useSuccessFeedback } from '../../hooks/ui/useSuccessFeedback';
import { formatZonedTime, hasPublicGuide } from '../../lib/bookings/bookingText';
import { showErrorToast } from '../../lib/errorToast';
import { joinDetails } from '../../lib/format/text';

/** With the param `isNew`, the screen opens with the confirmation of a booking just made. */
export default function ClientBookingScreen({ navigation, route }) {
  const { bookingId, isNew } = route.params;
  const { t } = useTranslation('booking');
  const { share } = useServices();
  const openMaps = useOpenMaps();
  const confirmSuccess = useSuccessFeedback();
  const pushPrompt = usePushPrompt();
  const query = useRoleBooking(bookingId, 'client');
  const cancelBooking = useCancelBooking();
  const calendarExport = useBookingCalendarExport();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const booking = query.data;

  function shareTrip() {
    const details = booking.is_upcoming
      ? [formatZonedTime(booking), booking.meeting_point.name]
      : [];
    share.shareText({
      message: joinDetails(booking.package_title, ...details),
      url: booking.package_url,
    });
  }

  function openCancelSheet() {
    cancelBooking.reset();
    setIsCancelSheetOpen(true);
  }

  function handleCancelled({ end_reason: endReason }) {
    setIsCancelSheetOpen(false);
    confirmSuccess(t(endReason === 'withdrawn' ? 'withdraw.done' : 'clientCancel.done'));
  }

  function submitCancellation() {
    const input = { bookingId, refund_cents: booking.cancellation_refund_cents };
    cancelBooking.mutate(input, { onSuccess: handleCancelled });
  }

  function renderBooking() {
    return (
      <>
        {isNew && booking.is_upcoming && !booking.is_capturing ? (
          <BookingSuccess booking={booking} />
        ) : (
          <StatusNotice booking={booking} />
        )}
        <ReviewPrompt
          booking={booking}
          onReview={() => navigation.navigate('WriteReview', { bookingId })}
        />
        {booking.is_upcoming ? (
          <MeetingPointCard
            booking={booking}
            isExporting={calendarExport.isPending}
            onOpenMaps={() => openMaps(booking.meeting_point)}
            onAddToCalendar={() => calendarExport.mutate(booking, { onError: showErrorToast })}
          />
        ) : null}
        <GuideCard
          booking={booking}
          onOpenProfile={() => navigation.navigate('GuideProfile', { slug: booking.guide.slug })}
        />
        {booking.is_upcoming ? <PushPermissionCard {...pushPrompt} mode="client" /> : null}
        <Receipt booking={booking} />
        <ClientActions
          booking={booking}
          onCancel={openCancelSheet}
          onBookAgain={() =>
            navigation.navigate('PackageDetail', { packageId: booking.package_id })
          }
        />
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('client.title')}
        onBack={navigation.goBack}
        actions={
          booking && hasPublicGuide(booking) ? (
            <HeaderButton isIconOnly icon={Share} label={t('client.share')} onPress={shareTrip} />
          ) : null
        }
      >
        {booking ? <ClientHeadline booking={booking} /> : null}
      </GradientHeader>
      <BookingContent
        query={query}
        onBack={navigation.goBack}
        skeleton={<SkeletonList variant="card" count={2} />}
      >
        {renderBooking}
      </BookingContent>
      {booking ? (
        <ClientCancelSheet
          booking={booking}
          isOpen={isCancelSheetOpen}
          isLoading={cancelBooking.isPending}
          error={cancelBooking.error}
          onConfirm={submitCancellation}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
