import { useTranslation } from 'react-i18next';

import { formatForeignTimeZone } from '../../lib/format/dates';
import Banner from '../ui/Banner';
import SectionHeader from '../ui/layout/SectionHeader';
import SlotPicker from '../forms/dates/SlotPicker';
import MinimumBanner from './MinimumBanner';

/** The time picker, or the reason why nothing can be booked. `selection` is from useSlotSelection. */
export default function SlotSection({ detail, selection }) {
  const { t } = useTranslation('search');
  const reason = detail.unbookable_reason;
  const isSoldOut = reason === 'no_available_slot' && selection.slots.length > 0;

  if (reason && !isSoldOut) {
    const message = detail.is_owner
      ? t(`unbookable.${reason}.ownerMessage`)
      : t(`unbookable.${reason}.message`, { name: detail.guide.display_name });
    return <Banner tone="warning" title={t(`unbookable.${reason}.title`)} message={message} />;
  }

  function getCaption(slot) {
    return slot.unavailable_reason === 'overlap' ? t('detail.slotUnavailable') : undefined;
  }

  return (
    <>
      <SectionHeader
        title={t('detail.pickTime')}
        detail={formatForeignTimeZone(detail.time_zone)}
      />
      <SlotPicker
        slots={selection.slots}
        selectedSlotId={selection.selectedSlot?.id ?? null}
        onSelect={selection.selectSlot}
        partySize={selection.partySize}
        isPrivate={detail.pricing_unit === 'group'}
        getCaption={getCaption}
      />
      <MinimumBanner minimum={selection.selectedSlot?.minimum} />
    </>
  );
}
