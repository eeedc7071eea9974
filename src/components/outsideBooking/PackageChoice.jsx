import { View } from 'react-native';

import { styles } from '../../styles/components/outsideBooking/PackageChoice.styles';
import FieldFrame from '../forms/FieldFrame';
import SelectField from '../forms/SelectField';
import Chip from '../ui/controls/Chip';

const MAX_CHIP_COUNT = 4;

/** Chooses one of `packages`: with one tap among a few, and from a sheet among many. */
export default function PackageChoice({ label, packages, value, onChange }) {
  if (packages.length > MAX_CHIP_COUNT) {
    const options = packages.map(({ id, title }) => ({ value: id, label: title }));
    return <SelectField label={label} options={options} value={value} onChange={onChange} />;
  }

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {packages.map(({ id, title }) => (
          <Chip key={id} label={title} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
      </View>
    </FieldFrame>
  );
}
