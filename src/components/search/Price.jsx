import { useTranslation } from 'react-i18next';

import { formatPackagePrice } from '../../lib/packageCards';
import Text from '../Text';

/** "$85 per person". Props: `tripPackage` (a card or a detail), and the amount's text `variant`. */
export default function Price({ tripPackage, variant = 'heading' }) {
  const { t } = useTranslation();

  return (
    <Text variant="secondary">
      <Text variant={variant} tone="accent">
        {formatPackagePrice(tripPackage)}
      </Text>
      {tripPackage.price_cents > 0 ? ` ${t(`price.${tripPackage.pricing_unit}`)}` : null}
    </Text>
  );
}
