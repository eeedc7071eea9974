import { View } from 'react-native';

import { styles } from '../../styles/components/bookingDetail/NoteBlock.styles';
import Text from '../ui/Text';

/** Text that the client or the guide wrote; nothing when it is empty. Props: `label`, `text`. */
export default function NoteBlock({ label, text, numberOfLines }) {
  if (!text) return null;
  return (
    <View style={styles.note}>
      {label ? <Text variant="label">{label}</Text> : null}
      <Text selectable={!numberOfLines} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}
