import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';
import DueAmountField from './DueAmountField';

function WriteOffForm({ booking, onSubmit }) {
  const { t } = useTranslation('payments');
  const { currency } = booking;
  const { form, amountCents } = useAmountForm({ currency, initialCents: booking.due_cents });
  const submit = useFormSubmit(form, () => onSubmit({ amount_cents: amountCents }));

  return (
    <>
      <DueAmountField form={form} booking={booking} label={t('writeOff.amount')} />
      <SubmitRow
        control={form.control}
        variant="danger"
        label={t('writeOff.submit', { amountCents, currency })}
        onPress={submit}
      />
    </>
  );
}

/** `onSubmit` takes a request body and may reject. Other props go to Sheet. */
export default function WriteOffSheet({ booking, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('payments');
  const subtitle = t('writeOff.subtitle', getWordingValues(booking));

  return (
    <Sheet title={t('writeOff.title')} subtitle={subtitle} {...sheetProps}>
      <WriteOffForm booking={booking} onSubmit={onSubmit} />
    </Sheet>
  );
}
