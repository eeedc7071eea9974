import { toLocalDate } from '../format/dates';

const MAX_GROUP_GAP_MS = 15 * 60_000;

function isSameDay(message, otherMessage) {
  return toLocalDate(message.created_at) === toLocalDate(otherMessage.created_at);
}

/**
 * Returns the rows of an inverted list, newest first. A day's first message `isDayStart`, and a
 * sent message `hasTime` unless another follows soon.
 * @param {object[]} sentMessages Newest first.
 * @param {object[]} unsentMessages Oldest first.
 */
export function listMessageRows(sentMessages, unsentMessages) {
  const sentRows = sentMessages.map((message, index) => {
    const nextMessage = sentMessages[index - 1];
    const previousMessage = sentMessages[index + 1];
    const gapMs = nextMessage && new Date(nextMessage.created_at) - new Date(message.created_at);
    return {
      id: message.id,
      message,
      isDayStart: !previousMessage || !isSameDay(message, previousMessage),
      hasTime: !nextMessage || gapMs > MAX_GROUP_GAP_MS,
    };
  });
  const unsentRows = unsentMessages.map((message) => ({ id: message.id, message, isUnsent: true }));
  return [...unsentRows.reverse(), ...sentRows];
}
