import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BookingResultRow from '../../../components/calendar/BookingResultRow';
import ClientMatches from '../../../components/clients/ClientMatches';
import EmptyState from '../../../components/ui/states/EmptyState';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import PagedList from '../../../components/ui/lists/PagedList';
import Screen from '../../../components/ui/layout/Screen';
import SearchField from '../../../components/forms/SearchField';
import { useBookingSearch } from '../../../hooks/queries/bookings/bookings';
import { useMatchingClients } from '../../../hooks/queries/clients/clients';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';

export default function BookingSearchScreen({ navigation }) {
  const { t } = useTranslation('calendar');
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useBookingSearch(searchText);
  const clients = useMatchingClients(searchText);
  const offlineStatus = useOfflineStatus(searchQuery);

  const openBooking = useCallback(
    (bookingId) => navigation.navigate('GuideBooking', { bookingId }),
    [navigation],
  );

  const clientMatches = (
    <ClientMatches
      clients={clients}
      hasBookings={searchQuery.items.length > 0}
      onSelect={(client) => navigation.navigate('Client', { clientId: client.id })}
    />
  );
  const emptyState = searchText ? (
    <EmptyState
      icon={SearchX}
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage', { text: searchText })}
    />
  ) : (
    <EmptyState icon={Search} title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
  );

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader title={t('search.title')} onBack={navigation.goBack}>
        <SearchField
          autoFocus
          label={t('search.label')}
          placeholder={t('search.label')}
          isSearching={searchQuery.isPlaceholderData}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={searchQuery}
        ListHeaderComponent={clients.length > 0 ? clientMatches : null}
        emptyState={clients.length > 0 ? null : emptyState}
        automaticallyAdjustKeyboardInsets
        renderItem={({ item }) => <BookingResultRow booking={item} onPress={openBooking} />}
      />
    </Screen>
  );
}
