import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoneyInput, parseMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/payments/RefundSheet.styles';
import FormField from '../forms/FormField';
import MoneyField from '../forms/MoneyField';
import SwitchRow from '../forms/SwitchRow';
import PaymentDetailFields from './PaymentDetailFields';
import PaymentLinkSwitch from './PaymentLinkSwitch';

/**
 * What a new outside booking's client has paid so far, and whether to ask for the rest by card. A
 * null `paid_amount` follows the total. `bookingForm` is the result of useOutsideBookingForm.
 */
export default function FirstPaymentFields({ bookingForm }) {
  const { t } = useTranslation('payments');
  const { form, priceQuery, amountCents, localDate, isPaymentLinkFolded } = bookingForm;
  const { control } = form;
  const [isPaid, paidText] = useWatch({ control, name: ['paid', 'paid_amount'] });
  if (!priceQuery.data) return null;

  const { currency } = priceQuery.data;
  const totalCents = amountCents ?? 0;
  const totalText = formatMoneyInput(totalCents, currency);

  function validatePaidAmount(text) {
    const paidCents = parseMoney(text ?? totalText, currency);
    if (paidCents === null) return t('fields.invalidAmount', { example: totalText });
    return paidCents <= totalCents || t('fieldErrors.paid_exceeds_total');
  }

  return (
    <>
      <FormField
        control={control}
        name="paid"
        component={SwitchRow}
        label={t('firstPayment.paid.label')}
        hint={t('firstPayment.paid.hint')}
        style={styles.switchRow}
      />
      {isPaid ? (
        <>
          <FormField
            control={control}
            name="paid_amount"
            rules={{ validate: validatePaidAmount }}
            component={MoneyField}
            label={t('sales:form.paidSoFar')}
            currency={currency}
            value={paidText ?? totalText}
          />
          <PaymentDetailFields control={control} tripDate={localDate} />
        </>
      ) : null}
      {isPaymentLinkFolded ? null : (
        <PaymentLinkSwitch bookingForm={bookingForm} style={styles.switchRow} />
      )}
    </>
  );
}
