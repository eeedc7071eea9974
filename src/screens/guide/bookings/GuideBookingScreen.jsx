import { useTranslation } from 'react-i18next';

import BookingContent from '../../../components/bookingDetail/BookingContent';
import BookingLinks from '../../../components/guideBooking/BookingLinks';
import ClientCard from '../../../components/guideBooking/ClientCard';
import DeclineSheet from '../../../components/requests/DeclineSheet';
import GuideActions from '../../../components/guideBooking/GuideActions';
import GuideCancelSheet from '../../../components/guideBooking/GuideCancelSheet';
import Receipt from '../../../components/payments/Receipt';
import RecordPaymentSheet from '../../../components/payments/RecordPaymentSheet';
import RefundSheet from '../../../components/payments/RefundSheet';
import RequestButtons from '../../../components/requests/RequestButtons';
import StatusNotice from '../../../components/bookingDetail/StatusNotice';
import PartySection from '../../../components/waivers/PartySection';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import BlockUserSheet from '../../../components/safety/BlockUserSheet';
import Screen from '../../../components/ui/layout/Screen';
import SkeletonList from '../../../components/ui/states/SkeletonList';
import { useRecordPayment } from '../../../hooks/queries/bookings/bookings';
import { useRequestActions } from '../../../hooks/queries/bookings/requests';
import { useInviteBookingClient } from '../../../hooks/queries/reviews/reviewInvites';
import { useBlockUser } from '../../../hooks/queries/safety/safety';
import { useServices } from '../../../hooks/device/services';
import { useBookingSheets } from '../../../hooks/ui/useBookingSheets';
import { useRefundActions } from '../../../hooks/queries/payments/useRefundActions';
import { useRoleBooking } from '../../../hooks/queries/bookings/useRoleBooking';
import { showToast } from '../../../lib/toast';

export default function GuideBookingScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const { t } = useTranslation('booking');
  const { links } = useServices();
  const query = useRoleBooking(bookingId, 'guide');
  const booking = query.data;
  const { openSheet, closeSheet, closeWithSuccess, getSheetProps } = useBookingSheets(booking);
  const { onApprove, onDecline } = useRequestActions();
  const refunds = useRefundActions(booking, { onSuccess: closeSheet });
  const recordPayment = useRecordPayment();
  const invitation = useInviteBookingClient();
  const blockUser = useBlockUser();

  function selectAction(action) {
    if (action === 'reschedule') navigation.navigate('RescheduleBooking', { bookingId });
    else openSheet(action);
  }

  function emailClient() {
    links
      .openUrl(`mailto:${booking.client_email}`)
      .catch(() => showToast({ type: 'error', title: t('contact.unavailable') }));
  }

  function handleBlocked() {
    closeWithSuccess(t('safety:block.done', { name: booking.client_name }));
  }

  function renderBooking() {
    return (
      <>
        <ClientCard
          booking={booking}
          onMessage={() => navigation.navigate('Conversation', { bookingId })}
        />
        <StatusNotice
          booking={booking}
          isRetryingRefund={refunds.isPending}
          onRetryRefund={refunds.retryFailedRefund}
        />
        <RequestButtons
          booking={booking}
          onApprove={onApprove}
          onDecline={() => openSheet('decline')}
        />
        <GuideActions booking={booking} onSelect={selectAction} />
        <Receipt booking={booking} />
        <PartySection booking={booking} />
        <BookingLinks
          booking={booking}
          isInviting={invitation.isPending}
          onInvite={() => invitation.mutate(bookingId)}
          onEdit={() => navigation.navigate('OutsideBooking', { bookingId })}
          onOpenSlot={() =>
            navigation.navigate('SlotBookings', { slotId: booking.slot_id }, { pop: true })
          }
          onOpenPackage={() =>
            navigation.navigate('PackageDetail', { packageId: booking.package_id })
          }
          onEmail={emailClient}
          onBlock={() => openSheet('block')}
        />
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t(booking?.lifecycle_status === 'pending' ? 'guide.requestTitle' : 'guide.title')}
        onBack={navigation.goBack}
      />
      <BookingContent
        query={query}
        onBack={navigation.goBack}
        skeleton={<SkeletonList count={3} />}
      >
        {renderBooking}
      </BookingContent>
      {booking ? (
        <>
          <DeclineSheet booking={booking} onDecline={onDecline} {...getSheetProps('decline')} />
          <RefundSheet
            booking={booking}
            isDismissible={!refunds.isPending}
            onRefund={refunds.submitRefund}
            onCancelBooking={refunds.submitCancellation}
            {...getSheetProps('refund')}
          />
          <GuideCancelSheet
            booking={booking}
            isDismissible={!refunds.isPending}
            onCancelBooking={refunds.submitCancellation}
            {...getSheetProps('cancel')}
          />
          <RecordPaymentSheet
            booking={booking}
            mutation={recordPayment}
            {...getSheetProps('record_payment')}
          />
          <BlockUserSheet
            userName={booking.client_name}
            isLoading={blockUser.isPending}
            error={blockUser.error}
            onConfirm={() => blockUser.mutate(booking.client_id, { onSuccess: handleBlocked })}
            {...getSheetProps('block')}
          />
        </>
      ) : null}
    </Screen>
  );
}
