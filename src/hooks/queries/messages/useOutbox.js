import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { getErrorMessage } from '../../../lib/api/errors';
import { sendMessage } from '../../../lib/api/resources/messages';
import { useOutboxStore } from '../../../stores/outboxStore';
import { useCurrentUser } from '../accounts/session';
import { queryKeys } from '../queryKeys';

function useSendMutation(conversationKey) {
  const queryClient = useQueryClient();
  const { updateMessage, removeMessage } = useOutboxStore.getState();

  return useMutation({
    // The mutations of one scope run in turn, which keeps the messages in order.
    scope: { id: conversationKey },
    mutationFn: ({ id, subject, text }) => sendMessage(subject, text, id),
    onMutate: ({ id }) => updateMessage(id, { isSending: true, errorMessage: undefined }),
    async onSuccess(response, { id }) {
      await queryClient.invalidateQueries({ queryKey: queryKeys.messages.all });
      removeMessage(id);
    },
    onError: (error, { id }) =>
      updateMessage(id, { isSending: false, errorMessage: getErrorMessage(error) }),
  });
}

/**
 * The draft and the unsent messages of one conversation, whichever screen led to it.
 * @param {import('../../../lib/api/resources/messages').ConversationSubject} subject
 * @param {object[]} sentMessages Those loaded from the server.
 */
export function useOutbox(subject, conversation, sentMessages) {
  const userId = useCurrentUser()?.id;
  const conversationKey = `${userId}:${conversation.role}:${conversation.other_party.id}`;
  const { messages, draftsByConversationKey, setDraft, addMessage, removeMessage } =
    useOutboxStore();
  const { mutate: submitMessage } = useSendMutation(conversationKey);
  const draft = draftsByConversationKey[conversationKey] ?? '';

  // An attempt that lost its response may have arrived.
  const sentKeys = new Set(sentMessages.map((message) => message.idempotency_key));
  const arrivedId = messages.find((message) => sentKeys.has(message.id))?.id;
  useEffect(() => {
    if (arrivedId) removeMessage(arrivedId);
  }, [arrivedId, removeMessage]);

  function sendDraft() {
    const message = {
      id: randomUUID(),
      conversationKey,
      subject,
      text: draft.trim(),
      created_at: new Date().toISOString(),
      isSending: true,
    };
    addMessage(message);
    setDraft(conversationKey, '');
    submitMessage(message);
  }

  return {
    draft,
    unsentMessages: messages.filter(
      (message) => message.conversationKey === conversationKey && !sentKeys.has(message.id),
    ),
    changeDraft: (text) => setDraft(conversationKey, text),
    sendDraft,
    retryMessage: (message) => submitMessage(message),
    discardMessage: (message) => removeMessage(message.id),
  };
}
