import { View, useWindowDimensions } from 'react-native';

import { styles } from '../../../styles/components/forms/dates/DateTimeFields.styles';
import DateField from './DateField';
import FormField from '../FormField';
import TimeField from './TimeField';

const MIN_DATE_WIDTH = 150;
const MIN_TIME_WIDTH = 124;

/**
 * A date and a time of a react-hook-form form, side by side where they fit.
 * Props: `control`, `date` and `time` (the props of each FormField; `time` is optional).
 */
export default function DateTimeFields({ control, date, time }) {
  const { fontScale } = useWindowDimensions();
  const dateStyle = [styles.date, { flexBasis: MIN_DATE_WIDTH * fontScale }];
  const timeStyle = [styles.time, { flexBasis: MIN_TIME_WIDTH * fontScale }];

  return (
    <View style={styles.row}>
      <FormField control={control} component={DateField} style={dateStyle} {...date} />
      {time ? (
        <FormField control={control} component={TimeField} style={timeStyle} {...time} />
      ) : null}
    </View>
  );
}
