import { act, screen, waitFor } from '@testing-library/react-native';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { accountStorage, deviceStorage } from '@/lib/platform/storage';
import { seeker } from '@/testing/accounts';
import { renderScreen } from '@/testing/render';
import { noAnswer, refusal, serve } from '@/testing/server';
import { invalidate, queryClient } from './queryClient';
import { useApiQuery } from './useApiQuery';

const SAVED = { timeout: 10_000 };
const storage = accountStorage(seeker.id);
const stored = async () => (await storage.getText('cache')) ?? '';

function Name() {
  const query = useApiQuery('GET /me', {}, { persist: true });
  useApiQuery('GET /me/export', {});
  return <QueryState query={query}>{(me) => <Text>{me.displayName}</Text>}</QueryState>;
}

async function showName() {
  await renderScreen(Name, {
    replies: { 'GET /me': seeker, 'GET /me/export': { secret: 'unlisted' } },
  });
  await waitFor(async () => expect(await stored()).toContain('Lin Yu'), SAVED);
}

test('only queries that ask for it are stored, and a 404 evicts one', async () => {
  await showName();
  expect(await stored()).not.toContain('unlisted');

  serve({ 'GET /me': () => Promise.reject(refusal('profile_unavailable')) });
  await act(() => invalidate('GET /me'));
  expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
  await waitFor(async () => expect(await stored()).not.toContain('Lin Yu'), SAVED);
});

test('a failed reload keeps the data on screen and on the device', async () => {
  await showName();
  serve({ 'GET /me': () => Promise.reject(noAnswer()) });
  await act(() => invalidate('GET /me'));
  await waitFor(async () => expect(await stored()).toContain('"errorUpdateCount":1'), SAVED);
  expect(screen.getByText('Lin Yu')).toBeOnTheScreen();
});

test('the cache stays under 2 MB, keeps the newest data and leaves other values alone', async () => {
  await showName();
  await storage.set('outbox', ['unsent']);
  queryClient.setQueryDefaults(['filler'], { meta: { persist: true } });
  for (let index = 1; index <= 30; index++) {
    queryClient.setQueryData(['filler', index], `#${index}#${'琴'.repeat(50_000)}`, {
      updatedAt: index,
    });
  }
  await waitFor(async () => expect(await stored()).toContain('#30#'), SAVED);

  expect(Buffer.byteLength(await stored())).toBeLessThan(2_000_000);
  expect(await stored()).toContain('Lin Yu');
  expect(await stored()).not.toContain('#1#');
  expect(await storage.get('outbox')).toEqual(['unsent']);
  expect(await deviceStorage.get('session')).toMatchObject({ profile: seeker });
});
