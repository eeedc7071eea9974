import { View } from 'react-native';

import { styles } from '../../styles/components/calendar/DateTimeFields.styles';
import DateField from '../DateField';
import FormField from '../FormField';
import TimeField from '../TimeField';

/**
 * A date and a time of a react-hook-form form, side by side where they fit.
 * Props: `control`, `date` and `time` (the props of each FormField; `time` is optional).
 */
export default function DateTimeFields({ control, date, time }) {
  return (
    <View style={styles.row}>
      <FormField control={control} component={DateField} style={styles.date} {...date} />
      {time ? (
        <FormField control={control} component={TimeField} style={styles.time} {...time} />
      ) : null}
    </View>
  );
}
