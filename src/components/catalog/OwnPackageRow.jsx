import { useTranslation } from 'react-i18next';

import { usePackageUploads } from '../../hooks/photoUploads';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDateTime, formatDuration } from '../../lib/dates';
import { formatPackagePrice } from '../../lib/packageCards';
import { joinDetails } from '../../lib/text';
import { styles } from '../../styles/components/catalog/OwnPackageRow.styles';
import Badge from '../Badge';
import PackageRow from '../PackageRow';
import Text from '../Text';

const TONES_BY_REASON = {
  hidden: 'danger',
  inactive: 'neutral',
  payouts_disabled: 'warning',
  no_available_slot: 'warning',
};

function UploadBadge({ packageId }) {
  const { t } = useTranslation('catalog');
  const uploads = usePackageUploads(packageId);
  const failedCount = uploads.filter((upload) => upload.status === 'failed').length;

  if (failedCount > 0) {
    return <Badge tone="danger" label={t('packages.uploadFailed', { count: failedCount })} />;
  }
  if (uploads.length === 0) return null;
  return <Badge tone="info" label={t('packages.uploading', { count: uploads.length })} />;
}

/** A package in the guide's own list, with its next departure or why it cannot be booked. */
export default function OwnPackageRow({ tripPackage, onPress }) {
  const { t } = useTranslation('catalog');
  const { price_cents: priceCents, next_slot: nextSlot, unbookable_reason: reason } = tripPackage;
  const isNarrow = useIsNarrowScreen();
  const priceUnit = priceCents > 0 ? t(`price.${tripPackage.pricing_unit}`) : '';
  const facts = [
    formatDuration(tripPackage.duration_min),
    t('packages.capacity', { count: tripPackage.capacity }),
    t(`editor.bookingModes.${tripPackage.booking_mode}`),
  ];

  return (
    <PackageRow
      title={tripPackage.title}
      subtitle={joinDetails(...facts)}
      photoUrl={tripPackage.photo_url}
      category={tripPackage.category}
      thumbnailSize={isNarrow ? 56 : 88}
      onPress={onPress}
    >
      <Text variant="control" tone="accent" style={styles.price}>
        {formatPackagePrice(tripPackage)} {priceUnit}
      </Text>
      {reason ? (
        <Badge tone={TONES_BY_REASON[reason]} label={t(`packages.unbookable.${reason}`)} />
      ) : (
        <Badge
          tone="success"
          label={t('packages.next', {
            dateTime: formatDateTime(nextSlot.local_date, nextSlot.local_time),
          })}
        />
      )}
      <UploadBadge packageId={tripPackage.id} />
    </PackageRow>
  );
}
