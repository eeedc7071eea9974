import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { styles } from '../../styles/components/forms/FieldFrame.styles';
import Text from '../ui/Text';

/** The label above a form control, and its `error` or `hint` and `counter` below. */
export default function FieldFrame({ label, hint, error, counter, children, style }) {
  useAnnouncement(error);

  return (
    <View style={[styles.frame, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
                {error}
              </Text>
            ) : null}
            {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
          </View>
          {counter ? <Text variant="caption">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
