import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BookingContent from '../../../components/bookingDetail/BookingContent';
import HandoverLinks from '../../../components/handovers/HandoverLinks';
import OfferChoices from '../../../components/handovers/OfferChoices';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import ErrorBanner from '../../../components/ui/states/ErrorBanner';
import SkeletonStack, { SKELETON_HEADING } from '../../../components/ui/states/SkeletonStack';
import { useHandoverOptions, useOfferBookings } from '../../../hooks/queries/handovers/handovers';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { getFirstName } from '../../../lib/bookings/bookingText';
import { hasHandoverOptions } from '../../../lib/bookings/handoverText';

const SKELETON = <SkeletonStack blocks={[SKELETON_HEADING, 80, SKELETON_HEADING, 140]} />;

/** Params: `bookingId`, or `slotId` for each booking of a slot. */
export default function OfferHandoverScreen({ navigation, route }) {
  const { t } = useTranslation('handover');
  const confirmSuccess = useSuccessFeedback();
  const [receiverId, setReceiverId] = useState(null);
  const query = useHandoverOptions(route.params);
  const offer = useOfferBookings();

  const { receivers = [], bookings = [] } = query.data ?? {};
  const bookingIds = bookings.filter((booking) => !booking.refusal_code).map(({ id }) => id);
  const receiver = receivers.find(({ id }) => id === receiverId);
  const values = {
    count: bookingIds.length,
    name: receiver && getFirstName(receiver.display_name),
  };

  function selectReceiver(id) {
    offer.reset();
    setReceiverId(id);
  }

  function submitOffer() {
    function handleSuccess() {
      confirmSuccess(t('offer.sent', values));
      navigation.goBack();
    }
    offer.mutate(
      { receiver_id: receiverId, booking_ids: bookingIds },
      { onSuccess: handleSuccess },
    );
  }

  function renderOptions() {
    if (!hasHandoverOptions(query.data)) {
      return (
        <EmptyState
          icon={Handshake}
          title={t('offer.emptyTitle')}
          message={t('offer.emptyMessage')}
          action={<Button label={t('actions.goBack')} onPress={() => navigation.goBack()} />}
        />
      );
    }
    return (
      <>
        <HandoverLinks
          title={t('offer.openTitle')}
          handovers={query.data.handovers}
          onOpen={(handoverId) => navigation.navigate('Handover', { handoverId })}
        />
        <OfferChoices
          bookings={bookings}
          receivers={receivers}
          receiverId={receiverId}
          onSelectReceiver={selectReceiver}
        />
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('offer.title')} onBack={navigation.goBack} />
      <BookingContent query={query} skeleton={SKELETON} onBack={navigation.goBack}>
        {renderOptions}
      </BookingContent>
      {bookingIds.length > 0 && receivers.length > 0 ? (
        <BottomBar>
          <ErrorBanner error={offer.error} />
          <Button
            requiresNetwork
            variant="accent"
            label={receiver ? t('offer.submit', values) : t('offer.choose')}
            disabled={!receiver}
            isLoading={offer.isPending}
            onPress={submitOffer}
          />
        </BottomBar>
      ) : null}
    </Screen>
  );
}
