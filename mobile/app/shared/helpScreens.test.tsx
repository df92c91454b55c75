import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, onePage } from '@/testing/server';
import { press } from '@/testing/user';
import { LearningItemScreen } from '../seeker/LearningItemScreen';
import { LearnScreen } from '../seeker/LearnScreen';
import { ReportScreen } from './ReportScreen';
import { SupportScreen } from './SupportScreen';

const ID = '00000000-0000-4000-8000-000000000001';
const item = {
  id: ID,
  title: 'A trial lesson',
  body: 'Teach one thing.',
  coverUrl: '/api/media/a.jpg',
  videoUrl: null,
  discipline: 'music',
  publishDate: '2020-03-01',
  timing: 'past',
  readAt: null,
};

test('Learn says when it shows the last days, and opens an item', async () => {
  await renderScreen(LearnScreen, { replies: { 'GET /learning': onePage(item) } });
  expect(await screen.findByText(/Here are the last 7 days/)).toBeOnTheScreen();
  await press(/A trial lesson/);
  expect(currentRoute()).toEqual({ name: 'LearningItem', params: { itemId: ID } });
});

test('an item is read and marked', async () => {
  await renderScreen(LearningItemScreen, {
    params: { itemId: ID },
    replies: { 'GET /learning/:id': item, 'PUT /learning/:id/read': {} },
  });
  expect(await screen.findByText('Teach one thing.')).toBeOnTheScreen();
  await press('Mark as read');
  await waitFor(() => expect(callsTo('PUT /learning/:id/read')).toHaveLength(1));
});

test('Support shows a reply, and empties the form once a ticket is sent', async () => {
  const ticket = {
    id: ID,
    body: 'No code came',
    state: 'answered',
    reply: 'Fixed now',
    createdAt: '2020-03-01T00:00:00Z',
  };
  await renderScreen(SupportScreen, {
    replies: { 'GET /tickets': onePage(ticket), 'POST /tickets': ticket },
  });
  expect(await screen.findByText('Fixed now')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Thanks');
  await press('Send');
  await waitFor(() => expect(screen.getByLabelText('Your message')).toHaveDisplayValue(''));
  expect(callsTo('POST /tickets')).toMatchObject([{ body: { body: 'Thanks' } }]);
});

test('a report of "Something else" needs its details', async () => {
  await renderScreen(ReportScreen, { params: { targetType: 'job', targetId: ID } });
  fireEvent.press(screen.getByRole('radio', { name: 'Something else' }));
  await press('Send report');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(callsTo('POST /reports')).toEqual([]);
});
