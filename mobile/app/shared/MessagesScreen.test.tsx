import { randomUUID } from 'node:crypto';
import type { Conversation } from '@art-jobs/contract/chat/schemas';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ChatHost } from '@/components/chat/ChatHost';
import { signOut } from '@/lib/session/signOut';
import { useSession } from '@/stores/session';
import { useUnreadTotal } from '@/stores/unread';
import { employer, seeker } from '@/testing/accounts';
import { conversationFor, eventAbout, messageFrom } from '@/testing/chat';
import { chatSocket } from '@/testing/chatStandIn';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, noAnswer, serve } from '@/testing/server';
import { fill, press } from '@/testing/user';
import { MessagesScreen } from './MessagesScreen';

function chatWith(
  displayName: string,
  minutesAgo: number,
  rest: Partial<Conversation> = {},
): Conversation {
  const id = randomUUID();
  const sentAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  const last = messageFrom(seeker, 3, { conversationId: id, body: `From ${displayName}`, sentAt });
  const peer = { id: seeker.id, displayName, avatarUrl: null, title: null, deleted: false };
  return conversationFor(employer, [last], { id, peer, ...rest });
}

const an = chatWith('An', 30, { pinned: true, muted: true });
const bo = chatWith('Bo', 5, { unread: 2, readSeq: 1 });
const chen = chatWith('Chen', 10, {
  interview: {
    id: randomUUID(),
    at: '2099-01-01T02:00:00.000Z',
    place: 'Room 301',
    state: 'accepted',
  },
});

const names = () => screen.queryAllByText(/^(An|Bo|Chen)$/).map((name) => name.props.children);
const nextIn = ({ id }: Conversation, body: string) =>
  messageFrom(seeker, 4, { conversationId: id, body });
const banner = () => screen.queryByRole('button', { name: /^New message from/ });

function Inbox() {
  const isSignedIn = useSession(({ session }) => session !== null);
  return (
    isSignedIn && (
      <>
        <MessagesScreen />
        <ChatHost />
      </>
    )
  );
}

const openInbox = (items: Conversation[], me = employer) =>
  renderScreen(Inbox, {
    me,
    replies: {
      'GET /conversations': { items, nextCursor: null },
      'GET /me/unread': { total: 2, version: 1 },
      'POST /devices': undefined,
      'DELETE /devices': undefined,
    },
  });

test('lists pinned chats first, with the last message, the job and the unread count', async () => {
  await openInbox([an, bo, chen]);
  const row = await screen.findByRole('button', { name: '2 unread' });
  expect(row).toHaveTextContent(/Bo.*Piano teacher.*¥8,000–12,000.*From Bo/);
  expect(names()).toEqual(['An', 'Bo', 'Chen']);
  expect(useUnreadTotal.getState()).toBe(2);
  fireEvent.press(row);
  expect(currentRoute()).toEqual({ name: 'Conversation', params: { conversationId: bo.id } });
});

test('filters and search work on what the device knows, even offline', async () => {
  await openInbox([an, bo, chen]);
  await screen.findByText('Bo');
  serve({ 'GET /conversations': () => Promise.reject(noAnswer()) });

  await press('Unread', 'checkbox');
  expect(names()).toEqual(['Bo']);
  await press('Interview', 'checkbox');
  expect(names()).toEqual(['Chen']);
  await fill('Search by name or job', 'ＡＮ nobody');
  await press('Show all');
  expect(names()).toHaveLength(3);
});

test('an empty inbox says what to do', async () => {
  await openInbox([], seeker);
  expect(await screen.findByRole('button', { name: 'Browse jobs' })).toBeOnTheScreen();
});

test('a new message raises a banner that opens its chat', async () => {
  await openInbox([an, bo, chen]);
  await screen.findByText('Bo');
  await act(async () => chatSocket().push('message.new', nextIn(chen, 'See you then')));
  fireEvent.press(screen.getByRole('button', { name: 'New message from Chen: See you then' }));
  expect(currentRoute()).toEqual({ name: 'Conversation', params: { conversationId: chen.id } });

  const another = { ...nextIn(chen, 'Bring your scores'), seq: 5 };
  await act(async () => chatSocket().push('message.new', another));
  expect(screen.queryByLabelText(/^New message from/, { includeHiddenElements: true })).toBeNull();
});

test('a recall takes the banner and the preview away', async () => {
  await openInbox([bo]);
  await screen.findByText('Bo');
  const slip = nextIn(bo, 'Wrong chat');
  await act(async () => chatSocket().push('message.new', slip));
  expect(banner()).toBeOnTheScreen();
  serve({ 'GET /conversations/:id': bo });
  await act(async () =>
    chatSocket().push('message.new', {
      ...eventAbout(slip, 'recalled', seeker, 5),
      conversationId: bo.id,
    }),
  );
  expect(screen.queryByText(/Wrong chat/)).toBeNull();
  expect(screen.getByText('A message was recalled')).toBeOnTheScreen();
});

test.each([
  ['a muted chat', an, employer],
  ['an account with notifications off', bo, { ...employer, notifications: false }],
])('the banner stays silent for %s', async (_case, conversation, me) => {
  await openInbox([conversation], me);
  await screen.findByText(conversation.peer.displayName);
  await act(async () => chatSocket().push('message.new', nextIn(conversation, 'Quietly')));
  expect(screen.getByText('Quietly')).toBeOnTheScreen();
  expect(banner()).toBeNull();
});

test('the device is registered at sign-in, and unregistered at sign-out', async () => {
  await openInbox([bo]);
  await screen.findByText('Bo');
  const [registration] = callsTo('POST /devices');
  expect(registration?.body).toEqual({
    token: expect.any(String),
    platform: expect.stringMatching(/ios|android/),
  });
  await act(signOut);
  expect(callsTo('DELETE /devices')).toMatchObject([
    { body: { token: (registration?.body as { token: string }).token } },
  ]);
});
