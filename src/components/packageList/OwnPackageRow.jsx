import { useTranslation } from 'react-i18next';

import { usePackageUploads } from '../../hooks/queries/catalog/photoUploads';
import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatPackagePrice, formatPriceDetail } from '../../lib/catalog/packagePrices';
import { formatDateTime, formatDuration } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/packageList/OwnPackageRow.styles';
import Badge from '../ui/Badge';
import Text from '../ui/Text';
import PackageRow from '../ui/lists/PackageRow';

const TONES_BY_REASON = {
  hidden: 'danger',
  inactive: 'neutral',
  payouts_disabled: 'warning',
  no_available_slot: 'warning',
};

function UploadBadge({ tripPackage }) {
  const { t } = useTranslation('catalog');
  const uploads = usePackageUploads(tripPackage);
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
  const { next_slot: nextSlot, unbookable_reason: reason } = tripPackage;
  const isNarrow = useIsNarrowScreen();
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
        {formatPackagePrice(tripPackage)} {formatPriceDetail(tripPackage)}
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
      <UploadBadge tripPackage={tripPackage} />
    </PackageRow>
  );
}
