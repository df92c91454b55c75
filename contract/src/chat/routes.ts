import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import { message, response } from './messages';
import {
  card,
  conversation,
  conversationChange,
  conversationStart,
  device,
  historyQuery,
  inboxQuery,
  interview,
  quickReplies,
  quickRepliesChange,
  unreadTotal,
} from './schemas';

export const chatRoutes = {
  'POST /conversations': {
    summary: 'Open or find a conversation: `jobId` from a seeker, `seekerId` from an employer',
    access: 'user',
    body: conversationStart,
    result: conversation,
    creates: true,
  },
  'GET /conversations': {
    summary: 'The inbox, of both roles: pinned first, then by last message',
    access: 'user',
    query: inboxQuery,
    result: pageOf(conversation),
  },
  'GET /conversations/:id': { summary: 'One conversation', access: 'user', result: conversation },
  'PATCH /conversations/:id': {
    summary: 'Pin, mute, close or reopen, for the own side',
    access: 'user',
    body: conversationChange,
    result: conversation,
  },
  'GET /conversations/:id/messages': {
    summary:
      'Messages in rising `seq`: forward from `afterSeq`, else back from `beforeSeq` or the end',
    access: 'user',
    query: historyQuery,
    result: pageOf(message),
  },
  'GET /messages/:id/card': {
    summary: 'Resolve an image, résumé, job or contact message for the caller',
    access: 'user',
    result: card,
  },
  'GET /messages/:id/calendar': {
    summary: 'An invite as an iCalendar file',
    access: 'user',
    produces: 'text/calendar',
  },
  'POST /messages/:id/respond': {
    summary: 'Answer an invite or a contact request; the result is that message',
    access: 'user',
    body: response,
    result: message,
  },
  'POST /messages/:id/recall': {
    summary: 'Erase an own message within two minutes',
    access: 'user',
  },
  'GET /interviews': {
    summary: 'Pending and accepted interviews that are still ahead, soonest first',
    access: 'user',
    query: pageQuery,
    result: pageOf(interview),
  },
  'GET /me/unread': { summary: 'Unread messages in all', access: 'user', result: unreadTotal },
  'GET /me/quick-replies': {
    summary: 'Saved replies for each role',
    access: 'user',
    result: quickReplies,
  },
  'PATCH /me/quick-replies': {
    summary: "Replace a role's replies; null restores the suggestions",
    access: 'user',
    body: quickRepliesChange,
    result: quickReplies,
  },
  'POST /devices': {
    summary: 'Keep a push token until this session ends',
    access: 'user',
    body: device,
  },
  'DELETE /devices': {
    summary: 'Forget a push token',
    access: 'user',
    body: device.partial({ platform: true }),
  },
} as const satisfies Routes;
