import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getWordingValues, joinDetails } from '../../lib/bookingText';
import { formatDateTime } from '../../lib/dates';
import Button from '../Button';
import FormErrorBanner from '../FormErrorBanner';
import Sheet from '../Sheet';
import Text from '../Text';
import MessageField from './MessageField';

function DeclineForm({ booking, onSubmit }) {
  const { t } = useTranslation('booking');
  const form = useForm({ defaultValues: { message: '' } });
  const submit = useFormSubmit(form, ({ message }) => onSubmit(message));
  const values = getWordingValues(booking);

  return (
    <>
      <Text>{t(booking.amount_cents > 0 ? 'decline.effect' : 'decline.freeEffect', values)}</Text>
      <MessageField control={form.control} recipientName={values.client} />
      <FormErrorBanner control={form.control} />
      <Button
        requiresNetwork
        variant="danger"
        label={t('decline.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

/** Props: `booking`, `isOpen`, `onClose`, and `onDecline(booking, message)`, which may reject. */
export default function DeclineSheet({ booking, isOpen, onClose, onDecline }) {
  const { t } = useTranslation('booking');

  async function declineRequest(message) {
    await onDecline(booking, message);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('decline.title', getWordingValues(booking))}
      subtitle={joinDetails(
        booking.package_title,
        formatDateTime(booking.local_date, booking.local_time),
      )}
    >
      <DeclineForm booking={booking} onSubmit={declineRequest} />
    </Sheet>
  );
}
