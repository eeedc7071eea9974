import { useTranslation } from 'react-i18next';

import { useSlotSelection } from '../../hooks/useSlotSelection';
import { formatDateTime } from '../../lib/dates';
import Button from '../Button';
import QueryState from '../QueryState';
import Sheet from '../Sheet';
import SlotPicker from '../SlotPicker';
import SlotPickerSkeleton from './SlotPickerSkeleton';

function TimeOptions({ slots, date, partySize, onSelect }) {
  const { t } = useTranslation('booking');
  const selection = useSlotSelection(slots, { date, partySize });
  const { selectedSlot } = selection;
  const time = selectedSlot && formatDateTime(selectedSlot.local_date, selectedSlot.local_time);

  return (
    <>
      <SlotPicker
        slots={selection.slots}
        partySize={selection.partySize}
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

/** Props: `query` (the package's slots), `date`, `partySize`, `onSelect(slot)`, `isOpen`, `onClose`. */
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
