import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/lists/ListSection.styles';
import ListCard from './ListCard';
import Text from '../Text';

/** A ListCard under a heading; nothing without `rows`. Props: `title`, `hint`, `rows`. */
export default function ListSection({ title, hint, rows }) {
  if (rows.length === 0) return null;

  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" aria-level={2} variant="subheading">
          {title}
        </Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <ListCard rows={rows} />
    </View>
  );
}
