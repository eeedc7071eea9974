import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../lib/format/dates';
import { styles } from '../../styles/components/packageDetail/Alternatives.styles';
import SectionHeader from '../ui/layout/SectionHeader';
import Text from '../ui/Text';
import CompactPackageCard from '../explore/CompactPackageCard';

/** Bookable packages by the guides whom the package's guide endorses, on `date` if given. */
export default function Alternatives({ cards = [], guideName, date, onOpenPackage }) {
  const { t } = useTranslation('search');
  if (cards.length === 0) return null;

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader
          title={
            date ? t('alternatives.onDate', { date: formatDate(date) }) : t('alternatives.title')
          }
        />
        <Text variant="secondary">
          {guideName
            ? t('alternatives.byGuide', { name: guideName })
            : t('alternatives.byUnnamedGuide')}
        </Text>
      </View>
      {cards.map((card) => (
        <CompactPackageCard key={card.id} card={card} onPress={onOpenPackage} />
      ))}
    </View>
  );
}
