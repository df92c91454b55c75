import { expect, test } from 'vitest';
import { applyEvent, inviteState, isStaleCount } from './rules';

const at = '2030-03-01T02:00:00.000Z';
const invite = { type: 'invite', body: '', meta: { at, place: '琴房', state: 'pending' } };
const after = (...kinds) => kinds.reduce((message, kind) => applyEvent(message, { kind }), invite);

test('an event that repeats or comes late never revives a card', () => {
  expect(after('accepted', 'cancelled').meta.state).toBe('cancelled');
  expect(after('cancelled', 'accepted').meta.state).toBe('cancelled');
  expect(after('recalled', 'accepted', 'recalled')).toEqual({
    type: 'text',
    body: '',
    meta: { recalled: true },
  });
});

test('only a pending invite expires, at its time', () => {
  expect(inviteState(invite.meta, new Date(Date.parse(at) - 1))).toBe('pending');
  expect(inviteState(invite.meta, new Date(at))).toBe('expired');
  expect(inviteState(after('accepted').meta, new Date(at))).toBe('accepted');
});

test('a count is stale once a later message or read is known', () => {
  const known = { lastSeq: 5, readSeq: 3 };
  expect(isStaleCount({ lastSeq: 4, readSeq: 3 }, known)).toBe(true);
  expect(isStaleCount({ lastSeq: 5, readSeq: 2 }, known)).toBe(true);
  expect(isStaleCount(known, known)).toBe(false);
});
