import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../lib/format/dates';
import ListCard from '../ui/lists/ListCard';

/** A row for each of a day's full `slots`. Props: `entries` (the client's), `onPress(slot)`. */
export default function WaitlistOffers({ slots, entries, onPress }) {
  const { t } = useTranslation('waitlist');
  if (slots.length === 0) return null;

  function describeSlot(slot) {
    const time = formatTime(slot.local_time);
    const entry = entries.find((row) => row.slot.id === slot.id);
    if (entry) {
      const subtitle = t('offer.waiting', { time, count: entry.party_size });
      return { icon: BellRing, title: t('joined'), subtitle };
    }
    const subtitle = t('offer.seats', { time, count: slot.seats_available });
    return { icon: Hourglass, tone: 'warning', title: t('join'), subtitle };
  }

  return (
    <ListCard
      rows={slots.map((slot) => ({
        ...describeSlot(slot),
        requiresNetwork: true,
        onPress: () => onPress(slot),
      }))}
    />
  );
}
