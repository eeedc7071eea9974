import Baby from 'lucide-react-native/icons/baby';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Languages from 'lucide-react-native/icons/languages';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCategoryLabel } from '../../lib/catalog/categories';
import { formatLanguages, formatMinAge, getDifficultyLabel } from '../../lib/catalog/packageFacts';
import { MINUTES_PER_HOUR, formatDuration } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import { formatCardLocation } from '../../lib/search/packageCards';
import { styles } from '../../styles/components/packageDetail/PackageOverview.styles';
import { colors, sizes } from '../../styles/theme';
import Rating from '../ui/Rating';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';

const MAX_LARGE_TITLE_LENGTH = 48;

function Fact({ icon: Icon, label }) {
  return (
    <View style={styles.fact}>
      <Icon size={sizes.icon} color={colors.success} />
      <Text variant="control" style={styles.detail}>
        {label}
      </Text>
    </View>
  );
}

/** The title and facts. `card` has the fields of a search result, and once loaded the detail's. */
export default function PackageOverview({ card, onOpenReviews }) {
  const { t } = useTranslation('search');
  const isInstant = card.booking_mode === 'instant';
  const isWholeHours = card.duration_min % MINUTES_PER_HOUR === 0;
  const reviewCount = t('reviewCount', { count: card.rating_count });

  return (
    <>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={card.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        >
          {card.title}
        </Text>
        <View style={styles.meta}>
          <Rating average={card.rating_avg} />
          {card.rating_count > 0 ? (
            <Touchable
              role="link"
              aria-label={reviewCount}
              onPress={onOpenReviews}
              style={styles.reviewsLink}
            >
              <Text variant="secondary" style={styles.underlined}>
                {reviewCount}
              </Text>
            </Touchable>
          ) : null}
          <Text variant="secondary" style={styles.detail}>
            {joinDetails(getCategoryLabel(card.category), formatCardLocation(card))}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        <Fact icon={Clock} label={formatDuration(card.duration_min, { long: isWholeHours })} />
        <Fact icon={Users} label={t('detail.capacity', { count: card.capacity })} />
        <Fact icon={isInstant ? Zap : Hourglass} label={t(`bookingMode.${card.booking_mode}`)} />
        {card.min_age > 0 ? <Fact icon={Baby} label={formatMinAge(card.min_age)} /> : null}
        {card.difficulty ? <Fact icon={Gauge} label={getDifficultyLabel(card.difficulty)} /> : null}
        {card.languages?.length > 0 ? (
          <Fact icon={Languages} label={formatLanguages(card.languages)} />
        ) : null}
      </View>
    </>
  );
}
