import '@/testing/render';
import { Directory, File, Paths } from 'expo-file-system';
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

test("the photo picker's copies leave the phone at sign-out", async () => {
  await saveSession(sessionFor(seeker));
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create({ intermediates: true });
  const copies = [new File(folder, 'licence.jpg'), new File(Paths.cache, 'recital.mov')];
  for (const copy of copies) copy.create();
  expect(copies.map(({ exists }) => exists)).toEqual([true, true]);
  await eraseSession();
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});
