import { formatPartySize, formatStartTime } from '../../lib/bookings/bookingText';
import { joinDetails } from '../../lib/format/text';
import Avatar from '../ui/Avatar';
import ListCard from '../ui/lists/ListCard';
import PackageRow from '../ui/lists/PackageRow';

/** The `booking` that is being changed, as it stands. */
export default function BookingSummary({ booking }) {
  const time = formatStartTime(booking);
  const party = formatPartySize(booking.party_size);

  if (booking.role === 'client') {
    return (
      <PackageRow
        title={booking.package_title}
        subtitle={`${time}\n${party}`}
        photoUrl={booking.cover_url}
        category={booking.category}
      />
    );
  }
  const row = {
    leading: <Avatar name={booking.client_name} />,
    title: joinDetails(booking.client_name, party),
    subtitle: `${booking.package_title}\n${time}`,
  };
  return <ListCard rows={[row]} />;
}
