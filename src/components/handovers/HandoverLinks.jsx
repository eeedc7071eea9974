import Handshake from 'lucide-react-native/icons/handshake';

import { formatPartySize, formatStartTime } from '../../lib/bookings/bookingText';
import { describeHandover } from '../../lib/bookings/handoverText';
import { formatPrice } from '../../lib/format/prices';
import { joinDetails } from '../../lib/format/text';
import ListCard from '../ui/lists/ListCard';
import ListSection from '../ui/lists/ListSection';

function describeSubject(handover) {
  const partySize = formatPartySize(handover.party_size);
  if (handover.role === 'sender') return joinDetails(handover.client_name, partySize);
  const trip = handover.proposed_trip ?? handover.original_trip;
  const total = formatPrice(trip.amount_cents, trip.currency);
  return [trip.package_title, formatStartTime(trip), joinDetails(partySize, total)].join('\n');
}

/** A row for each open handover, under an optional `title`. `onOpen` receives a handover's id. */
export default function HandoverLinks({ title, handovers, onOpen }) {
  if (handovers.length === 0) return null;
  const rows = handovers.map((handover) => ({
    icon: Handshake,
    tone: 'warning',
    title: describeHandover(handover).title,
    subtitle: describeSubject(handover),
    onPress: () => onOpen(handover.id),
  }));
  return title ? <ListSection title={title} rows={rows} /> : <ListCard rows={rows} />;
}
