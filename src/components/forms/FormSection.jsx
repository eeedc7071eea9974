import { View } from 'react-native';

import { styles } from '../../styles/components/forms/FormSection.styles';
import SectionHeader from '../ui/layout/SectionHeader';

/** A group of fields. Props: `title` and `detail` (both optional), `onLayout`, `children`. */
export default function FormSection({ title, detail, onLayout, children }) {
  return (
    <View onLayout={onLayout} style={[styles.section, title && styles.titled]}>
      {title ? <SectionHeader title={title} detail={detail} /> : null}
      {children}
    </View>
  );
}
