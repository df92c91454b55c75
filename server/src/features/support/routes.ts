import { limits } from '@art-jobs/contract/limits';
import type { Context, Feature } from '../../platform/feature';
import { createThrottle } from '../../platform/http/throttle';
import { answerTicket, closeTicket, listOwnTickets, listTicketQueue, openTicket } from './tickets';

export function createSupportFeature(context: Context): Feature {
  const newTickets = createThrottle(context, 'tickets', limits.ticketsPerUser, 'too_many_tickets');
  return {
    handlers: {
      'POST /tickets': async ({ viewer, body }) => {
        await newTickets.take(viewer.userId);
        return openTicket(context, viewer, body.body);
      },
      'GET /tickets': ({ viewer, query }) => listOwnTickets(context, viewer, query),
      'POST /tickets/:id/close': ({ viewer, params }) => closeTicket(context, viewer, params.id),
      'GET /admin/tickets': ({ query }) => listTicketQueue(context, query),
      'POST /admin/tickets/:id/reply': ({ viewer, params, body }) =>
        answerTicket(context, viewer, params.id, body.reply),
    },
  };
}
