import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ClientList from '../../../components/clients/ClientList';
import MergeSheet from '../../../components/clients/MergeSheet';
import SearchField from '../../../components/forms/SearchField';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useClients, useMergeClients } from '../../../hooks/queries/clients/clients';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';

/** Params: `client`, who absorbs the one that the guide chooses here. */
export default function MergeClientScreen({ navigation, route }) {
  const { t } = useTranslation('clients');
  const { client } = route.params;
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClients(searchText);
  const mergeClients = useMergeClients(client.id);
  const offlineStatus = useOfflineStatus(clientsQuery);
  const { subject: duplicate, openSheet, closeWithSuccess, getSheetProps } = useOpenSheet();

  const selectDuplicate = useCallback(
    (selectedClient) => {
      Keyboard.dismiss();
      openSheet('merge', selectedClient);
    },
    [openSheet],
  );

  function leaveMergedClient() {
    closeWithSuccess(t('merge.done'));
    navigation.goBack();
  }

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader title={t('merge.title', { name: client.name })} onBack={navigation.goBack}>
        <SearchField
          label={t('list.search')}
          placeholder={t('list.search')}
          isSearching={clientsQuery.isPlaceholderData}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <ClientList
        query={clientsQuery}
        searchText={searchText}
        excludedId={client.id}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('merge.emptyTitle')}
            message={t('merge.emptyMessage')}
          />
        }
        onSelect={selectDuplicate}
      />
      <MergeSheet
        {...getSheetProps('merge')}
        client={client}
        duplicate={duplicate}
        mutation={mergeClients}
        onMerged={leaveMergedClient}
      />
    </Screen>
  );
}
