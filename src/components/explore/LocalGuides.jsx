import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/explore/LocalGuides.styles';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Rating from '../ui/Rating';
import Text from '../ui/Text';
import ScrollRow from '../ui/lists/ScrollRow';

/** The guides whose area contains the client's position. */
export default function LocalGuides({ guides, onPress }) {
  const { t } = useTranslation('search');

  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="subheading">
        {t('results.localGuides')}
      </Text>
      <ScrollRow>
        {guides.map((guide) => (
          <Card key={guide.id} onPress={() => onPress(guide)} style={styles.card}>
            <Avatar name={guide.display_name} photoUrl={guide.photo_url} size={40} />
            <View style={styles.text}>
              <Text variant="control" numberOfLines={1}>
                {guide.display_name}
              </Text>
              <Rating average={guide.rating_avg} count={guide.rating_count} />
            </View>
          </Card>
        ))}
      </ScrollRow>
    </View>
  );
}
