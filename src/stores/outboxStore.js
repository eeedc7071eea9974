import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * @typedef {object} UnsentMessage
 * @property {string} id The Idempotency-Key of every attempt to send it.
 * @property {string} conversationKey
 * @property {import('../lib/api/resources/messages').ConversationSubject} subject
 * @property {string} text
 * @property {string} created_at
 * @property {boolean} isSending
 * @property {string} [errorMessage] Why the last attempt failed.
 */

const EMPTY_STATE = { messages: [], draftsByConversationKey: {} };

/** What the user has written and the server has not confirmed. It survives a restart. */
export const useOutboxStore = create(
  persist(
    (set) => ({
      ...EMPTY_STATE,
      setDraft: (conversationKey, text) =>
        set((state) => ({
          draftsByConversationKey: { ...state.draftsByConversationKey, [conversationKey]: text },
        })),
      addMessage: (message) => set((state) => ({ messages: [...state.messages, message] })),
      updateMessage: (id, changes) =>
        set((state) => ({
          messages: state.messages.map((message) =>
            message.id === id ? { ...message, ...changes } : message,
          ),
        })),
      removeMessage: (id) =>
        set((state) => ({ messages: state.messages.filter((message) => message.id !== id) })),
      clearOutbox: () => set(EMPTY_STATE),
    }),
    {
      name: 'trailhand.outbox',
      storage: createJSONStorage(() => AsyncStorage),
      // A restart ends any attempt, so a stored message offers Retry.
      partialize: ({ messages, draftsByConversationKey }) => ({
        messages: messages.map((message) => ({ ...message, isSending: false })),
        draftsByConversationKey,
      }),
    },
  ),
);
