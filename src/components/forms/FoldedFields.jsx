import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { styles } from '../../styles/components/forms/FoldedFields.styles';
import Button from '../ui/controls/Button';

/** Fields that most guides never need, behind a link. Props: `label`, `hasValue`, `children`. */
export default function FoldedFields({ label, hasValue, children }) {
  const [isOpen, setIsOpen] = useState(hasValue);
  // They stay open while the guide clears a value.
  if (hasValue && !isOpen) setIsOpen(true);

  if (isOpen) return children;
  return (
    <Button
      variant="plain"
      isSmall
      icon={Plus}
      label={label}
      onPress={() => setIsOpen(true)}
      style={styles.link}
    />
  );
}
