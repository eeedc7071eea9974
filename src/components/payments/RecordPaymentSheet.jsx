import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import { DEFAULT_PAYMENT_DETAILS, getPaymentDetails } from '../../lib/payments/bookingMoney';
import FormErrorBanner from '../forms/FormErrorBanner';
import Sheet from '../sheets/Sheet';
import Card from '../ui/Card';
import SummaryRow from '../ui/SummaryRow';
import Button from '../ui/controls/Button';
import DueAmountField from './DueAmountField';
import PaymentDetailFields from './PaymentDetailFields';

function PaymentForm({ booking, onSubmit, onRequestPayment }) {
  const { t } = useTranslation('payments');
  const { currency, due_cents: dueCents } = booking;
  const [pressedButton, setPressedButton] = useState(null);
  const { form, amountCents } = useAmountForm({
    currency,
    initialCents: dueCents,
    otherDefaults: DEFAULT_PAYMENT_DETAILS,
  });
  const recordPayment = useFormSubmit(
    form,
    (values) => onSubmit({ amount_cents: amountCents, ...getPaymentDetails(values) }),
    { amount_cents: 'amount' },
  );
  const showQrCode = useFormSubmit(form, () =>
    onRequestPayment({ amount_cents: amountCents, should_notify: false }),
  );

  function getButtonProps(name, submit) {
    return {
      requiresNetwork: true,
      isLoading: form.formState.isSubmitting && pressedButton === name,
      disabled: form.formState.isSubmitting,
      onPress() {
        setPressedButton(name);
        submit();
      },
    };
  }

  return (
    <>
      <DueAmountField form={form} booking={booking} label={t('record.trip.amount')} />
      <PaymentDetailFields control={form.control} bookingId={booking.id} />
      {amountCents < dueCents ? (
        <Card variant="inset">
          <SummaryRow
            isStrong
            label={t('dueAfter')}
            value={formatMoney(dueCents - amountCents, currency)}
          />
        </Card>
      ) : null}
      <FormErrorBanner control={form.control} />
      <Button
        label={t('record.trip.submit', { amountCents, currency })}
        {...getButtonProps('record', recordPayment)}
      />
      {booking.allowed_actions.includes('request_payment') ? (
        <Button
          variant="outline"
          icon={QrCode}
          label={t('record.trip.showQrCode')}
          {...getButtonProps('qrCode', showQrCode)}
        />
      ) : null}
    </>
  );
}

/**
 * Records money that the guide received, or has it paid by card through a QR code. `onSubmit` and
 * `onRequestPayment` take a request body and may reject. Other props go to Sheet.
 */
export default function RecordPaymentSheet({ booking, onSubmit, onRequestPayment, ...sheetProps }) {
  const { t } = useTranslation('payments');
  const values = { ...getWordingValues(booking), dueCents: booking.due_cents };

  return (
    <Sheet
      title={t('record.trip.title', values)}
      subtitle={t('record.trip.subtitle', values)}
      {...sheetProps}
    >
      <PaymentForm booking={booking} onSubmit={onSubmit} onRequestPayment={onRequestPayment} />
    </Sheet>
  );
}
