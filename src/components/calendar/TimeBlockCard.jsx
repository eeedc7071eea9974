import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';

import { formatBlockedLabel } from '../../lib/schedule/slotLabels';
import AgendaRow from './AgendaRow';
import ClosedCard from './ClosedCard';

/** Props: `timeBlock`, `date` (the day on show), `onPress(timeBlock)`. */
function TimeBlockCard({ timeBlock, date, onPress }) {
  return (
    <AgendaRow period={timeBlock} date={date}>
      <ClosedCard
        icon={Ban}
        title={formatBlockedLabel(timeBlock.reason)}
        onPress={() => onPress(timeBlock)}
      />
    </AgendaRow>
  );
}

export default memo(TimeBlockCard);
