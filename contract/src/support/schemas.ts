import { z } from 'zod';
import { id, paragraphs, timestamp } from '../fields';
import { limits } from '../limits';
import { pageQuery } from '../paging';
import { roles } from '../vocabulary';
import { ticketStates } from './states';

export const ticket = z.object({
  id,
  userId: id,
  body: z.string(),
  state: z.enum(ticketStates),
  reply: z.string().nullable(),
  repliedAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Ticket = z.infer<typeof ticket>;

export const queuedTicket = ticket.extend({
  author: z.object({ displayName: z.string(), role: z.enum(roles) }),
});
export type QueuedTicket = z.infer<typeof queuedTicket>;

export const newTicket = z.object({ body: paragraphs(limits.longText) });
export const ticketReply = z.object({ reply: paragraphs(limits.longText) });
export const ticketQueueQuery = pageQuery.extend({ state: z.enum(ticketStates).default('open') });
