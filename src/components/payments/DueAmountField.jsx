import { useTranslation } from 'react-i18next';

import AmountField from './AmountField';

/** AmountField for a part of what `booking` has due. Props: `form`, `booking`, `label`. */
export default function DueAmountField({ booking, ...fieldProps }) {
  const { t } = useTranslation('payments');
  const { currency, due_cents: dueCents } = booking;

  return (
    <AmountField
      currency={currency}
      maxCents={dueCents}
      maxMessage={t('booking:errors.payment_exceeds_due', { due_cents: dueCents, currency })}
      presets={[
        { label: t('presets.half'), amountCents: Math.round(dueCents / 2) },
        { label: t('presets.deposit'), amountCents: booking.deposit_due_cents },
        { label: t('presets.allDue'), amountCents: dueCents },
      ]}
      {...fieldProps}
    />
  );
}
