import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatDate, formatDuration } from '../../lib/format/dates';
import { formatPackagePrice } from '../../lib/search/packageCards';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/guideProfile/GuidePackageRow.styles';
import PackageRow from '../ui/lists/PackageRow';
import Text from '../ui/Text';

/** A package on a public profile. On a narrow screen its price moves below the title. */
export default function GuidePackageRow({ card, onPress }) {
  const { t } = useTranslation('search');
  const isNarrow = useIsNarrowScreen();
  const nextDate =
    card.next_slot && t('card.nextSlot', { time: formatDate(card.next_slot.local_date) });

  const price = (
    <View style={isNarrow ? styles.inlinePrice : styles.stackedPrice}>
      <Text variant="subheading" tone="accent">
        {formatPackagePrice(card)}
      </Text>
      {card.price_cents > 0 ? (
        <Text variant="caption">{t(`price.${card.pricing_unit}`)}</Text>
      ) : null}
    </View>
  );

  return (
    <PackageRow
      title={card.title}
      subtitle={joinDetails(formatDuration(card.duration_min), nextDate)}
      photoUrl={card.photo_url}
      category={card.category}
      trailing={isNarrow ? null : price}
      onPress={onPress}
    >
      {isNarrow ? price : null}
    </PackageRow>
  );
}
