import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import { newTicket, queuedTicket, ticket, ticketQueueQuery, ticketReply } from './schemas';

export const supportRoutes = {
  'POST /tickets': {
    summary: 'Write to customer service',
    access: 'user',
    body: newTicket,
    result: ticket,
    creates: true,
  },
  'GET /tickets': {
    summary: 'The own tickets, newest first',
    access: 'user',
    query: pageQuery,
    result: pageOf(ticket),
  },
  'POST /tickets/:id/close': { summary: 'Close an own ticket', access: 'user', result: ticket },
  'GET /admin/tickets': {
    summary: 'Open tickets, oldest first, or others, newest first',
    access: 'admin',
    query: ticketQueueQuery,
    result: pageOf(queuedTicket),
  },
  'POST /admin/tickets/:id/reply': {
    summary: 'Answer a ticket, or correct the answer',
    access: 'admin',
    body: ticketReply,
    result: ticket,
  },
} as const satisfies Routes;
