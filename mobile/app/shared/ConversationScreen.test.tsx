import type { Profile } from '@art-jobs/contract/accounts/schemas';
import type { Message } from '@art-jobs/contract/chat/messages';
import type { Conversation } from '@art-jobs/contract/chat/schemas';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createElement, Profiler, type ComponentType } from 'react';
import { saveFile } from '@/lib/platform/saveFile';
import { readDraft } from '@/stores/drafts';
import { employer, seeker } from '@/testing/accounts';
import {
  CONVERSATION_ID,
  conversationFor,
  eventAbout,
  messageFrom,
  pageOfHistory,
  pianoJob,
} from '@/testing/chat';
import { chatSocket } from '@/testing/chatStandIn';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, type Replies } from '@/testing/server';
import { press } from '@/testing/user';
import { ConversationScreen } from './ConversationScreen';

jest.mock('@/lib/platform/saveFile');

const mockListCommitted = jest.fn();
const mockProfiled = (List: ComponentType, props: object) =>
  createElement(Profiler, { id: 'list', onRender: mockListCommitted }, createElement(List, props));
jest.mock('@shopify/flash-list', () => {
  const { FlashList } = jest.requireActual('@shopify/flash-list');
  return { FlashList: (props: object) => mockProfiled(FlashList, props) };
});

const DAY = 86_400_000;
const inDays = (days: number) => new Date(Date.now() + days * DAY).toISOString();
const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const arrive = (message: Message) => act(async () => chatSocket().push('message.new', message));
const inviteAt = (at: string, state: 'pending' | 'accepted' = 'pending') =>
  messageFrom(employer, 1, { type: 'invite', meta: { at, place: 'Room 301', state } });

interface Scene {
  me?: Profile;
  conversation?: Partial<Conversation>;
  replies?: Replies;
  language?: 'zh';
}

async function openChat(
  history: Message[],
  { me = seeker, conversation, replies, language }: Scene = {},
) {
  Object.assign(chatSocket(), { senderId: me.id, lastSeq: history.length });
  await renderScreen(ConversationScreen, {
    me,
    language,
    params: { conversationId: CONVERSATION_ID },
    replies: {
      'GET /conversations/:id': conversationFor(me, history, conversation),
      'GET /conversations/:id/messages': ({ query }) => pageOfHistory(history, query),
      ...replies,
    },
  });
}

test('shows who, the job and its salary, and the history under day dividers', async () => {
  const history = [
    messageFrom(seeker, 1, { body: 'Is it still open?', sentAt: inDays(-1) }),
    messageFrom(employer, 2, '<script>Yes</script>'),
  ];
  await openChat(history, { conversation: { readSeq: 1, unread: 1, peerReadSeq: 1 } });
  for (const text of [
    'Is it still open?',
    '<script>Yes</script>',
    'Yesterday',
    'Today',
    'Read',
    'New messages',
    'Zhou Min',
    'Jinjiang Music School · Principal',
    '¥8,000–12,000',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(chatSocket().payloadsOf('read')).toEqual([{ conversationId: CONVERSATION_ID, seq: 2 }]);
});

test('a message shows at once with a clock, then as sent, then as read', async () => {
  await openChat([]);
  expect(await screen.findByText('Say hello to Zhou Min')).toBeOnTheScreen();
  type(' 你好\n🎹\u0000');
  await press('Send');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(chatSocket().sends).toMatchObject([{ body: ' 你好\n🎹' }]);

  act(() =>
    chatSocket().push('read', { conversationId: CONVERSATION_ID, userId: employer.id, seq: 1 }),
  );
  expect(screen.getByText('Read')).toBeOnTheScreen();
});

test('a refused message says why, in the reader’s language', async () => {
  chatSocket().refusalOf = () => ({ code: 'conversation_closed', message: 'Conversation closed' });
  await openChat([], { me: employer, language: 'zh' });
  fireEvent.changeText(await screen.findByLabelText('消息'), '你好');
  await press('发送');
  expect(await screen.findByText('对话已关闭')).toBeOnTheScreen();
  expect(screen.getByText('你好')).toBeOnTheScreen();
});

test('blank text and text over 2,000 characters cannot be sent, and the draft is kept', async () => {
  await openChat([]);
  const send = await screen.findByRole('button', { name: 'Send' });
  type(' \n ');
  expect(send).toBeDisabled();
  type('🎹'.repeat(2000));
  expect(send).toBeEnabled();
  type('🎹'.repeat(2001));
  expect(send).toBeDisabled();
  expect(screen.getByText(/Use at most 2,?000 characters/)).toBeOnTheScreen();
  expect(readDraft(`message:${CONVERSATION_ID}`)).toBe('🎹'.repeat(2001));
});

test('typing, on either side, does not render the list again', async () => {
  await openChat([messageFrom(employer, 1, 'Hello')]);
  await screen.findByText('Hello');
  await act(() => new Promise(requestAnimationFrame));
  mockListCommitted.mockClear();

  for (const text of ['H', 'He', 'Hel']) type(text);
  expect(mockListCommitted).not.toHaveBeenCalled();
  expect(chatSocket().payloadsOf('typing')).toHaveLength(1);

  act(() => chatSocket().push('typing', { conversationId: CONVERSATION_ID, userId: employer.id }));
  expect(screen.getByText('Typing…')).toBeOnTheScreen();
  expect(mockListCommitted).not.toHaveBeenCalled();

  await arrive(messageFrom(employer, 2, 'Still there?'));
  expect(mockListCommitted).toHaveBeenCalled();
  expect(screen.queryByText('Typing…')).toBeNull();
});

test('5,000 messages keep a bounded number of rows mounted', async () => {
  const history = Array.from({ length: 5000 }, (_, index) =>
    messageFrom(employer, index + 1, `No. ${index + 1}`),
  );
  await openChat(history.slice(0, 1));
  await screen.findByText('No. 1');
  await act(async () => history.forEach((message) => chatSocket().push('message.new', message)));
  expect(screen.UNSAFE_getAllByProps({ testID: 'messages' })[0]!.props.data).toHaveLength(5000);
  expect(screen.getAllByTestId('message').length).toBeLessThan(40);
});

test('a fresh own message can be recalled, and an old one only copied', async () => {
  const history = [
    messageFrom(seeker, 1, { body: 'Old', sentAt: inDays(-1) }),
    messageFrom(seeker, 2, 'Oops'),
  ];
  await openChat(history, { replies: { 'POST /messages/:id/recall': undefined } });
  await press('Old');
  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Recall' })).toBeNull();
  await press('Close');

  await press('Oops');
  await press('Recall');
  await arrive(eventAbout(history[1]!, 'recalled', seeker, 3));
  expect(callsTo('POST /messages/:id/recall')).toMatchObject([{ params: { id: history[1]!.id } }]);
  expect(screen.getByText('You recalled a message')).toBeOnTheScreen();
  expect(screen.queryByText('Oops')).toBeNull();
});

test('the seeker accepts an invite, and adds it to her calendar', async () => {
  const invite = inviteAt(inDays(2));
  const replies = {
    'POST /messages/:id/respond': invite,
    'GET /messages/:id/calendar': 'BEGIN:VCALENDAR',
  };
  await openChat([invite], { replies: replies as Replies });
  await press('Accept');
  await arrive(eventAbout(invite, 'accepted', seeker, 2));
  expect(await screen.findByText('Interview accepted')).toBeOnTheScreen();
  expect(callsTo('POST /messages/:id/respond')).toMatchObject([{ body: { answer: 'accept' } }]);

  await screen.findByRole('button', { name: 'Add to calendar', disabled: false });
  await press('Add to calendar');
  await act(async () => {});
  expect(saveFile).toHaveBeenCalledWith('interview.ics', 'text/calendar', 'BEGIN:VCALENDAR');
});

test('an invite whose time has passed is expired, and takes no answer', async () => {
  await openChat([inviteAt(inDays(-1))]);
  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('the employer reschedules an accepted interview', async () => {
  const invite = inviteAt(inDays(5), 'accepted');
  await openChat([invite], { me: employer });
  await press('Reschedule');
  fireEvent.press(await screen.findByRole('radio', { name: 'Tomorrow 14:00' }));
  await press('Send invite');
  expect(await screen.findByText('Awaiting reply')).toBeOnTheScreen();
  expect(chatSocket().sends).toMatchObject([
    { type: 'invite', meta: { place: 'Room 301', replaces: invite.id } },
  ]);
});

test('cards show what the reader may see now', async () => {
  const history = [
    messageFrom(seeker, 1, { type: 'resume', meta: { seekerId: seeker.id } }),
    messageFrom(seeker, 2, {
      type: 'image',
      meta: { mediaPath: 'a.jpg', width: 400, height: 300 },
    }),
    messageFrom(seeker, 3, { type: 'contact', meta: { kind: 'wechat', state: 'accepted' } }),
    messageFrom(employer, 4, { type: 'job', meta: { jobId: pianoJob.id } }),
  ];
  const cards = [
    { type: 'resume', seeker: null },
    { type: 'image', url: '/api/media/a.jpg', thumbUrl: '/api/media/a-thumb.jpg' },
    { type: 'contact', kind: 'wechat', value: 'lin_piano' },
    { type: 'job', job: { ...pianoJob, state: 'closed' }, institutionName: 'Jinjiang' },
  ] as const;
  await openChat(history, {
    me: employer,
    replies: {
      'GET /messages/:id/card': ({ params }) =>
        cards[history.findIndex(({ id }) => id === params.id)]!,
    },
  });
  for (const text of ['Profile unavailable', 'lin_piano', 'No longer hiring']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  await press('View job');
  expect(currentRoute()).toEqual({ name: 'JobDetail', params: { jobId: pianoJob.id } });
});

test('the chat of a deleted user can be read, and not written to', async () => {
  const peer = {
    id: employer.id,
    displayName: 'Deleted user',
    avatarUrl: null,
    title: null,
    deleted: true,
  };
  await openChat([messageFrom(employer, 1, '再见')], {
    language: 'zh',
    conversation: { peer, closed: true },
  });
  for (const text of ['已注销用户', '再见', '对话已关闭'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByLabelText('消息')).toBeNull();
});

test('someone else’s conversation is not found', async () => {
  await renderScreen(ConversationScreen, { params: { conversationId: CONVERSATION_ID } });
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
