import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import ClientHistoryRow from '../../../components/clients/ClientHistoryRow';
import ClientIdentity from '../../../components/clients/ClientIdentity';
import ClientNoteSheet from '../../../components/clients/ClientNoteSheet';
import ClientSummary from '../../../components/clients/ClientSummary';
import MergeSheet from '../../../components/clients/MergeSheet';
import Text from '../../../components/ui/Text';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import Screen from '../../../components/ui/layout/Screen';
import PagedList from '../../../components/ui/lists/PagedList';
import PullToRefresh from '../../../components/ui/lists/PullToRefresh';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack from '../../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import {
  useClient,
  useClientHistory,
  useMergeClients,
  useUpdateClient,
} from '../../../hooks/queries/clients/clients';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';
import { styles } from '../../../styles/screens/guide/clients/ClientScreen.styles';

// The totals, the note and the history.
const SKELETON = <SkeletonStack blocks={[68, 76, 220]} />;

/** Params: `clientId`. */
export default function ClientScreen({ navigation, route }) {
  const { t } = useTranslation('clients');
  const { clientId } = route.params;
  const clientQuery = useClient(clientId);
  const historyQuery = useClientHistory(clientId);
  const updateClient = useUpdateClient(clientId);
  const mergeClients = useMergeClients(clientId);
  const offlineStatus = useOfflineStatus(clientQuery);
  const { subject: duplicate, openSheet, closeWithSuccess, getSheetProps } = useOpenSheet();
  const client = clientQuery.data;
  const bookings = historyQuery.items;

  const openBooking = (bookingId) => navigation.push('GuideBooking', { bookingId });

  async function refreshClient() {
    const results = await Promise.all([clientQuery.refetch(), historyQuery.refetch()]);
    return results.find((result) => result.isError);
  }

  async function saveNote(values) {
    await updateClient.mutateAsync(values);
    closeWithSuccess(t('edit.saved'));
  }

  function renderBooking({ item, index }) {
    const isInOtherSection = (other) => other?.is_upcoming !== item.is_upcoming;
    return (
      <ClientHistoryRow
        booking={item}
        isFirst={isInOtherSection(bookings[index - 1])}
        isLast={isInOtherSection(bookings[index + 1])}
        onPress={openBooking}
      />
    );
  }

  function renderClient() {
    return (
      <>
        <PagedList
          query={historyQuery}
          skeleton={SKELETON}
          contentContainerStyle={styles.list}
          refreshControl={<PullToRefresh onRefresh={refreshClient} />}
          ListHeaderComponent={
            <ClientSummary
              client={client}
              onEditNote={() => openSheet('note')}
              onMerge={(suggestion) => openSheet('merge', suggestion)}
            />
          }
          emptyState={
            <Text tone="secondary" align="center" style={styles.noTrips}>
              {t('client.noTrips')}
            </Text>
          }
          renderItem={renderBooking}
        />
        <BottomBar>
          <Button
            variant="accent"
            icon={Plus}
            label={t(client.trip_count > 0 ? 'client.bookAgain' : 'client.bookFirst')}
            requiresNetwork
            onPress={() => navigation.push('OutsideBooking', { client })}
          />
        </BottomBar>
        <ClientNoteSheet
          {...getSheetProps('note')}
          note={client.note}
          isDismissible={!updateClient.isPending}
          onSubmit={saveNote}
        />
        <MergeSheet
          {...getSheetProps('merge')}
          client={client}
          duplicate={duplicate}
          mutation={mergeClients}
          onMerged={() => closeWithSuccess(t('merge.done'))}
        />
      </>
    );
  }

  const editButton = (
    <HeaderButton
      icon={Pencil}
      label={t('actions.edit')}
      requiresNetwork
      onPress={() => navigation.navigate('EditClient', { clientId })}
    />
  );

  return (
    <Screen>
      <GradientHeader
        title={t('client.title')}
        onBack={navigation.goBack}
        actions={client ? editButton : null}
      >
        {client ? <ClientIdentity client={client} /> : null}
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <QueryState query={clientQuery} skeleton={SKELETON}>
        {renderClient}
      </QueryState>
    </Screen>
  );
}
