import { fireEvent, screen } from '@testing-library/react-native';
import { seeker } from '@/testing/accounts';
import { CONVERSATION_ID, conversationFor } from '@/testing/chat';
import { currentRoute, renderScreen } from '@/testing/render';
import { InterviewsScreen } from './InterviewsScreen';

test('lists an interview with its time, place and people, and leads to its chat', async () => {
  const { side, peer, institution, job } = conversationFor(seeker, []);
  const appointment = {
    id: 'invite',
    at: new Date(2099, 0, 5, 14).toISOString(),
    place: 'Room 301',
    state: 'accepted',
  } as const;
  const items = [{ ...appointment, conversationId: CONVERSATION_ID, side, peer, institution, job }];
  await renderScreen(InterviewsScreen, {
    replies: { 'GET /interviews': { items, nextCursor: null } },
  });

  for (const text of [
    'Mon, Jan 5, 2099, 14:00',
    'Room 301',
    'Accepted',
    'Zhou Min · Piano teacher',
    'Add to calendar',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Open chat' }));
  expect(currentRoute()).toEqual({
    name: 'Conversation',
    params: { conversationId: CONVERSATION_ID },
  });
});

test('says so when none is ahead', async () => {
  await renderScreen(InterviewsScreen, {
    language: 'zh',
    replies: { 'GET /interviews': { items: [], nextCursor: null } },
  });
  expect(await screen.findByText('暂无面试安排')).toBeOnTheScreen();
});
