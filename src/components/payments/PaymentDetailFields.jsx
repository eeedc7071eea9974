import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDefaultPaidOn } from '../../lib/payments/bookingMoney';
import { styles } from '../../styles/components/payments/PaymentDetailFields.styles';
import DateField from '../forms/dates/DateField';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';

const RECORDED_METHODS = ['cash', 'transfer', 'other'];

/** A null `paid_on` shows the default date, and leaves it to the server. */
export const DEFAULT_PAYMENT_DETAILS = { method: 'cash', paid_on: null };

/** The request body's fields for the values of PaymentDetailFields. */
export function getPaymentDetails({ method, paid_on: paidOn }) {
  return { method, paid_on: paidOn ?? undefined };
}

/** How and when a recorded payment was made. Props: `control`, `tripDate`, `today`. */
export default function PaymentDetailFields({ control, tripDate, today }) {
  const { t } = useTranslation('payments');
  const paidOn = useWatch({ control, name: 'paid_on' });

  return (
    <View style={styles.row}>
      <FormField
        control={control}
        name="method"
        component={SelectField}
        label={t('method')}
        options={RECORDED_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        style={styles.method}
      />
      <FormField
        control={control}
        name="paid_on"
        component={DateField}
        label={t('paidOn')}
        value={paidOn ?? getDefaultPaidOn(tripDate, today)}
        maxDate={today}
        style={styles.date}
      />
    </View>
  );
}
