import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { layout } from '../../styles/theme';
import Avatar from '../ui/Avatar';
import PullToRefresh from '../ui/lists/PullToRefresh';
import CancellationResult from './CancellationResult';
import ListSection from '../ui/lists/ListSection';

/** Props: `slot`, `onRefresh`, `onOpenBooking(id)`, and CancellationResult's. */
export default function CancelledSlot({ slot, onRefresh, onOpenBooking, ...resultProps }) {
  const { t } = useTranslation('calendar');

  return (
    <ScrollView
      contentContainerStyle={layout.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    >
      <CancellationResult cancellation={slot.cancellation} {...resultProps} />
      <ListSection
        title={t('result.bookings')}
        rows={slot.bookings.map((booking) => ({
          leading: <Avatar name={booking.client_name} size={40} />,
          title: booking.client_name,
          subtitle: t('people', { count: booking.party_size }),
          onPress: () => onOpenBooking(booking.id),
        }))}
      />
    </ScrollView>
  );
}
