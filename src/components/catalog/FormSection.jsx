import { View } from 'react-native';

import { styles } from '../../styles/components/catalog/FormSection.styles';
import SectionHeader from '../SectionHeader';

/** A group of fields. Props: `title` and `detail` (both optional), `onLayout`, `children`. */
export default function FormSection({ title, detail, onLayout, children }) {
  return (
    <View onLayout={onLayout} style={[styles.section, title && styles.titled]}>
      {title ? <SectionHeader title={title} detail={detail} /> : null}
      {children}
    </View>
  );
}
