import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/forms/Stepper.styles';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';
import FieldFrame from './FieldFrame';

/**
 * A row with `label` and `hint` on the left and − value + on the right.
 * Props: `label`, `hint`, `error`, `value`, `onChange`, `min` (1), `max`, `step` (1),
 *  `disabled`.
 */
export default function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min = 1,
  max = Infinity,
  step = 1,
  disabled = false,
}) {
  const { t } = useTranslation();

  function changeValue(difference) {
    onChange(Math.max(min, Math.min(max, value + difference)));
  }

  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
        <IconButton
          icon={Minus}
          label={t('stepper.decrease', { label })}
          disabled={disabled || value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text aria-live="polite" variant="heading" align="center" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={t('stepper.increase', { label })}
          disabled={disabled || value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </FieldFrame>
  );
}
