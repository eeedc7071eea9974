import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ClientList from '../../../components/clients/ClientList';
import SearchField from '../../../components/forms/SearchField';
import Button from '../../../components/ui/controls/Button';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useClientExport, useClients } from '../../../hooks/queries/clients/clients';
import { showTitledErrorToast } from '../../../lib/errorToast';

export default function ClientsScreen({ navigation }) {
  const { t } = useTranslation('clients');
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClients(searchText);
  const clientExport = useClientExport();
  const offlineStatus = useOfflineStatus(clientsQuery);
  const hasClients = clientsQuery.items.length > 0 || searchText !== '';

  const openImport = () => navigation.navigate('Import');
  const openClient = useCallback(
    (client) => navigation.navigate('Client', { clientId: client.id }),
    [navigation],
  );

  function exportClients() {
    clientExport.mutate(undefined, {
      onError: (error) => showTitledErrorToast(t('list.exportFailed'), error),
    });
  }

  const actions = (
    <>
      <HeaderButton icon={FileUp} label={t('list.import')} onPress={openImport} />
      <HeaderButton
        isIconOnly
        icon={Download}
        label={t('list.export')}
        disabled={!hasClients || clientExport.isPending}
        requiresNetwork
        onPress={exportClients}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      category="hiking"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={
        <Button variant="accent" icon={FileUp} label={t('list.emptyAction')} onPress={openImport} />
      }
    />
  );

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader title={t('list.title')} onBack={navigation.goBack} actions={actions}>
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
        emptyState={emptyState}
        onSelect={openClient}
      />
    </Screen>
  );
}
