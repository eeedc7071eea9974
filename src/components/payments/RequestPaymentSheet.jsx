import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';
import DueAmountField from './DueAmountField';

function getWording(booking) {
  const context = booking.is_client_reachable ? 'reachable' : undefined;
  return { ...getWordingValues(booking), context };
}

function RequestForm({ booking, onSubmit }) {
  const { t } = useTranslation('payments');
  const { form, amountCents } = useAmountForm({
    currency: booking.currency,
    initialCents: booking.deposit_due_cents || booking.due_cents,
  });
  const submit = useFormSubmit(form, () => onSubmit({ amount_cents: amountCents }));

  return (
    <>
      <DueAmountField form={form} booking={booking} label={t('request.amount')} />
      <SubmitRow
        control={form.control}
        icon={booking.is_client_reachable ? Send : Link}
        label={t('request.submit', { ...getWording(booking), amountCents })}
        onPress={submit}
      />
    </>
  );
}

/** Makes a payment link. `onSubmit` takes a request body and may reject. Other props go to Sheet. */
export default function RequestPaymentSheet({ booking, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('payments');

  return (
    <Sheet
      title={t('request.title')}
      subtitle={t('request.subtitle', getWording(booking))}
      {...sheetProps}
    >
      <RequestForm booking={booking} onSubmit={onSubmit} />
    </Sheet>
  );
}
