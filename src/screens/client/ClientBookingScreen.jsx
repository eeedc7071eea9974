import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import BookingContent from '../../components/bookingDetail/BookingContent';
import StatusNotice from '../../components/bookingDetail/StatusNotice';
import BookingSuccess from '../../components/clientBooking/BookingSuccess';
import ChangeLinks from '../../components/clientBooking/ChangeLinks';
import ClientActions from '../../components/clientBooking/ClientActions';
import ClientCancelSheet from '../../components/clientBooking/ClientCancelSheet';
import ClientHeadline from '../../components/clientBooking/ClientHeadline';
import GuideCard from '../../components/clientBooking/GuideCard';
import MeetingPointCard from '../../components/clientBooking/MeetingPointCard';
import ReviewPrompt from '../../components/clientBooking/ReviewPrompt';
import WithdrawSheet from '../../components/clientBooking/WithdrawSheet';
import HandoverLinks from '../../components/handovers/HandoverLinks';
import PushPermissionCard from '../../components/notifications/PushPermissionCard';
import ClientPaymentCard from '../../components/payments/ClientPaymentCard';
import Receipt from '../../components/payments/Receipt';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import HeaderButton from '../../components/ui/layout/HeaderButton';
import Screen from '../../components/ui/layout/Screen';
import SkeletonList from '../../components/ui/states/SkeletonList';
import GuestFormCard from '../../components/waivers/GuestFormCard';
import { usePushPrompt } from '../../hooks/device/pushPermission';
import { useServices } from '../../hooks/device/services';
import { useOpenMaps } from '../../hooks/device/useOpenMaps';
import {
  useBookingCalendarExport,
  useCancelBooking,
  useWithdrawBooking,
} from '../../hooks/queries/bookings/bookings';
import { useRoleBooking } from '../../hooks/queries/bookings/useRoleBooking';
import { useOpenHandovers } from '../../hooks/queries/handovers/handovers';
import { useBookingSheets } from '../../hooks/ui/useBookingSheets';
import { useSuccessFeedback } from '../../hooks/ui/useSuccessFeedback';
import { formatZonedTime, getWordingValues, hasPublicGuide } from '../../lib/bookings/bookingText';
import { showErrorToast } from '../../lib/errorToast';
import { joinDetails } from '../../lib/format/text';
import { showToast } from '../../lib/toast';

const OWN_ENDING_KEYS = { withdrawn: 'withdraw.done', cancelled_by_client: 'clientCancel.done' };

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
  const withdrawBooking = useWithdrawBooking();
  const calendarExport = useBookingCalendarExport();
  const booking = query.data;
  const isConfirmed = booking?.lifecycle_status === 'confirmed';
  const { items: handovers } = useOpenHandovers({ bookingId, enabled: isConfirmed });
  const { openSheet, getSheetProps } = useBookingSheets(booking, reportOutcome);

  function shareTrip() {
    const details = booking.is_upcoming
      ? [formatZonedTime(booking), booking.meeting_point.name]
      : [];
    share.shareText({
      message: joinDetails(booking.package_title, ...details),
      url: booking.package_url,
    });
  }

  function reportOutcome(action) {
    const endingKey = OWN_ENDING_KEYS[booking.end_reason];
    if (endingKey) {
      confirmSuccess(t(endingKey));
    } else if (action === 'withdraw' && booking.is_upcoming) {
      showToast({ type: 'info', title: t('withdraw.approved', getWordingValues(booking)) });
    } else {
      showToast({ type: 'error', title: t('errors.action_not_allowed') });
    }
  }

  function submitCancellation() {
    cancelBooking.mutate({ bookingId, refund_cents: booking.cancellation_refund_cents });
  }

  function renderBooking() {
    const guestFormCard = <GuestFormCard booking={booking} onReturn={query.refetch} />;
    const isGuestFormComplete = booking.guest_form?.is_complete;

    return (
      <>
        {isNew && booking.is_upcoming && !booking.is_capturing ? (
          <BookingSuccess booking={booking} />
        ) : (
          <StatusNotice booking={booking} />
        )}
        <HandoverLinks
          handovers={handovers}
          onOpen={(handoverId) => navigation.navigate('Handover', { handoverId })}
        />
        <ClientPaymentCard
          booking={booking}
          onPay={(purpose) => navigation.navigate('BookingPayment', { bookingId, purpose })}
        />
        {isGuestFormComplete ? null : guestFormCard}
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
          onMessage={() => navigation.navigate('Conversation', { bookingId })}
        />
        {booking.is_upcoming ? <PushPermissionCard {...pushPrompt} mode="client" /> : null}
        {isGuestFormComplete ? guestFormCard : null}
        <Receipt booking={booking} />
        <ChangeLinks
          booking={booking}
          onOpen={(name) => navigation.navigate(name, { bookingId })}
        />
        <ClientActions
          booking={booking}
          onSelect={openSheet}
          onOpenPackage={() =>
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
        <>
          <WithdrawSheet
            booking={booking}
            mutation={withdrawBooking}
            onConfirm={() => withdrawBooking.mutate({ bookingId })}
            {...getSheetProps('withdraw')}
          />
          <ClientCancelSheet
            booking={booking}
            mutation={cancelBooking}
            onConfirm={submitCancellation}
            {...getSheetProps('cancel')}
          />
        </>
      ) : null}
    </Screen>
  );
}
