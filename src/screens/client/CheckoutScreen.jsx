import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChangeTimeSheet from '../../components/checkout/ChangeTimeSheet';
import CheckoutBar from '../../components/checkout/CheckoutBar';
import CheckoutForm from '../../components/checkout/CheckoutForm';
import CardPage from '../../components/checkout/CardPage';
import ConfirmingPayment from '../../components/checkout/ConfirmingPayment';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import Banner from '../../components/ui/Banner';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack from '../../components/ui/states/SkeletonStack';
import Screen from '../../components/ui/layout/Screen';
import { useCheckoutsInProgress } from '../../hooks/queries/bookings/checkoutsInProgress';
import { useQuote } from '../../hooks/queries/bookings/quotes';
import { useCheckoutPayment } from '../../hooks/queries/payments/checkout';
import { useCurrentUser, useRequireSignIn } from '../../hooks/queries/accounts/session';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useUpcomingSlots } from '../../hooks/queries/schedule/useUpcomingSlots';
import { useOpenMyTrips } from '../../hooks/ui/useOpenMyTrips';
import { keepOfferedOptions } from '../../lib/bookings/selection';
import { formatPhone } from '../../lib/format/phone';
import { createAnswerInputs } from '../../lib/waivers/guestForms';

// The trip and the party, the policy, two fields and the total.
const SKELETON = <SkeletonStack blocks={[170, 68, 72, 96, 120]} />;

const FIELD_NAMES = { party_size: 'selection', options: 'selection' };

/** Says that the client has booked this slot already, or is paying for it; otherwise null. */
function describeOwnBooking(quote, checkoutsInProgress, t) {
  const count = quote?.booked_seat_count;
  if (count > 0) return t('checkout.duplicate.booked', { count });
  const isPaying = checkoutsInProgress.some((checkout) => checkout.slot_id === quote?.slot.id);
  return isPaying ? t('checkout.duplicate.paying') : null;
}

export default function CheckoutScreen({ navigation, route }) {
  const { packageId, slotId, partySize: initialPartySize = 1 } = route.params;
  const { t } = useTranslation('booking');
  const user = useCurrentUser();
  const { requireSignIn } = useRequireSignIn();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const [duplicateStep, setDuplicateStep] = useState('unasked');
  const slotsQuery = useUpcomingSlots(packageId, { enabled: isTimeSheetOpen });
  const form = useForm({
    // Signing in supplies the phone number, and keeps what the visitor has entered.
    values: {
      selection: { party_size: initialPartySize, options: [] },
      client_phone: formatPhone(user?.phone),
      contact_note: '',
      answers: {},
    },
    resetOptions: { keepDirtyValues: true },
  });
  const selection = useWatch({ control: form.control, name: 'selection' });
  const quoteQuery = useQuote(slotId, selection);
  const offlineStatus = useOfflineStatus(quoteQuery);
  const quote = quoteQuery.data;
  const ownBookingText = describeOwnBooking(quote, useCheckoutsInProgress(), t);

  // The guide may remove an option while it is selected.
  useEffect(() => {
    if (quote?.selection_error !== 'option_unknown') return;
    const offeredSelection = keepOfferedOptions(form.getValues('selection'), quote.price_options);
    form.setValue('selection', offeredSelection, { shouldDirty: true });
  }, [quote, form]);

  const openMyTrips = useOpenMyTrips();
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

  function startPayment({ selection: selectedParty, ...values }) {
    return payment.startPayment({
      ...values,
      ...selectedParty,
      answers: createAnswerInputs(quote.questions, values.answers),
      slot_id: slotId,
      terms_version: quote.terms_version,
      expected_amount_cents: quote.selection.amount_cents,
      expected_currency: quote.currency,
    });
  }
  const submit = useFormSubmit(form, startPayment, FIELD_NAMES);

  function handleSubmit() {
    if (!requireSignIn()) return;
    if (ownBookingText && duplicateStep !== 'accepted') setDuplicateStep('asking');
    else submit();
  }

  function acceptDuplicate() {
    setDuplicateStep('accepted');
    submit();
  }

  function changeSlot(slot) {
    setIsTimeSheetOpen(false);
    setDuplicateStep('unasked');
    payment.clearError();
    navigation.setParams({ slotId: slot.id });
  }

  function renderForm() {
    return (
      <>
        <CheckoutForm
          form={form}
          quote={quote}
          onChangeSelection={payment.clearError}
          onChangeTime={() => setIsTimeSheetOpen(true)}
        >
          {ownBookingText ? (
            <Banner
              tone="warning"
              message={ownBookingText}
              actionLabel={t('trips.title')}
              onAction={() => openMyTrips()}
            />
          ) : null}
        </CheckoutForm>
        <CheckoutBar
          quote={quote}
          isRepricing={quoteQuery.isPlaceholderData}
          error={payment.error}
          isSignedIn={Boolean(user)}
          isSubmitting={form.formState.isSubmitting}
          onSubmit={handleSubmit}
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
        <QueryState query={quoteQuery} skeleton={SKELETON}>
          {renderForm}
        </QueryState>
      ) : null}
      <CardPage payment={payment} />
      {payment.step === 'confirming' ? (
        <ConfirmingPayment isDelayed={payment.isDelayed} onOpenMyTrips={() => openMyTrips()} />
      ) : null}
      <ChangeTimeSheet
        isOpen={isTimeSheetOpen}
        query={slotsQuery}
        date={quote?.slot.local_date}
        partySize={selection.party_size}
        isPrivate={quote?.pricing_unit === 'group'}
        onSelect={changeSlot}
        onClose={() => setIsTimeSheetOpen(false)}
      />
      <ConfirmSheet
        requiresNetwork
        isOpen={duplicateStep === 'asking'}
        title={t('checkout.duplicate.title')}
        message={`${ownBookingText} ${t('checkout.duplicate.effect')}`}
        confirmLabel={t('checkout.duplicate.confirm')}
        onConfirm={acceptDuplicate}
        onClose={() => setDuplicateStep('unasked')}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
