import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import ListCard from '../ui/lists/ListCard';
import SectionHeader from '../ui/layout/SectionHeader';

const BLOCKER_ICONS = {
  client_booking_count: Ticket,
  guide_booking_count: CalendarDays,
  checkout_count: CreditCard,
  refund_count: Undo2,
};

/** Lists each count of `blockers` that is above 0, with how to resolve it. */
export default function DeletionBlockers({ blockers }) {
  const { t } = useTranslation('safety');
  const rows = Object.entries(BLOCKER_ICONS)
    .filter(([name]) => blockers[name] > 0)
    .map(([name, icon]) => ({
      icon,
      tone: 'warning',
      title: t(`deletion.blockers.${name}.title`, { count: blockers[name] }),
      subtitle: t(`deletion.blockers.${name}.hint`),
    }));
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('deletion.blockedTitle')} />
      <ListCard rows={rows} />
    </>
  );
}
