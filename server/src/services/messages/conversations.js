import { getBookingRole, listAllowedActions } from '../../domain/bookings/bookingActions.js';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/errors.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import { findBooking, listBookingsById } from '../../queries/bookings/bookings.js';
import { findVisiblePackage } from '../../queries/catalog/packages.js';
import {
  findConversation,
  findConversationBetween,
  findDueBookingId,
  listUserConversations,
} from '../../queries/messages/conversations.js';
import {
  listConversationMessages,
  setMessagesReadThrough,
} from '../../queries/messages/messages.js';
import {
  serializeConversation,
  serializeListedConversation,
  serializeMessage,
} from '../../serializers/messages/conversations.js';
import { resolveGuide } from '../catalog/publicGuides.js';

export async function getOwnConversation(connection, user, conversationId) {
  const conversation = await findConversation(connection, user.id, conversationId);
  if (!conversation) throw createNotFoundError('conversation', conversationId);
  return conversation;
}

async function resolveBookingParties({ database }, user, bookingId) {
  const booking = await findBooking(database, bookingId);
  if (!booking?.client_id || !getBookingRole(booking, user.id)) {
    throw createNotFoundError('booking with a client account', bookingId);
  }
  return { guideId: booking.guide_id, clientId: booking.client_id };
}

/** A package that was withdrawn meanwhile is dropped, so that the question still arrives. */
async function resolveGuideParties(context, user, { guide_slug: slug, package_id: packageId }) {
  const { user_id: guideId } = await resolveGuide(context, user, slug);
  if (guideId === user.id) throw new ApiError('self_conversation', `slug ${slug} is the caller's`);
  const visibility = { viewerId: user.id, now: context.clock.now() };
  const tripPackage =
    packageId && (await findVisiblePackage(context.database, packageId, visibility));
  return {
    guideId,
    clientId: user.id,
    packageId: tripPackage?.guide_id === guideId ? packageId : null,
  };
}

/**
 * Returns the conversation with the guide of `guide_slug`, or with the other party to `booking_id`.
 * Its `id` is null until it has a message.
 */
export async function resolveConversation(context, user, subject) {
  if (!subject.guide_slug && !subject.booking_id) {
    throw createFieldError('guide_slug', 'required', 'guide_slug is required without booking_id');
  }
  const parties = subject.booking_id
    ? await resolveBookingParties(context, user, subject.booking_id)
    : await resolveGuideParties(context, user, subject);
  return findConversationBetween(context.database, user.id, parties);
}

export async function listConversations({ config, database }, user, { role, cursor, limit }) {
  const [beforeSequenceNumber] = decodeCursor(cursor, ['integer']);
  const conversations = await listUserConversations(database, user.id, {
    role,
    beforeSequenceNumber,
    limit: limit + 1,
  });
  return createPage(conversations, limit, {
    getCursorValues: (conversation) => [conversation.last_sequence_number],
    serializeRow: (conversation) => serializeListedConversation(config, conversation),
  });
}

async function findPayableBookingId({ database, clock }, conversation) {
  if (conversation.role !== 'guide') return null;
  const bookingId = await findDueBookingId(database, conversation);
  if (!bookingId) return null;
  const actions = listAllowedActions(await findBooking(database, bookingId), 'guide', clock.now());
  return actions.includes('request_payment') ? bookingId : null;
}

/** Returns the `MessagePage` schema. */
async function getMessagePage(context, user, conversation, { cursor, limit }) {
  const { config, database } = context;
  const [beforeSequenceNumber] = decodeCursor(cursor, ['integer']);
  const messages = await listConversationMessages(database, conversation.id, {
    beforeSequenceNumber,
    limit: limit + 1,
  });
  const bookingIds = messages.map((message) => message.booking_id).filter(Boolean);
  const bookings = await listBookingsById(database, bookingIds);
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return {
    conversation: serializeConversation(config, conversation),
    payable_booking_id: await findPayableBookingId(context, conversation),
    ...createPage(messages, limit, {
      getCursorValues: (message) => [message.sequence_number],
      serializeRow: (message) =>
        serializeMessage(config, user, message, bookingsById.get(message.booking_id)),
    }),
  };
}

export async function getConversation(context, user, conversationId, query) {
  const conversation = await getOwnConversation(context.database, user, conversationId);
  return getMessagePage(context, user, conversation, query);
}

/** Like getConversation, for the subject of resolveConversation. */
export async function lookUpConversation(context, user, query) {
  return getMessagePage(context, user, await resolveConversation(context, user, query), query);
}

/** Marks the messages of a `MessagePage` and all older ones as read, and returns the page. */
export async function markPageRead({ database, clock }, user, page) {
  const [newestMessage] = page.items;
  if (newestMessage) await setMessagesReadThrough(database, user.id, newestMessage.id, clock.now());
  return page;
}

export async function readConversation(context, user, conversationId, query) {
  return markPageRead(context, user, await getConversation(context, user, conversationId, query));
}
