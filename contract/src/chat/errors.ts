import type { Refusals } from '../route';

export const chatErrors = {
  conversation_closed: { status: 403, message: 'Conversation closed' },
  chat_unblock_first: { status: 409, message: 'Unblock this institution to chat with it' },
  chat_own_institution: { status: 403, message: 'You cannot chat with your own institution' },
  conversation_limit: {
    status: 429,
    message: 'Over the limit of {{limit}} new conversations a day',
  },
  message_limit: {
    status: 429,
    message: 'Over the limit of {{limit}} messages in {{seconds}} s',
  },
  seeker_only: { status: 403, message: 'Only the seeker can do this' },
  employer_only: { status: 403, message: 'Only the employer can do this' },
  sender_only: { status: 403, message: 'Only the sender can do this' },
  recipient_only: { status: 403, message: 'Only the other side can answer this' },
  not_answerable: { status: 409, message: 'This message takes no answer' },
  already_answered: { status: 409, message: 'This has already been answered or withdrawn' },
  invite_expired: { status: 409, message: 'The time of this interview has passed' },
  recall_too_late: { status: 409, message: 'A message can be recalled within two minutes' },
  not_recallable: { status: 409, message: 'This message can no longer be recalled' },
  contact_too_early: {
    status: 409,
    message: 'Contact details can be exchanged once both sides have written',
  },
  contact_pending: { status: 409, message: 'A request for this is already waiting for an answer' },
} as const satisfies Refusals;
