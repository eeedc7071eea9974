import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCategoryOptions } from '../../lib/catalog/categories';
import { styles } from '../../styles/components/explore/CategoryChips.styles';
import Chip from '../ui/controls/Chip';
import ScrollRow from '../ui/lists/ScrollRow';

/**
 * The categories, after the chip that opens the filter sheet. `onChange` receives undefined for
 * "All", and when the selected chip is pressed again.
 */
export default function CategoryChips({ category, onChange, filterCount, onOpenFilters }) {
  const { t } = useTranslation('search');
  const options = [{ label: t('filters.allCategories') }, ...listCategoryOptions()];

  return (
    <View style={styles.bar}>
      <ScrollRow>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={t(filterCount > 0 ? 'filters.openWithCount' : 'filters.open', { filterCount })}
          isSelected={filterCount > 0}
          onPress={onOpenFilters}
        />
        <View role="radiogroup" aria-label={t('filters.category')} style={styles.categories}>
          {options.map(({ value, label, icon }) => (
            <Chip
              key={label}
              label={label}
              icon={icon}
              isSelected={value === category}
              onPress={() => onChange(value === category ? undefined : value)}
            />
          ))}
        </View>
      </ScrollRow>
    </View>
  );
}
