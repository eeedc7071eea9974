import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useTextDraft } from '../../hooks/forms/useTextDraft';
import { getWordingValues } from '../../lib/bookings/bookingText';
import Sheet from '../sheets/Sheet';
import SubmitRow from '../forms/SubmitRow';
import MessageField from '../forms/MessageField';
import RefundFields from '../payments/RefundFields';

function CancelForm({ booking, draft, onCancelBooking }) {
  const { t } = useTranslation('booking');
  const { currency, refundable_cents: refundableCents } = booking;
  const { form, amountCents } = useAmountForm({
    currency,
    initialCents: refundableCents,
    otherDefaults: { message: draft.getText() },
  });
  const submit = useFormSubmit(form, ({ message }) =>
    onCancelBooking({ refund_cents: amountCents, message }),
  );

  function getSubmitKey() {
    if (amountCents > 0) return 'refund';
    return refundableCents > 0 ? 'noRefund' : 'unpaid';
  }

  return (
    <>
      {refundableCents > 0 ? (
        <RefundFields form={form} booking={booking} amountCents={amountCents} kind="cancellation" />
      ) : null}
      {booking.is_client_reachable ? (
        <MessageField
          control={form.control}
          draft={draft}
          recipientName={getWordingValues(booking).client}
        />
      ) : null}
      <SubmitRow
        control={form.control}
        variant="danger"
        label={t(`guideCancel.submit.${getSubmitKey()}`, { amountCents, currency })}
        onPress={submit}
      />
    </>
  );
}

/** `onCancelBooking` takes the request body and may reject. Other props go to Sheet. */
export default function GuideCancelSheet({ booking, onCancelBooking, ...sheetProps }) {
  const { t } = useTranslation('booking');
  const values = getWordingValues(booking);
  const draft = useTextDraft(booking.id);
  const effectKey = booking.is_client_reachable ? 'notified' : 'notNotified';

  return (
    <Sheet
      title={t('guideCancel.title', values)}
      subtitle={t(`guideCancel.${effectKey}`, values)}
      {...sheetProps}
    >
      <CancelForm booking={booking} draft={draft} onCancelBooking={onCancelBooking} />
    </Sheet>
  );
}
