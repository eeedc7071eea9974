import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { formatTotals } from '../../lib/schedule/calendar';
import { formatSeatCount, formatUnavailableReason } from '../../lib/schedule/slotLabels';
import { getGuestFormTile } from '../../lib/waivers/guestForms';
import { styles } from '../../styles/components/slotBookings/SlotBookingList.styles';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import PullToRefresh from '../ui/lists/PullToRefresh';
import StatTileRow from '../ui/StatTileRow';
import Text from '../ui/Text';
import GuestFormHeader from '../waivers/GuestFormHeader';
import RunDecisionCard from './RunDecisionCard';
import SlotBookingRow from './SlotBookingRow';
import SlotActions from './SlotActions';

// With more bookings than this, the actions come first so that they need no long scroll.
const MAX_BOOKINGS_ABOVE_ACTIONS = 12;

function SaleBanner({ slot, onUnblock }) {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const reason = formatUnavailableReason(slot);
  if (!reason) return null;

  const isBlocked = slot.status === 'blocked';
  return (
    <Banner
      icon={slot.unavailable_reason === 'blocked' ? Ban : undefined}
      title={reason}
      message={t('guests.notBookable')}
      actionLabel={isBlocked && isOnline ? t('unblock.confirm') : undefined}
      onAction={onUnblock}
    />
  );
}

/**
 * A slot's figures, bookings and actions.
 * Props: `slot`, `handoverOptions`, `onRefresh`, `onUnblock`, `onSelectAction(name)`, and
 * SlotBookingRow's handlers.
 */
export default function SlotBookingList({
  slot,
  handoverOptions,
  onRefresh,
  onUnblock,
  onSelectAction,
  ...rowHandlers
}) {
  const { t } = useTranslation('calendar');
  const { bookings } = slot;
  const actions = (
    <SlotActions slot={slot} handoverOptions={handoverOptions} onSelect={onSelectAction} />
  );
  const checkInTile = { label: t('guests.checkedIn'), value: String(slot.checked_in_count) };
  const isLongList = bookings.length > MAX_BOOKINGS_ABOVE_ACTIONS;

  return (
    <FlatList
      data={bookings}
      renderItem={({ item, index }) => (
        <SlotBookingRow
          booking={item}
          isFirst={index === 0}
          isLast={index === bookings.length - 1}
          {...rowHandlers}
        />
      )}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <StatTileRow
            tiles={[
              { label: t('guests.seats'), value: formatSeatCount(slot) },
              getGuestFormTile(bookings) ?? checkInTile,
              {
                label: t('guests.stillDue'),
                value: formatTotals(slot.due_totals, { compact: true }) || t('guests.nothingDue'),
              },
            ]}
          />
          <SaleBanner slot={slot} onUnblock={onUnblock} />
          {slot.allowed_actions.includes('run') ? (
            <RunDecisionCard slot={slot} onSelect={onSelectAction} />
          ) : null}
          {isLongList ? actions : null}
          <GuestFormHeader title={t('guests.title')} bookings={bookings} />
        </View>
      }
      ListEmptyComponent={
        <Card>
          <Text variant="bodyStrong">{t('guests.emptyTitle')}</Text>
          <Text variant="secondary">{t('guests.emptyMessage')}</Text>
        </Card>
      }
      ListFooterComponent={isLongList ? null : actions}
      ListFooterComponentStyle={styles.footer}
    />
  );
}
