import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/search/LocalGuides.styles';
import Avatar from '../Avatar';
import Card from '../Card';
import Rating from '../Rating';
import Text from '../Text';
import ScrollRow from './ScrollRow';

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
