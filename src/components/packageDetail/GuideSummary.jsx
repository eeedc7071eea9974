import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/packageDetail/GuideSummary.styles';
import { colors } from '../../styles/theme';
import GuideLinks from '../guideProfile/GuideLinks';
import MessageButton from '../messages/MessageButton';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Rating from '../ui/Rating';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';

/** Props: `guide`, `onPress`, and `onAsk`, which is absent for the guide's own package. */
export default function GuideSummary({ guide, onPress, onAsk }) {
  const { t } = useTranslation('search');
  const hasLinks = Boolean(guide.website_url || guide.instagram_url || guide.facebook_url);

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.identity}>
        <Avatar name={guide.display_name} photoUrl={guide.photo_url} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{t('detail.guidedBy', { name: guide.display_name })}</Text>
          <View style={styles.ratingRow}>
            <Rating average={guide.rating_avg} count={guide.rating_count} />
            {guide.endorsement_count > 0 ? (
              <Text variant="secondary">
                {t('detail.endorsedBy', { count: guide.endorsement_count })}
              </Text>
            ) : null}
          </View>
        </View>
        <ChevronRight size={20} color={colors.placeholder} />
      </Touchable>
      {onAsk || hasLinks ? (
        <View style={styles.links}>
          {onAsk ? (
            <MessageButton
              isQuestion
              variant="plain"
              name={guide.display_name}
              onPress={onAsk}
              style={styles.ask}
            />
          ) : (
            <Text variant="secondary" numberOfLines={1} style={styles.text}>
              {guide.area_name}
            </Text>
          )}
          <GuideLinks guide={guide} isCompact />
        </View>
      ) : null}
    </Card>
  );
}
