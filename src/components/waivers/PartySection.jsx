import { useTranslation } from 'react-i18next';

import { useConfirmGuests, useRemoveGuest } from '../../hooks/queries/waivers/waivers';
import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { showErrorToast } from '../../lib/errorToast';
import { getGuestFormBadge } from '../../lib/waivers/guestForms';
import ConfirmSheet from '../sheets/ConfirmSheet';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';
import GuestFormHeader from './GuestFormHeader';
import PartyAnswers from './PartyAnswers';

/** The answers and signatures on the guide's Booking Detail, and nothing when none is asked. */
export default function PartySection({ booking }) {
  const { t } = useTranslation('waivers');
  const removal = useRemoveGuest();
  const confirmation = useConfirmGuests();
  const { subject: guest, openSheet, closeSheet, getSheetProps } = useOpenSheet();
  const { guest_form: guestForm, answers, guests } = booking;
  if (!guestForm && answers.length === 0 && guests.length === 0) return null;

  const openRemoval = (selectedGuest) => openSheet('remove', selectedGuest);

  function removeGuest() {
    removal.mutate({ bookingId: booking.id, guestId: guest.id }, { onSuccess: closeSheet });
  }

  function renderStatus() {
    if (guestForm.needs_name_check) {
      return <Banner tone="warning" message={t('party.checkNames')} />;
    }
    if (guests.length > booking.party_size) {
      return <Banner tone="warning" message={t('party.surplus')} />;
    }
    const { tone, label } = getGuestFormBadge(booking);
    return <Banner tone={tone} message={label} />;
  }

  return (
    <>
      <GuestFormHeader
        title={t(guestForm ? `form.${guestForm.kind}.title` : 'party.title')}
        bookings={[booking]}
      />
      {guestForm ? renderStatus() : null}
      <PartyAnswers booking={booking} onRemoveGuest={guestForm?.url ? openRemoval : undefined} />
      {guestForm?.needs_name_check ? (
        <Button
          variant="outline"
          requiresNetwork
          label={t('party.confirmNames')}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(booking.id, { onError: showErrorToast })}
        />
      ) : null}
      <ConfirmSheet
        isDestructive
        title={t('party.removeTitle', { name: guest?.guest_name })}
        message={t('party.removeMessage')}
        confirmLabel={t('party.removeConfirm')}
        mutation={removal}
        onConfirm={removeGuest}
        {...getSheetProps('remove')}
      />
    </>
  );
}
