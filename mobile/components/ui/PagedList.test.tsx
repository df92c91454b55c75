import { act, screen, userEvent } from '@testing-library/react-native';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { renderScreen } from '@/testing/render';
import { callsTo, noAnswer, refusal, serve, type Call } from '@/testing/server';
import { PagedList } from './PagedList';
import { Screen } from './Screen';
import { Text } from './Text';

function List() {
  const jobs = usePagedQuery('GET /jobs', {});
  return (
    <Screen title="List" scroll={false}>
      <PagedList
        query={jobs}
        keyOf={({ id }) => id}
        renderItem={({ id }) => <Text>{id}</Text>}
        empty={{ icon: 'search', title: 'Nothing here' }}
      />
    </Screen>
  );
}

const page = (id: string, nextCursor: string | null) => ({ items: [{ id }], nextCursor }) as never;
const retry = async () => userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

async function pullDown() {
  const [list] = screen.root.findAll(({ props }) => props.refreshControl);
  await act(() => list.props.refreshControl.props.onRefresh());
}

test('pulling down shows the newest rows', async () => {
  await renderScreen(List, { replies: { 'GET /jobs': page('old', null) } });
  await screen.findByText('old');
  serve({ 'GET /jobs': page('new', null) });
  await pullDown();
  expect(await screen.findByText('new')).toBeOnTheScreen();
  expect(screen.queryByText('old')).toBeNull();
});

test('a failed first page offers Retry, and an empty list says so', async () => {
  await renderScreen(List, {
    replies: { 'GET /jobs': () => Promise.reject(noAnswer('ETIMEDOUT')) },
  });
  await screen.findByText('The server took too long to answer');
  serve({ 'GET /jobs': { items: [], nextCursor: null } });
  await retry();
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('a failed later page keeps the rows, and is asked for again only by Retry', async () => {
  const reply = ({ query }: Call) =>
    query.cursor ? Promise.reject(refusal('internal')) : page('first', 'next');
  await renderScreen(List, { replies: { 'GET /jobs': reply } });
  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(callsTo('GET /jobs')).toHaveLength(2);

  serve({ 'GET /jobs': page('second', null) });
  await retry();
  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(callsTo('GET /jobs')[2].query.cursor).toBe('next');
});

test('a refresh without a network keeps every loaded row, under the banner', async () => {
  const reply = ({ query }: Call) => (query.cursor ? page('second', null) : page('first', 'next'));
  await renderScreen(List, { replies: { 'GET /jobs': reply } });
  await screen.findByText('second');

  serve({ 'GET /jobs': () => Promise.reject(noAnswer()) });
  await pullDown();
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(await screen.findByText('second')).toBeOnTheScreen();
});
