import { useTranslation } from 'react-i18next';

import { useMessageDraft } from '../../hooks/useMessageDraft';
import { joinDetails } from '../../lib/bookingText';
import { formatDateTime } from '../../lib/dates';
import Sheet from '../Sheet';
import CancellationForm from './CancellationForm';

/** Props: `slot`, `onSubmit({ message })` (returns a promise), and Sheet's. */
export default function SlotCancellationSheet({ slot, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('calendar');
  const draft = useMessageDraft(slot.id);

  return (
    <Sheet
      title={t('cancellation.slotTitle')}
      subtitle={joinDetails(formatDateTime(slot.local_date, slot.local_time), slot.package_title)}
      {...sheetProps}
    >
      <CancellationForm cancellation={slot.cancellation} draft={draft} onSubmit={onSubmit} />
    </Sheet>
  );
}
