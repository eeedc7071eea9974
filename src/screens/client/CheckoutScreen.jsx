import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChangeTimeSheet from '../../components/checkout/ChangeTimeSheet';
import CheckoutBar from '../../components/checkout/CheckoutBar';
import CheckoutForm from '../../components/checkout/CheckoutForm';
import ConfirmingPayment from '../../components/checkout/ConfirmingPayment';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import Screen from '../../components/ui/layout/Screen';
import SkeletonList from '../../components/ui/states/SkeletonList';
import WebPageFrame from '../../components/ui/layout/WebPageFrame';
import { useCheckoutPayment, useQuote } from '../../hooks/queries/payments/checkout';
import { useCurrentUser, useRequireSignIn } from '../../hooks/queries/accounts/session';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useUpcomingSlots } from '../../hooks/queries/schedule/useUpcomingSlots';
import { createStackState, getTabsRouteName } from '../../lib/navigationState';
import { formatPhone } from '../../lib/format/phone';
import { createAnswerInputs } from '../../lib/waivers/guestForms';
import { useSessionStore } from '../../stores/sessionStore';

/** Returns the client's tabs with My Trips selected. A guide who books a trip is a client now. */
function enterMyTrips() {
  useSessionStore.getState().setMode('client');
  return { name: getTabsRouteName('client'), params: { screen: 'MyTrips' } };
}

export default function CheckoutScreen({ navigation, route }) {
  const { packageId, slotId, partySize: initialPartySize = 1 } = route.params;
  const { t } = useTranslation('booking');
  const user = useCurrentUser();
  const { requireSignIn } = useRequireSignIn();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const quoteQuery = useQuote(slotId);
  const slotsQuery = useUpcomingSlots(packageId, { enabled: isTimeSheetOpen });
  const offlineStatus = useOfflineStatus(quoteQuery);
  const form = useForm({
    // Signing in supplies the phone number, and keeps what the visitor has entered.
    values: {
      party_size: initialPartySize,
      client_phone: formatPhone(user?.phone),
      contact_note: '',
      answers: {},
    },
    resetOptions: { keepDirtyValues: true },
  });
  const partySize = useWatch({ control: form.control, name: 'party_size' });
  const quote = quoteQuery.data;
  const amountCents = quote?.totals.find((total) => total.party_size === partySize)?.amount_cents;

  const openMyTrips = (...screenRoutes) =>
    navigation.reset(createStackState([enterMyTrips(), ...screenRoutes]));
  const payment = useCheckoutPayment({
    onBooked: ({ id }) =>
      openMyTrips({ name: 'ClientBooking', params: { bookingId: id, isNew: true } }),
  });
  const { dirtyFields } = form.formState;
  const hasTypedText = Boolean(dirtyFields.contact_note || dirtyFields.answers);
  const discardGuard = useDiscardGuard(hasTypedText && payment.step === 'form');

  // Back never returns to the package while a payment may be under way.
  usePreventRemove(payment.step !== 'form', ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
    else if (payment.step === 'card') payment.leaveCardPage();
    else openMyTrips();
  });

  const submit = useFormSubmit(form, (values) =>
    payment.startPayment({
      ...values,
      answers: createAnswerInputs(quote.questions, values.answers),
      slot_id: slotId,
      expected_amount_cents: amountCents,
      expected_currency: quote.currency,
    }),
  );

  function changeSlot(slot) {
    setIsTimeSheetOpen(false);
    payment.clearError();
    navigation.setParams({ slotId: slot.id });
  }

  function renderForm() {
    return (
      <>
        <CheckoutForm
          form={form}
          quote={quote}
          partySize={partySize}
          amountCents={amountCents}
          onChangePartySize={payment.clearError}
          onChangeTime={() => setIsTimeSheetOpen(true)}
        />
        <CheckoutBar
          quote={quote}
          amountCents={amountCents}
          error={payment.error}
          isSignedIn={Boolean(user)}
          isSubmitting={form.formState.isSubmitting}
          onSubmit={() => requireSignIn() && submit()}
          onChangeTime={() => setIsTimeSheetOpen(true)}
        />
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t(payment.step === 'card' ? 'checkout.cardTitle' : 'checkout.title')}
        onBack={navigation.goBack}
      />
      <OfflineBanner isOffline={offlineStatus.isOffline} />
      {payment.step === 'form' ? (
        <QueryState query={quoteQuery} skeleton={<SkeletonList count={3} />}>
          {renderForm}
        </QueryState>
      ) : null}
      {payment.step === 'card' ? (
        <WebPageFrame
          url={payment.cardPage.checkout_url}
          returnUrl={payment.cardPage.return_url}
          label={t('checkout.cardTitle')}
          errorMessage={t('checkout.cardPageFailed')}
          onReturn={payment.leaveCardPage}
        />
      ) : null}
      {payment.step === 'confirming' ? (
        <ConfirmingPayment isDelayed={payment.isDelayed} onOpenMyTrips={() => openMyTrips()} />
      ) : null}
      <ChangeTimeSheet
        isOpen={isTimeSheetOpen}
        query={slotsQuery}
        date={quote?.slot.local_date}
        partySize={partySize}
        onSelect={changeSlot}
        onClose={() => setIsTimeSheetOpen(false)}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
