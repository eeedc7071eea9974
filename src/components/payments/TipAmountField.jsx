import { useTranslation } from 'react-i18next';

import { formatMoney, getCurrencyExponent } from '../../lib/format/money';
import { MAX_AMOUNT_CENTS } from '../../lib/limits';
import AmountField from './AmountField';

const TIP_PERCENTS = [10, 15, 20];

/** AmountField for a tip on `booking`, with shares of its total. Props: `form`, `booking`. */
export default function TipAmountField({ form, booking }) {
  const { t } = useTranslation('payments');
  const { currency } = booking;
  const limit = formatMoney(MAX_AMOUNT_CENTS, currency, { compact: true });
  const presets = TIP_PERCENTS.map((percent) => ({
    label: t('presets.percent', { percent }),
    amountCents: Math.round((booking.amount_cents * percent) / 100),
  }));

  return (
    <AmountField
      form={form}
      label={t('tipAmount')}
      currency={currency}
      maxCents={MAX_AMOUNT_CENTS}
      exampleCents={20 * 10 ** getCurrencyExponent(currency)}
      maxMessage={t('amountTooLarge', { limit })}
      presets={presets}
    />
  );
}
