import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { phone } from '../accounts/fields';
import { id, line, mediaPath, timestamp, verbatim } from '../fields';
import { limits } from '../limits';
import { compact } from '../typed';
import { addProblem } from '../validate';
import { messageTypes } from '../vocabulary';
import { answers, contactKinds, outcomes, requestStates } from './vocabulary';

const stored = z.object({
  id,
  conversationId: id,
  seq: z.int(),
  clientId: id,
  senderId: id,
  /** Empty except in a text. */
  body: z.string(),
  sentAt: timestamp,
});

/** The same for both sides. It holds ids only: `GET /messages/:id/card` resolves them for the reader. */
export const message = z.discriminatedUnion('type', [
  stored.extend({
    type: z.literal('text'),
    /** A message of any type becomes an empty text when recalled, or removed with its sender's account. */
    meta: z.object({ recalled: z.literal(true).optional(), removed: z.literal(true).optional() }),
  }),
  stored.extend({
    type: z.literal('image'),
    meta: z.object({ mediaPath: z.string(), width: z.int(), height: z.int() }),
  }),
  stored.extend({ type: z.literal('resume'), meta: z.object({ seekerId: id }) }),
  stored.extend({ type: z.literal('job'), meta: z.object({ jobId: id }) }),
  stored.extend({
    type: z.literal('invite'),
    meta: z.object({ at: timestamp, place: z.string(), state: z.enum(requestStates) }),
  }),
  stored.extend({
    type: z.literal('contact'),
    meta: z.object({ kind: z.enum(contactKinds), state: z.enum(requestStates) }),
  }),
  stored.extend({
    type: z.literal('event'),
    meta: z.object({
      kind: z.enum(['recalled', ...outcomes]),
      targetId: id,
      targetSeq: z.int(),
      targetType: z.enum(messageTypes),
    }),
  }),
]);
export type Message = z.infer<typeof message>;
export type MessageOf<Type extends Message['type']> = Extract<Message, { type: Type }>;

/** A WeChat ID, or the phone number that finds the account. */
const wechatId = z.string().transform((typed, context) => {
  const value = compact(typed);
  return /^\+?[\w-]{5,30}$/.test(value) ? value : addProblem(context, { code: 'wechatId' });
});

export const contactFields = { phone, wechat: wechatId };

/** Any ISO 8601 spelling, stored in UTC. Without a zone the hour would be a guess. */
const zonedTime = z
  .string()
  .min(1)
  .transform((typed, context) => {
    const time = /^2[\d-]+T[\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/.test(typed)
      ? parseISO(typed).toJSON()
      : null;
    return time ?? addProblem(context, { code: 'zonedTime' });
  })
  .meta({ format: 'date-time' });

export const inviteDetails = z.object({
  at: zonedTime,
  place: line(limits.shortText),
  /** The accepted invite that this one reschedules. A pending one is replaced unasked. */
  replaces: id.optional(),
});

// The client id keeps its letter case, so that the sender recognises it in the answer.
const sent = z.object({ conversationId: id, clientId: z.guid() });

/** What `message.send` carries. */
export const messageSend = z.discriminatedUnion('type', [
  sent.extend({ type: z.literal('text'), body: verbatim(limits.message) }),
  sent.extend({ type: z.literal('image'), meta: z.object({ mediaPath }) }),
  sent.extend({
    type: z.literal('resume'),
    meta: z.object({ seekerId: id.optional() }).nullish(),
  }),
  sent.extend({ type: z.literal('job'), meta: z.object({ jobId: id }) }),
  sent.extend({ type: z.literal('invite'), meta: inviteDetails }),
  sent.extend({
    type: z.literal('contact'),
    meta: z.discriminatedUnion('kind', [
      // Without a value, the account's own phone number is offered.
      z.object({ kind: z.literal('phone'), value: phone.optional() }),
      z.object({ kind: z.literal('wechat'), value: wechatId }),
    ]),
  }),
]);
export type MessageSend = z.input<typeof messageSend>;
export type ParsedSend = z.output<typeof messageSend>;

export const response = z.object({
  answer: z.enum(answers),
  /** The own number or WeChat ID, to accept a contact request. A phone defaults to the account's. */
  value: z.string().max(limits.shortText).optional(),
});
export type MessageResponse = z.output<typeof response>;

export const readMark = z.object({ conversationId: id, seq: z.number().min(0).multipleOf(1) });
export type ReadMark = z.output<typeof readMark>;

export const typingNotice = z.object({ conversationId: id });
