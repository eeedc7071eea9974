import { useTranslation } from 'react-i18next';

import { formatPackagePrice } from '../../lib/search/packageCards';
import { typography } from '../../styles/theme';
import Text from '../ui/Text';

/** "$85 per person". Props: `tripPackage` (a card or a detail), the amount's `variant`, and Text's. */
export default function Price({ tripPackage, variant = 'heading', ...textProps }) {
  const { t } = useTranslation();
  // Android applies the last span's lineHeight to the whole line.
  const unitStyle = { lineHeight: typography[variant].lineHeight, letterSpacing: 0 };

  return (
    <Text variant={variant} tone="accent" {...textProps}>
      {formatPackagePrice(tripPackage)}
      {tripPackage.price_cents > 0 ? (
        <Text variant="secondary" style={unitStyle} {...textProps}>
          {` ${t(`price.${tripPackage.pricing_unit}`)}`}
        </Text>
      ) : null}
    </Text>
  );
}
