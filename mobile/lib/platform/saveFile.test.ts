import '@/testing/render';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { eraseSession, saveSession } from '@/lib/session/lifecycle';
import { seeker, sessionFor } from '@/testing/accounts';
import { saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('downloaded data leaves the phone at sign-out', async () => {
  await saveSession(sessionFor(seeker));
  await saveFile('data.json', 'application/json', '{}');
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(await new File(uri).text()).toBe('{}');
  await eraseSession();
  expect(new File(uri).exists).toBe(false);
});
