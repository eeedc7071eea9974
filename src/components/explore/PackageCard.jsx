import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatCardLocation,
  formatCardSummary,
  formatPartyTotal,
} from '../../lib/search/packageCards';
import { styles } from '../../styles/components/explore/PackageCard.styles';
import { colors } from '../../styles/theme';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Rating from '../ui/Rating';
import Text from '../ui/Text';
import Price from './Price';

/** A search result. `onPress(card)` must keep its identity, or every card re-renders. */
function PackageCard({ card, partySize, onPress }) {
  const { t } = useTranslation('search');
  const locationText = formatCardLocation(card);
  const totalText = formatPartyTotal(card, partySize);

  return (
    <Card variant="flush" testID="package-card" onPress={() => onPress(card)}>
      <CoverImage photoUrl={card.photo_url} category={card.category} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="subheading" numberOfLines={2} style={styles.title}>
            {card.title}
          </Text>
          <Rating average={card.rating_avg} count={card.rating_count} style={styles.rating} />
        </View>
        <Text variant="secondary">{formatCardSummary(card)}</Text>
        <View style={styles.footer}>
          <View style={styles.location}>
            {locationText ? <MapPin size={14} color={colors.textSecondary} /> : null}
            <Text variant="secondary" numberOfLines={1} style={styles.title}>
              {locationText}
            </Text>
          </View>
          <Price tripPackage={card} style={styles.price} />
        </View>
        {totalText ? (
          <Text variant="control" align="right">
            {totalText}
          </Text>
        ) : null}
      </View>
      <Badge
        tone="light"
        icon={card.booking_mode === 'instant' ? Zap : Clock}
        label={t(`bookingMode.${card.booking_mode}`)}
        style={styles.badge}
      />
    </Card>
  );
}

export default memo(PackageCard);
