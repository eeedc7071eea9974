import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { styles } from '../../styles/components/clients/ClientList.styles';
import PagedList from '../ui/lists/PagedList';
import EmptyState from '../ui/states/EmptyState';
import ClientRow from './ClientRow';

/**
 * The result of `useClients(searchText)`, without the client `excludedId`. `emptyState` is for a
 * list that is empty without a search.
 */
export default function ClientList({ query, searchText, excludedId, emptyState, onSelect }) {
  const { t } = useTranslation('clients');
  const clients = query.items.filter((client) => client.id !== excludedId);
  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage', { text: searchText })}
    />
  );

  return (
    <PagedList
      query={query}
      getItems={() => clients}
      emptyState={searchText ? noMatchState : emptyState}
      contentContainerStyle={styles.list}
      automaticallyAdjustKeyboardInsets
      renderItem={({ item, index }) => (
        <ClientRow
          client={item}
          isFirst={index === 0}
          isLast={index === clients.length - 1}
          onPress={onSelect}
        />
      )}
    />
  );
}
