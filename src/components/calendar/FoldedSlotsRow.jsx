import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/format/text';
import { isClosedSlot } from '../../lib/schedule/calendar';
import { colors } from '../../styles/theme';
import Card from '../ui/Card';
import ListRow from '../ui/lists/ListRow';

/** Stands for the day's `slots` without guests. Props: `slots`, `isExpanded`, `onToggle`. */
export default function FoldedSlotsRow({ slots, isExpanded, onToggle }) {
  const { t } = useTranslation('calendar');
  const closedCount = slots.filter(isClosedSlot).length;
  const emptyCount = slots.length - closedCount;
  const countsText = joinDetails(
    emptyCount > 0 && t('agenda.emptyCount', { count: emptyCount }),
    t('agenda.closedCount', { count: closedCount }),
  );
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card variant="list">
      <ListRow
        aria-expanded={isExpanded}
        title={t('agenda.foldedSlots', { count: slots.length })}
        subtitle={closedCount > 0 ? countsText : undefined}
        trailing={<Chevron size={20} color={colors.placeholder} />}
        onPress={onToggle}
      />
    </Card>
  );
}
