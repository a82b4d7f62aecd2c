import type { MessageRecord, MessageRepository } from '../../../ports/MessageRepository';
import type { SqlClient } from '../sqlClient';

export const SELECT_MESSAGES =
  'SELECT id, ride_id, assignment_id, sender_id, client_id, sequence, text, sent_at, read_at FROM messages';

export const createMessageRepository = (sql: SqlClient): MessageRepository => ({
  append: async (message) => {
    const lastMessage = await sql.queryRow<Pick<MessageRecord, 'sequence'>>(
      'SELECT sequence FROM messages WHERE assignment_id = $1 ORDER BY sequence DESC LIMIT 1',
      [message.assignmentId],
    );
    const record = { ...message, sequence: (lastMessage?.sequence ?? 0) + 1, readAt: null };
    await sql.insertRow('messages', record);
    return record;
  },
  findByClientId: (senderId, { assignmentId, clientId }) =>
    sql.queryRow(`${SELECT_MESSAGES} WHERE sender_id = $1 AND assignment_id = $2 AND client_id = $3`, [
      senderId,
      assignmentId,
      clientId,
    ]),
  listAfter: (assignmentId, { sequence, limit }) =>
    sql.queryRows(
      `${SELECT_MESSAGES} WHERE assignment_id = $1 AND sequence > $2::bigint ORDER BY sequence LIMIT $3`,
      [assignmentId, sequence, limit],
    ),
  markRead: ({ assignmentId, readerId, sequence, readAt }) =>
    sql.execute(
      `UPDATE messages SET read_at = $4
       WHERE assignment_id = $1 AND sender_id <> $2 AND sequence <= $3::bigint AND read_at IS NULL`,
      [assignmentId, readerId, sequence, readAt],
    ),
});
