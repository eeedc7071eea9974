import { useTranslation } from 'react-i18next';

import Button from '../ui/controls/Button';
import PagedList from '../ui/lists/PagedList';
import EmptyState from '../ui/states/EmptyState';
import ConversationCard from './ConversationCard';

/** Props: `query` (of useConversations), `mode`, `onOpen(conversation)`, `onEmptyAction`. */
export default function ConversationList({ query, mode, onOpen, onEmptyAction }) {
  const { t } = useTranslation('messages');

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ConversationCard conversation={item} onPress={onOpen} />}
      emptyState={
        <EmptyState
          category="ocean"
          title={t('list.emptyTitle')}
          message={t(`list.emptyMessage.${mode}`)}
          action={
            <Button label={t(`notifications:inbox.${mode}.emptyAction`)} onPress={onEmptyAction} />
          }
        />
      }
    />
  );
}
