import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR, formatDuration } from '../../lib/format/dates';
import ListCard from '../ui/lists/ListCard';

/** Each `name` is a key of the `terms` texts. */
function listTerms(detail) {
  const { cancellation_cutoff_hours: cutoffHours, min_lead_time_min: leadTimeMin } = detail;
  const isInstant = detail.booking_mode === 'instant';
  const hasDeposit = detail.deposit_percent < 100 && detail.price_cents > 0;
  return [
    hasDeposit && { name: 'deposit', icon: Wallet },
    {
      name: cutoffHours > 0 ? 'cancellation' : 'cancellationUntilStart',
      icon: CalendarCheck,
      context: hasDeposit ? 'deposit' : undefined,
      duration: formatDuration(cutoffHours * MINUTES_PER_HOUR, { long: true }),
    },
    { name: detail.booking_mode, icon: isInstant ? Zap : Hourglass },
    detail.pricing_unit === 'group' && {
      name: 'group',
      icon: Users,
      context: detail.included_guest_count ? 'extraGuests' : undefined,
    },
    leadTimeMin > 0 && {
      name: 'leadTime',
      icon: Timer,
      duration: formatDuration(leadTimeMin, { long: true }),
    },
  ].filter(Boolean);
}

export default function BookingTerms({ detail }) {
  const { t } = useTranslation('search');
  const isFree = detail.price_cents === 0;
  const rows = listTerms(detail).map(({ name, icon, duration, context }) => ({
    icon,
    title: t(`terms.${name}.title`, { percent: detail.deposit_percent }),
    subtitle: t(`terms.${name}.message`, { duration, context: isFree ? 'free' : context }),
  }));

  return <ListCard rows={rows} />;
}
