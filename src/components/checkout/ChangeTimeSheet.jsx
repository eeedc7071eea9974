import { useTranslation } from 'react-i18next';

import { useSlotSelection } from '../../hooks/forms/useSlotSelection';
import { formatDateTime } from '../../lib/format/dates';
import SlotPicker from '../forms/dates/SlotPicker';
import SlotPickerSkeleton from '../forms/dates/SlotPickerSkeleton';
import Sheet from '../sheets/Sheet';
import Button from '../ui/controls/Button';
import QueryState from '../ui/states/QueryState';

function TimeOptions({ slots, date, partySize, isPrivate, onSelect }) {
  const { t } = useTranslation('booking');
  const selection = useSlotSelection(slots, { date, partySize });
  const { selectedSlot } = selection;
  const time = selectedSlot && formatDateTime(selectedSlot.local_date, selectedSlot.local_time);

  return (
    <>
      <SlotPicker
        slots={selection.slots}
        partySize={selection.partySize}
        isPrivate={isPrivate}
        selectedSlotId={selectedSlot?.id ?? null}
        onSelect={selection.selectSlot}
      />
      <Button
        label={time ? t('checkout.chooseTime', { time }) : t('fields.selectTime')}
        disabled={!selectedSlot}
        onPress={() => onSelect(selectedSlot)}
      />
    </>
  );
}

/**
 * Props: `query` (the package's slots), `date`, `partySize`, `isPrivate`, `onSelect(slot)`, `isOpen`,
 * `onClose`.
 */
export default function ChangeTimeSheet({ query, isOpen, onClose, ...optionProps }) {
  const { t } = useTranslation('booking');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('checkout.pickAnotherTime')}>
      <QueryState isCompact query={query} skeleton={<SlotPickerSkeleton />}>
        {(slots) => <TimeOptions slots={slots} {...optionProps} />}
      </QueryState>
    </Sheet>
  );
}
