import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { listPageItems } from '../../lib/cache/pages';
import { styles } from '../../styles/components/requests/RequestList.styles';
import { colors } from '../../styles/theme';
import HandoverLinks from '../handovers/HandoverLinks';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import PagedList from '../ui/lists/PagedList';
import EmptyState from '../ui/states/EmptyState';
import DeclineSheet from './DeclineSheet';
import RequestCard from './RequestCard';

// An answered request stays in the cached list until the refetch arrives.
function listPendingItems(data) {
  return listPageItems(data).filter((booking) => booking.lifecycle_status === 'pending');
}

/**
 * Props: the result of `usePendingRequests`, `onOpen(bookingId)`, `onShareLink`, and the `handovers`
 * offered to the guide with `onOpenHandover(handoverId)`.
 */
export default function RequestList({
  query,
  onApprove,
  onDecline,
  onOpen,
  onShareLink,
  handovers,
  onOpenHandover,
}) {
  const { t } = useTranslation('booking');
  const { subject: selectedBooking, openSheet, getSheetProps } = useOpenSheet();
  const handoverLinks = (
    <HandoverLinks title={t('handover:inboxTitle')} handovers={handovers} onOpen={onOpenHandover} />
  );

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
          handovers.length > 0 ? (
            handoverLinks
          ) : (
            <EmptyState
              category="wildlife"
              title={t('requests.emptyTitle')}
              message={t('requests.emptyMessage')}
              action={<Button label={t('requests.emptyAction')} onPress={onShareLink} />}
            />
          )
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
