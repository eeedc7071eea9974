import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useTextDraft } from '../../hooks/forms/useTextDraft';
import { formatStartTime, getWordingValues } from '../../lib/bookings/bookingText';
import Sheet from '../sheets/Sheet';
import SubmitRow from '../forms/SubmitRow';
import Text from '../ui/Text';
import MessageField from '../forms/MessageField';

function DeclineForm({ booking, draft, onSubmit }) {
  const { t } = useTranslation('booking');
  const form = useForm({ defaultValues: { message: draft.getText() } });
  const submit = useFormSubmit(form, ({ message }) => onSubmit(message));
  const values = getWordingValues(booking);

  return (
    <>
      <Text>{t(booking.amount_cents > 0 ? 'decline.effect' : 'decline.freeEffect', values)}</Text>
      <MessageField control={form.control} draft={draft} recipientName={values.client} />
      <SubmitRow
        control={form.control}
        variant="danger"
        label={t('decline.submit')}
        onPress={submit}
      />
    </>
  );
}

/** Props: `booking`, `isOpen`, `onClose`, and `onDecline(booking, message)`, which may reject. */
export default function DeclineSheet({ booking, isOpen, onClose, onDecline }) {
  const { t } = useTranslation('booking');
  const draft = useTextDraft(booking.id);
  const [isDeclining, setIsDeclining] = useState(false);

  async function declineRequest(message) {
    setIsDeclining(true);
    await onDecline(booking, message).finally(() => setIsDeclining(false));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!isDeclining}
      title={t('decline.title', getWordingValues(booking))}
      subtitle={`${booking.package_title}\n${formatStartTime(booking)}`}
    >
      <DeclineForm booking={booking} draft={draft} onSubmit={declineRequest} />
    </Sheet>
  );
}
