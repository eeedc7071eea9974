import { useTranslation } from 'react-i18next';

import { useTextDraft } from '../../hooks/forms/useTextDraft';
import { formatDateTime } from '../../lib/format/dates';
import Sheet from '../sheets/Sheet';
import CancellationForm from './CancellationForm';

/** Props: `slot`, `onSubmit({ message })` (returns a promise), and Sheet's. */
export default function SlotCancellationSheet({ slot, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('calendar');
  const draft = useTextDraft(slot.id);

  return (
    <Sheet
      title={t('cancellation.slotTitle')}
      subtitle={`${slot.package_title}\n${formatDateTime(slot.local_date, slot.local_time)}`}
      {...sheetProps}
    >
      <CancellationForm cancellation={slot.cancellation} draft={draft} onSubmit={onSubmit} />
    </Sheet>
  );
}
