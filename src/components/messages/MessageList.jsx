import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { listMessageRows } from '../../lib/messages/messageRows';
import { styles } from '../../styles/components/messages/MessageList.styles';
import PagedList from '../ui/lists/PagedList';
import EmptyState from '../ui/states/EmptyState';
import MessageRow from './MessageRow';
import UnsentMessage from './UnsentMessage';

/**
 * @param {object} props
 * @param {object} props.query The result of `useMessages()`, with data.
 * @param {object} props.outbox The result of `useOutbox()`.
 * @param {(bookingId: string) => void} props.onOpenBooking
 */
export default function MessageList({ query, outbox, onOpenBooking }) {
  const { t } = useTranslation('messages');
  const {
    role,
    other_party: otherParty,
    closed_reason: closedReason,
  } = query.firstPage.conversation;
  const name = otherParty.display_name;
  const rows = listMessageRows(query.items, outbox.unsentMessages);
  const listRef = useRef(null);

  // A message that is sent while older ones are on screen must come into view.
  const newestUnsentId = outbox.unsentMessages.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  if (rows.length === 0) {
    return (
      <EmptyState
        isCompact
        isScrollable
        icon={MessageCircle}
        title={closedReason ? t('list.emptyTitle') : t(`empty.${role}.title`, { name })}
        message={closedReason ? undefined : t(`empty.${role}.message`)}
      />
    );
  }

  function renderRow({ item: { id, isUnsent, ...row } }) {
    return isUnsent ? (
      <UnsentMessage {...row} onRetry={outbox.retryMessage} onDiscard={outbox.discardMessage} />
    ) : (
      <MessageRow {...row} senderName={name} onOpenBooking={onOpenBooking} />
    );
  }

  return (
    <PagedList
      ref={listRef}
      inverted
      query={query}
      getItems={() => rows}
      renderItem={renderRow}
      refreshControl={undefined}
      contentContainerStyle={styles.content}
    />
  );
}
