import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/format/dates';
import { fontScaleLimits } from '../../styles/theme';
import Price from '../explore/Price';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';

/** `tripPackage` is the detail, or the package's card while the detail loads. */
export default function BookingBar({ tripPackage, slot, onBook, onEdit }) {
  const { t } = useTranslation('search');

  function getCaption() {
    if (slot) return formatDateTime(slot.local_date, slot.local_time);
    if (tripPackage.unbookable_reason) return t('detail.unavailable');
    return tripPackage.slots ? t('detail.noSelection') : t('detail.checkingTimes');
  }

  const leading = (
    <>
      <Price
        tripPackage={tripPackage}
        variant="title"
        isBaseOnly
        numberOfLines={2}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      />
      <Text variant="secondary" maxFontSizeMultiplier={fontScaleLimits.compact}>
        {getCaption()}
      </Text>
    </>
  );

  return (
    <BottomBar leading={leading}>
      {tripPackage.is_owner ? (
        <Button label={t('detail.edit')} onPress={onEdit} />
      ) : (
        <Button
          variant="accent"
          requiresNetwork
          label={t(`detail.book.${tripPackage.booking_mode}`)}
          disabled={!slot}
          onPress={onBook}
        />
      )}
    </BottomBar>
  );
}
