import type { Context, Feature } from '../../platform/feature';
import { takeSeat } from './access';
import { readCard } from './cards';
import { readConversation } from './describe';
import { readHistory } from './history';
import { listInbox } from './inbox';
import {
  changeConversation,
  changeQuickReplies,
  forgetDevice,
  readQuickReplies,
  registerDevice,
} from './preferences';
import { readUnreadTotal } from './reading';
import { recall } from './recall';
import { createReplay } from './replay';
import { refreshReplyFigures } from './replyFigures';
import { respondTo } from './respond';
import { serveChatSockets } from './sockets';
import { createStartThrottle, startConversation } from './start';
import { listInterviews, writeCalendar } from './upcoming';

export function createChatFeature(context: Context): Feature {
  const { db } = context;
  const starts = createStartThrottle(context);
  const sockets = serveChatSockets(context);
  context.realtime.onRelayGap(createReplay(context));

  return {
    handlers: {
      'POST /conversations': ({ viewer, body }) => startConversation(context, viewer, body, starts),
      'GET /conversations': ({ viewer, query }) => listInbox(context, viewer, query),
      'GET /conversations/:id': ({ viewer, params }) =>
        readConversation(context, viewer, params.id),
      'PATCH /conversations/:id': async ({ viewer, params, body }) => {
        await changeConversation(context, viewer.userId, params.id, body);
        return readConversation(context, viewer, params.id);
      },
      'GET /conversations/:id/messages': async ({ viewer, params, query }) =>
        readHistory(db, await takeSeat(db, viewer.userId, params.id), query),
      'GET /messages/:id/card': ({ viewer, params }) => readCard(context, viewer, params.id),
      'GET /messages/:id/calendar': async ({ viewer, params, response }) => {
        const calendar = await writeCalendar(context, viewer, params.id);
        response.attachment('interview.ics').send(calendar);
      },
      'POST /messages/:id/respond': ({ viewer, params, body }) =>
        respondTo(context, viewer.userId, params.id, body),
      'POST /messages/:id/recall': ({ viewer, params }) =>
        recall(context, viewer.userId, params.id),
      'GET /interviews': ({ viewer, query }) => listInterviews(context, viewer, query),
      'GET /me/unread': ({ viewer }) => readUnreadTotal(db, viewer.userId),
      'GET /me/quick-replies': ({ viewer }) => readQuickReplies(db, viewer.userId),
      'PATCH /me/quick-replies': ({ viewer, body }) => changeQuickReplies(db, viewer.userId, body),
      'POST /devices': ({ viewer, body }) => registerDevice(db, viewer, body),
      'DELETE /devices': ({ viewer, body }) => forgetDevice(db, viewer.userId, body.token),
    },
    tasks: [
      {
        name: 'refresh-reply-figures',
        everyMs: 15 * 60_000,
        run: () => refreshReplyFigures(context),
      },
    ],
    close: () => sockets.close(),
  };
}
