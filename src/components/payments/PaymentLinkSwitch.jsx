import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseMoney } from '../../lib/format/money';
import FormField from '../forms/FormField';
import SwitchRow from '../forms/SwitchRow';

/**
 * Whether to ask by card for what a new outside booking leaves due. `bookingForm` is the result of
 * useOutsideBookingForm.
 */
export default function PaymentLinkSwitch({ bookingForm, style }) {
  const { t } = useTranslation('payments');
  const { form, priceQuery, amountCents, canRequestPayment } = bookingForm;
  const { control } = form;
  const [isPaid, paidText] = useWatch({ control, name: ['paid', 'paid_amount'] });
  if (!canRequestPayment || !amountCents) return null;

  const { currency } = priceQuery.data;
  const isPaidInFull =
    isPaid && (paidText === null || parseMoney(paidText, currency) >= amountCents);
  if (isPaidInFull) return null;

  return (
    <FormField
      control={control}
      name="shouldRequestPayment"
      component={SwitchRow}
      label={t('firstPayment.request.label')}
      hint={t('firstPayment.request.hint')}
      style={style}
    />
  );
}
