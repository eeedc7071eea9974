import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { styles } from '../../styles/components/packageEditor/ExpandableRow.styles';
import { colors } from '../../styles/theme';
import ListRow from '../ui/lists/ListRow';

/** A list row that reveals its `children`. Props: `icon`, `title`, `summary` (while collapsed). */
export default function ExpandableRow({ icon, title, summary, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={isExpanded ? undefined : summary}
        trailing={<Chevron size={20} color={colors.placeholder} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? <View style={styles.content}>{children}</View> : null}
    </>
  );
}
