import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCategoryOptions } from '../../lib/catalog/categories';
import { styles } from '../../styles/components/explore/CategoryChips.styles';
import Chip from '../ui/Chip';
import ScrollRow from '../ui/lists/ScrollRow';

/** `onChange` receives undefined for "All", and when the selected chip is pressed again. */
export default function CategoryChips({ category, onChange }) {
  const { t } = useTranslation('search');
  const options = [{ label: t('filters.allCategories') }, ...listCategoryOptions()];

  return (
    <View role="radiogroup" aria-label={t('filters.category')} style={styles.bar}>
      <ScrollRow>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            isSelected={value === category}
            onPress={() => onChange(value === category ? undefined : value)}
          />
        ))}
      </ScrollRow>
    </View>
  );
}
