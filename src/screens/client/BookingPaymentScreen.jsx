import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardPage from '../../components/checkout/CardPage';
import ConfirmingPayment from '../../components/checkout/ConfirmingPayment';
import BookingPaymentForm from '../../components/payments/BookingPaymentForm';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack, { SKELETON_HEADING } from '../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useBooking } from '../../hooks/queries/bookings/bookings';
import { useCheckoutPayment } from '../../hooks/queries/payments/checkout';
import { createBookingCheckout } from '../../lib/api/resources/payments';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { showToast } from '../../lib/toast';

const SKELETON = (
  <SkeletonStack blocks={[88, SKELETON_HEADING, 72, { height: 40, width: '60%' }]} />
);
const ACTIONS_BY_PURPOSE = { trip: 'pay', tip: 'tip' };

/** Params: `bookingId`, `purpose` ('trip' or 'tip'), and the `amountCents` that the guide asked for. */
export default function BookingPaymentScreen({ navigation, route }) {
  const { bookingId, purpose } = route.params;
  const { t } = useTranslation('payments');
  // The form is remounted after the card page, and starts from the last amount.
  const [lastCents, setLastCents] = useState(route.params.amountCents);
  const query = useBooking(bookingId);
  const offlineStatus = useOfflineStatus(query);
  const payment = useCheckoutPayment({
    openCheckout: createBookingCheckout,
    failureTitle: t('pay.failed'),
    onBooked(booking) {
      showToast({ type: 'success', title: t(`pay.${purpose}.done`, getWordingValues(booking)) });
      navigation.goBack();
    },
  });

  // However the card page is left, the card may have gone through.
  usePreventRemove(payment.step === 'card', payment.leaveCardPage);

  function startPayment(amountCents) {
    setLastCents(amountCents);
    return payment.startPayment({ bookingId, purpose, amount_cents: amountCents });
  }

  function renderForm(booking) {
    if (!booking.allowed_actions.includes(ACTIONS_BY_PURPOSE[purpose])) {
      return (
        <EmptyState
          isScrollable
          icon={CircleCheck}
          title={t('pay.unavailable.title')}
          message={t('pay.unavailable.message', { context: payment.error ? 'refused' : undefined })}
          action={<Button label={t('pay.unavailable.action')} onPress={openBooking} />}
        />
      );
    }
    const { due_cents: dueCents } = booking;
    return (
      <BookingPaymentForm
        key={dueCents}
        booking={booking}
        purpose={purpose}
        initialCents={purpose === 'tip' ? lastCents : Math.min(lastCents ?? dueCents, dueCents)}
        error={payment.error}
        onSubmit={startPayment}
      />
    );
  }

  function openBooking() {
    navigation.popTo('ClientBooking', { bookingId });
  }

  return (
    <Screen>
      <GradientHeader
        title={t(payment.step === 'card' ? 'booking:checkout.cardTitle' : `pay.${purpose}.title`)}
        onBack={navigation.goBack}
      />
      <OfflineBanner isOffline={offlineStatus.isOffline} />
      {payment.step === 'form' ? (
        <QueryState query={query} skeleton={SKELETON}>
          {renderForm}
        </QueryState>
      ) : null}
      <CardPage payment={payment} />
      {payment.step === 'confirming' ? (
        <ConfirmingPayment
          wordingKey="payments:pay.confirming"
          isDelayed={payment.isDelayed}
          onOpenMyTrips={openBooking}
        />
      ) : null}
    </Screen>
  );
}
