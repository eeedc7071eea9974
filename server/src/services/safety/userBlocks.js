import { abbreviateName } from '../../domain/accounts/users.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import { findUser } from '../../queries/accounts/users.js';
import { setSenderMessagesRead } from '../../queries/messages/messages.js';
import {
  deleteUserBlock,
  insertUserBlock,
  listUserBlocks,
} from '../../queries/safety/userBlocks.js';

function serializeBlockedUser(block) {
  return {
    id: block.blocked_id,
    display_name: block.is_name_known ? block.display_name : abbreviateName(block.display_name),
    blocked_at: block.created_at,
  };
}

export async function listBlockedUsers({ database }, user, { cursor, limit }) {
  const after = decodeCursor(cursor, ['timestamp', 'uuid']);
  const rows = await listUserBlocks(database, user.id, { after, limit: limit + 1 });
  return createPage(rows, limit, {
    getCursorValues: (row) => [row.created_at, row.blocked_id],
    serializeRow: serializeBlockedUser,
  });
}

export async function blockUser({ database, clock }, user, blockedId) {
  const blockedUser = await findUser(database, blockedId);
  if (!blockedUser || blockedUser.deleted_at) throw createNotFoundError('user', blockedId);
  if (blockedUser.id === user.id) {
    throw new ApiError('self_block', `user ${user.id} cannot block their own account`);
  }
  await insertUserBlock(database, user.id, blockedId, clock.now());
  await setSenderMessagesRead(database, { recipientId: user.id, senderId: blockedId }, clock.now());
}

export function unblockUser({ database }, user, blockedId) {
  return deleteUserBlock(database, user.id, blockedId);
}
