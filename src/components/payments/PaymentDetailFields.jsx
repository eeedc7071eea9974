import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDefaultPaidOn } from '../../lib/payments/bookingMoney';
import { styles } from '../../styles/components/payments/PaymentDetailFields.styles';
import DateField from '../forms/dates/DateField';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';

const RECORDED_METHODS = ['cash', 'transfer', 'other'];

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
