import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import BookingContent from '../../../components/bookingDetail/BookingContent';
import StatusNotice from '../../../components/bookingDetail/StatusNotice';
import BookingLinks from '../../../components/guideBooking/BookingLinks';
import ClientCard from '../../../components/guideBooking/ClientCard';
import GuideActions from '../../../components/guideBooking/GuideActions';
import GuideCancelSheet from '../../../components/guideBooking/GuideCancelSheet';
import HandoverLinks from '../../../components/handovers/HandoverLinks';
import CollectSheets from '../../../components/payments/CollectSheets';
import GuideMoneyLinks from '../../../components/payments/GuideMoneyLinks';
import Receipt from '../../../components/payments/Receipt';
import RefundSheets from '../../../components/payments/RefundSheets';
import DeclineSheet from '../../../components/requests/DeclineSheet';
import RequestButtons from '../../../components/requests/RequestButtons';
import BlockUserSheet from '../../../components/safety/BlockUserSheet';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import SkeletonStack from '../../../components/ui/states/SkeletonStack';
import PartySection from '../../../components/waivers/PartySection';
import { useOpenContact } from '../../../hooks/device/useOpenContact';
import { useRequestActions } from '../../../hooks/queries/bookings/requests';
import { useRoleBooking } from '../../../hooks/queries/bookings/useRoleBooking';
import { useHandoverOptions } from '../../../hooks/queries/handovers/handovers';
import { useCollectActions } from '../../../hooks/queries/payments/useCollectActions';
import { useRefundActions } from '../../../hooks/queries/payments/useRefundActions';
import { useInviteBookingClient } from '../../../hooks/queries/reviews/reviewInvites';
import { useBlockUser } from '../../../hooks/queries/safety/safety';
import { useBookingSheets } from '../../../hooks/ui/useBookingSheets';
import { hasHandoverOptions } from '../../../lib/bookings/handoverText';

const SKELETON = <SkeletonStack blocks={[232, 44, 156]} />;

/** With the param `firstAction`, the screen opens with the sheet of that allowed action. */
export default function GuideBookingScreen({ navigation, route }) {
  const { bookingId, firstAction } = route.params;
  const { t } = useTranslation('booking');
  const openContact = useOpenContact();
  const query = useRoleBooking(bookingId, 'guide');
  const booking = query.data;
  const sheets = useBookingSheets(booking);
  const { openSheet, closeSheet, closeWithSuccess, getSheetProps } = sheets;
  const { onApprove, onDecline } = useRequestActions();
  const refunds = useRefundActions(booking, { onSuccess: closeSheet });
  const collection = useCollectActions(booking, sheets);
  const invitation = useInviteBookingClient();
  const blockUser = useBlockUser();
  const isConfirmed = booking?.lifecycle_status === 'confirmed';
  const handoverQuery = useHandoverOptions({ bookingId }, { enabled: isConfirmed });
  const handoverOptions = isConfirmed ? handoverQuery.data : undefined;
  const handovers = handoverOptions?.handovers ?? [];

  const isFirstActionAllowed = Boolean(booking?.allowed_actions.includes(firstAction));
  const openFirstAction = useEffectEvent(() => {
    openSheet(firstAction);
    navigation.setParams({ firstAction: undefined });
  });
  useEffect(() => {
    if (isFirstActionAllowed) openFirstAction();
  }, [isFirstActionAllowed]);

  function selectAction(action) {
    if (action === 'reschedule') navigation.navigate('RescheduleBooking', { bookingId });
    else openSheet(action);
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
          onSettleRefund={() => openSheet('settle_refund')}
        />
        <HandoverLinks
          handovers={handovers}
          onOpen={(handoverId) => navigation.navigate('Handover', { handoverId })}
        />
        <GuideActions booking={booking} onSelect={selectAction} />
        <Receipt booking={booking} />
        <GuideMoneyLinks booking={booking} onSelect={openSheet} />
        <PartySection booking={booking} />
        <BookingLinks
          booking={booking}
          isInviting={invitation.isPending}
          canHandOver={hasHandoverOptions(handoverOptions) && handovers.length === 0}
          onHandOver={() => navigation.navigate('OfferHandover', { bookingId })}
          onInvite={() => invitation.mutate(bookingId)}
          onChangeParty={() => navigation.navigate('ChangeParty', { bookingId })}
          onEdit={() => navigation.navigate('OutsideBooking', { bookingId })}
          onOpenClient={() => navigation.push('Client', { clientId: booking.client_record_id })}
          onOpenSlot={() =>
            navigation.navigate('SlotBookings', { slotId: booking.slot_id }, { pop: true })
          }
          onOpenPackage={() =>
            navigation.navigate('PackageDetail', { packageId: booking.package_id })
          }
          onEmail={() => openContact('mailto', booking.client_email)}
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
      <BookingContent query={query} onBack={navigation.goBack} skeleton={SKELETON}>
        {renderBooking}
      </BookingContent>
      {booking?.is_capturing || booking?.allowed_actions.includes('approve') ? (
        <BottomBar>
          <RequestButtons
            booking={booking}
            onApprove={onApprove}
            onDecline={() => openSheet('decline')}
          />
        </BottomBar>
      ) : null}
      {booking ? (
        <>
          <DeclineSheet booking={booking} onDecline={onDecline} {...getSheetProps('decline')} />
          <RefundSheets booking={booking} actions={refunds} getSheetProps={getSheetProps} />
          <GuideCancelSheet
            booking={booking}
            isDismissible={!refunds.isPending}
            onCancelBooking={refunds.submitCancellation}
            {...getSheetProps('cancel')}
          />
          <CollectSheets booking={booking} actions={collection} getSheetProps={getSheetProps} />
          <BlockUserSheet
            userName={booking.client_name}
            mutation={blockUser}
            onConfirm={() => blockUser.mutate(booking.client_id, { onSuccess: handleBlocked })}
            {...getSheetProps('block')}
          />
        </>
      ) : null}
    </Screen>
  );
}
