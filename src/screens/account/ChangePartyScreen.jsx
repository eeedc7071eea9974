import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChangePartyForm from '../../components/bookingChange/ChangePartyForm';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack from '../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useChangePreview } from '../../hooks/queries/bookings/bookingChanges';
import { useBooking, useChangeBooking } from '../../hooks/queries/bookings/bookings';
import { useSuccessFeedback } from '../../hooks/ui/useSuccessFeedback';
import { isOutcomeUnknown } from '../../lib/api/errors';
import { formatPartySize } from '../../lib/bookings/bookingText';
import { getBookingSelection } from '../../lib/bookings/selection';

// The trip, the party and the totals.
const SKELETON = <SkeletonStack blocks={[90, 140, 120]} />;

function PartyEditor({ navigation, booking }) {
  const { t } = useTranslation('booking');
  const confirmSuccess = useSuccessFeedback();
  const bookedSelection = getBookingSelection(booking);
  const form = useForm({ defaultValues: { selection: bookedSelection, message: '' } });
  const selection = useWatch({ control: form.control, name: 'selection' });
  const pricesQuery = useChangePreview(booking.id, bookedSelection);
  const previewQuery = useChangePreview(booking.id, selection);
  const changeBooking = useChangeBooking();
  const discardGuard = useDiscardGuard(Boolean(form.formState.dirtyFields.message));

  function submitChange() {
    changeBooking.mutate({
      ...selection,
      bookingId: booking.id,
      message: form.getValues('message'),
      expected_amount_cents: previewQuery.data.amount_cents,
    });
  }

  // After a lost response, the refetched preview shows whether the change was made.
  const hasUnknownOutcome = changeBooking.isError && isOutcomeUnknown(changeBooking.error);
  const isUnchanged = previewQuery.data?.is_changed === false && !previewQuery.isPlaceholderData;
  const isSaved = changeBooking.isSuccess || (hasUnknownOutcome && isUnchanged);

  const closeEditor = useEffectEvent(() => {
    confirmSuccess(t('change.done'), formatPartySize(selection.party_size));
    discardGuard.allowLeave();
    navigation.goBack();
  });
  useEffect(() => {
    if (isSaved) closeEditor();
  }, [isSaved]);

  return (
    <>
      <QueryState query={pricesQuery} skeleton={SKELETON}>
        {(prices) => (
          <ChangePartyForm
            booking={booking}
            prices={prices}
            control={form.control}
            previewQuery={previewQuery}
            mutation={changeBooking}
            onSubmit={submitChange}
            onMessageGuide={() => navigation.navigate('Conversation', { bookingId: booking.id })}
          />
        )}
      </QueryState>
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}

/** Changes the guests and extras of `bookingId`, for its guide or its client. */
export default function ChangePartyScreen({ navigation, route }) {
  const { t } = useTranslation('booking');
  const bookingQuery = useBooking(route.params.bookingId);
  const offlineStatus = useOfflineStatus();

  return (
    <Screen>
      <GradientHeader title={t('change.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={bookingQuery} skeleton={SKELETON}>
        {(booking) => <PartyEditor navigation={navigation} booking={booking} />}
      </QueryState>
    </Screen>
  );
}
