import {
  formatPackagePrice,
  formatPriceDetail,
  formatPriceUnit,
} from '../../lib/catalog/packagePrices';
import { fontScaleLimits, typography } from '../../styles/theme';
import Text from '../ui/Text';

/**
 * "$85 adult · $45 child", or "$85 adult" with `isBaseOnly`. Props: `tripPackage` (a card or a
 * detail), the amount's `variant`, and Text's.
 */
export default function Price({ tripPackage, variant = 'heading', isBaseOnly, ...textProps }) {
  const detail = isBaseOnly ? formatPriceUnit(tripPackage) : formatPriceDetail(tripPackage);
  const { maxFontSizeMultiplier = fontScaleLimits.default } = textProps;
  // Android applies the last span's lineHeight to the whole line.
  const detailStyle = { lineHeight: typography[variant].lineHeight, letterSpacing: 0 };

  return (
    <Text variant={variant} tone="accent" {...textProps}>
      {formatPackagePrice(tripPackage)}
      {detail ? (
        <Text variant="secondary" maxFontSizeMultiplier={maxFontSizeMultiplier} style={detailStyle}>
          {` ${detail}`}
        </Text>
      ) : null}
    </Text>
  );
}
