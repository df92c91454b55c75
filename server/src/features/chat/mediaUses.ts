import { sql, type SQL } from 'drizzle-orm';
import type { MediaUse } from '../media/MediaUse';
import { takesPart } from './access';

function inChat(path: SQL, whose: SQL = sql`true`): SQL {
  return sql`exists (
    select from messages join conversations on conversations.id = messages.conversation_id
    where messages.type = 'image' and messages.meta ->> 'mediaPath' = ${path} and ${whose})`;
}

const senderIsPresent = sql`exists (select from users sender
  where sender.id = messages.sender_id and sender.deleted_at is null)`;

export const chatMediaUses: MediaUse[] = [
  {
    holds: (path) => inChat(path),
    opensTo: ({ userId }, path) => inChat(path, sql`${takesPart(userId)} and ${senderIsPresent}`),
  },
];
