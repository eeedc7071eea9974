import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../../components/ui/states/EmptyState';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import PagedList from '../../../components/ui/lists/PagedList';
import DueBookingRow from '../../../components/sales/DueBookingRow';
import Screen from '../../../components/ui/layout/Screen';
import Text from '../../../components/ui/Text';
import { useDueBookings } from '../../../hooks/queries/payments/sales';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { styles } from '../../../styles/screens/guide/payments/DueBookingsScreen.styles';
import { spacing } from '../../../styles/theme';

export default function DueBookingsScreen({ navigation }) {
  const { t } = useTranslation('sales');
  const insets = useSafeAreaInsets();
  const dueQuery = useDueBookings();
  const offlineStatus = useOfflineStatus(dueQuery);
  const bookingCount = dueQuery.items.length;

  const openBooking = useCallback(
    (bookingId) => navigation.navigate('GuideBooking', { bookingId }),
    [navigation],
  );

  const hint = (
    <Text variant="secondary" style={styles.hint}>
      {t('due.hint')}
    </Text>
  );

  return (
    <Screen>
      <GradientHeader title={t('due.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={dueQuery}
        keyExtractor={(booking) => booking.booking_id}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
        ListHeaderComponent={bookingCount > 0 ? hint : null}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t('due.emptyTitle')}
            message={t('due.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <DueBookingRow
            booking={item}
            isFirst={index === 0}
            isLast={index === bookingCount - 1}
            onOpen={openBooking}
          />
        )}
      />
    </Screen>
  );
}
