import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatPackagePrice, formatPriceUnit } from '../../lib/catalog/packagePrices';
import { formatDate, formatDuration } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/guideProfile/GuidePackageRow.styles';
import Price from '../explore/Price';
import Rating from '../ui/Rating';
import Text from '../ui/Text';
import PackageRow from '../ui/lists/PackageRow';

const MAX_TRAILING_UNIT_LENGTH = 12;

/** A package on a public profile. Its price moves below the title when it does not fit beside it. */
export default function GuidePackageRow({ card, onPress }) {
  const { t } = useTranslation('search');
  const isNarrow = useIsNarrowScreen();
  const nextDate =
    card.next_slot && t('card.nextSlot', { time: formatDate(card.next_slot.local_date) });

  const priceUnit = formatPriceUnit(card);
  const isPriceBelow = isNarrow || priceUnit.length > MAX_TRAILING_UNIT_LENGTH;

  const trailingPrice = (
    <View style={styles.trailingPrice}>
      <Text variant="subheading" tone="accent">
        {formatPackagePrice(card)}
      </Text>
      {priceUnit ? <Text variant="caption">{priceUnit}</Text> : null}
    </View>
  );

  return (
    <PackageRow
      title={card.title}
      subtitle={joinDetails(formatDuration(card.duration_min), nextDate)}
      photoUrl={card.photo_url}
      category={card.category}
      trailing={isPriceBelow ? null : trailingPrice}
      onPress={onPress}
    >
      <Rating average={card.rating_avg} count={card.rating_count} />
      {isPriceBelow ? (
        <Price isBaseOnly tripPackage={card} variant="subheading" style={styles.price} />
      ) : null}
    </PackageRow>
  );
}
