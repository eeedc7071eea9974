import { usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CardPage from '../../components/checkout/CardPage';
import ConfirmingPayment from '../../components/checkout/ConfirmingPayment';
import FormScrollView from '../../components/forms/FormScrollView';
import HandoverBar from '../../components/handovers/HandoverBar';
import HandoverDetails from '../../components/handovers/HandoverDetails';
import HandoverTerms from '../../components/handovers/HandoverTerms';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import PullToRefresh from '../../components/ui/lists/PullToRefresh';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack, { SKELETON_HEADING } from '../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useScrollToError } from '../../hooks/forms/useScrollToError';
import { useHandover, useHandoverAction } from '../../hooks/queries/handovers/handovers';
import { useCheckoutPayment } from '../../hooks/queries/payments/checkout';
import { useOpenMyTrips } from '../../hooks/ui/useOpenMyTrips';
import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { createHandoverCheckout } from '../../lib/api/resources/handovers';
import { getHandoverValues } from '../../lib/bookings/handoverText';
import { getBookingRouteName } from '../../lib/navigationState';
import { createAnswerInputs } from '../../lib/waivers/guestForms';
import { spacing } from '../../styles/theme';

const SKELETON = <SkeletonStack blocks={[SKELETON_HEADING, 64, SKELETON_HEADING, 124]} />;

/** A handover as its sender, its receiver or its client sees it. Params: `handoverId`. */
export default function HandoverScreen({ navigation, route }) {
  const { handoverId } = route.params;
  const { t } = useTranslation('handover');
  const insets = useSafeAreaInsets();
  const query = useHandover(handoverId);
  const offlineStatus = useOfflineStatus(query);
  const ending = useHandoverAction(handoverId);
  const { openName, openSheet, closeSheet } = useOpenSheet();
  const form = useForm({ defaultValues: { answers: {} } });
  const { scrollRef, trackSection } = useScrollToError(form);
  const handover = query.data;
  const values = handover && getHandoverValues(handover);
  const endingAction = handover?.role === 'sender' ? 'withdraw' : 'decline';
  const canEnd = Boolean(handover?.allowed_actions.includes(endingAction));

  const openMyTrips = useOpenMyTrips();
  const payment = useCheckoutPayment({
    openCheckout: createHandoverCheckout,
    onBooked: ({ id }) =>
      openMyTrips({ name: 'ClientBooking', params: { bookingId: id, isNew: true } }),
  });

  const hasAnswers = Boolean(handover?.quote && form.formState.dirtyFields.answers);
  const discardGuard = useDiscardGuard(hasAnswers && payment.step === 'form');

  // However the card page is left, the card may have gone through.
  usePreventRemove(payment.step === 'card', payment.leaveCardPage);

  const submitPayment = useFormSubmit(form, ({ answers }) => {
    const { quote } = handover;
    return payment.startPayment({
      handoverId,
      answers: createAnswerInputs(quote.questions, answers),
      terms_version: quote.terms_version,
      expected_amount_cents: quote.selection.amount_cents,
    });
  });

  function openBooking() {
    const bookingId = handover.new_booking_id ?? handover.booking_id;
    navigation.popTo(getBookingRouteName(handover.role), { bookingId });
  }

  const handlersByAction = {
    pay: submitPayment,
    accept: () => navigation.navigate('AcceptHandover', { handoverId }),
    connect_payouts: () => navigation.navigate('Payouts'),
    view_booking: openBooking,
  };

  function renderHandover() {
    return (
      <>
        <FormScrollView
          ref={scrollRef}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        >
          <HandoverDetails
            handover={handover}
            onOpenPackage={(packageId) => navigation.navigate('PackageDetail', { packageId })}
          />
          {handover.quote ? (
            <HandoverTerms
              quote={handover.quote}
              control={form.control}
              onQuestionsLayout={trackSection('answers')}
            />
          ) : null}
          {canEnd ? (
            <Button
              requiresNetwork
              variant="destructive"
              label={t(`actions.${endingAction}`, values)}
              onPress={() => openSheet('ending')}
            />
          ) : null}
        </FormScrollView>
        <HandoverBar
          handover={handover}
          error={payment.error}
          isPaying={form.formState.isSubmitting}
          onSelect={(action) => handlersByAction[action]()}
        />
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t(payment.step === 'card' ? 'booking:checkout.cardTitle' : 'title', values)}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      {payment.step === 'form' ? (
        <QueryState query={query} skeleton={SKELETON}>
          {renderHandover}
        </QueryState>
      ) : null}
      <CardPage payment={payment} />
      {payment.step === 'confirming' ? (
        <ConfirmingPayment isDelayed={payment.isDelayed} onOpenMyTrips={() => openMyTrips()} />
      ) : null}
      <ConfirmSheet
        isDestructive
        isOpen={openName === 'ending' && canEnd}
        title={t(`confirm.${endingAction}.title`)}
        message={t(`confirm.${endingAction}.message`, values)}
        confirmLabel={t(`confirm.${endingAction}.label`)}
        mutation={ending}
        onConfirm={() => ending.mutate({ action: endingAction })}
        onClose={closeSheet}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
