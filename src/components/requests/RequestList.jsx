import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { listPageItems } from '../../lib/cache/pages';
import { styles } from '../../styles/components/requests/RequestList.styles';
import { colors, radius } from '../../styles/theme';
import HandoverLinks from '../handovers/HandoverLinks';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import PagedList from '../ui/lists/PagedList';
import EmptyState from '../ui/states/EmptyState';
import QueryState from '../ui/states/QueryState';
import Skeleton from '../ui/states/Skeleton';
import DeclineSheet from './DeclineSheet';
import RequestCard from './RequestCard';

const HANDOVERS_SKELETON = <Skeleton height={88} borderRadius={radius.card} />;

// An answered request stays in the cached list until the refetch arrives.
function listPendingItems(data) {
  return listPageItems(data).filter((booking) => booking.lifecycle_status === 'pending');
}

/**
 * Props: the result of `usePendingRequests`, `onOpen(bookingId)`, `onShareLink`, and the
 * `handoversQuery` of `useOpenHandovers` with `onOpenHandover(handoverId)`.
 */
export default function RequestList({
  query,
  onApprove,
  onDecline,
  onOpen,
  onShareLink,
  handoversQuery,
  onOpenHandover,
}) {
  const { t } = useTranslation('booking');
  const { subject: selectedBooking, openSheet, getSheetProps } = useOpenSheet();
  const handovers = handoversQuery.items;
  const handoverLinks = (
    <HandoverLinks title={t('handover:inboxTitle')} handovers={handovers} onOpen={onOpenHandover} />
  );

  function renderWithoutRequests() {
    if (handovers.length > 0) return handoverLinks;
    return (
      <EmptyState
        category="wildlife"
        title={t('requests.emptyTitle')}
        message={t('requests.emptyMessage')}
        action={<Button label={t('requests.emptyAction')} onPress={onShareLink} />}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        getItems={listPendingItems}
        renderItem={({ item }) => (
          <RequestCard
            booking={item}
            onOpen={onOpen}
            onApprove={onApprove}
            onDecline={(booking) => openSheet('decline', booking)}
          />
        )}
        emptyState={
          <QueryState isCompact query={handoversQuery} skeleton={HANDOVERS_SKELETON}>
            {renderWithoutRequests}
          </QueryState>
        }
        footer={
          <View style={styles.footer}>
            <View style={styles.note}>
              <Info size={16} color={colors.textSecondary} />
              <Text variant="secondary" style={styles.noteText}>
                {t('requests.footer')}
              </Text>
            </View>
            {handoverLinks}
          </View>
        }
      />
      {selectedBooking ? (
        <DeclineSheet
          booking={selectedBooking}
          onDecline={onDecline}
          {...getSheetProps('decline')}
        />
      ) : null}
    </>
  );
}
