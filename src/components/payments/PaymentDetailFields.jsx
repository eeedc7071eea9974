import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePaymentDates } from '../../hooks/queries/payments/paymentPreviews';
import { styles } from '../../styles/components/payments/PaymentDetailFields.styles';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';
import DateField from '../forms/dates/DateField';

const RECORDED_METHODS = ['cash', 'transfer', 'other'];

/** How and when a recorded payment was made. A new booking has a `tripDate`, not a `bookingId`. */
export default function PaymentDetailFields({ control, bookingId, tripDate }) {
  const { t } = useTranslation('payments');
  const paidOn = useWatch({ control, name: 'paid_on' });
  const dates = usePaymentDates({ booking_id: bookingId, trip_date: tripDate });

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
        value={paidOn ?? dates?.default_paid_on}
        maxDate={dates?.max_paid_on}
        style={styles.date}
      />
    </View>
  );
}
