import { ScrollView } from 'react-native';

import { styles } from '../../../styles/components/ui/lists/ScrollRow.styles';

/** A row that scrolls sideways, from screen edge to screen edge, inside the page margin. */
export default function ScrollRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}
