import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';

function UndoWriteOffForm({ label, onSubmit }) {
  const form = useForm();
  const submit = useFormSubmit(form, () => onSubmit());
  return <SubmitRow control={form.control} label={label} onPress={submit} />;
}

/** `onSubmit` may reject. Other props go to Sheet. */
export default function UndoWriteOffSheet({ booking, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('payments');
  const values = { ...getWordingValues(booking), amountCents: booking.written_off_cents };

  return (
    <Sheet
      title={t('undoWriteOff.title')}
      subtitle={t('undoWriteOff.subtitle', values)}
      {...sheetProps}
    >
      <UndoWriteOffForm label={t('undoWriteOff.submit', values)} onSubmit={onSubmit} />
    </Sheet>
  );
}
