import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { saveFile } from '@/lib/platform/saveFile';
import { onSignOut } from '@/lib/session/signOut';
import { writeDraft } from '@/stores/drafts';
import { currentUserId } from '@/stores/session';
import { seeker } from '@/testing/accounts';
import { renderScreen } from '@/testing/render';
import { callsTo, refusal } from '@/testing/server';
import { press } from '@/testing/user';
import { SettingsScreen } from './SettingsScreen';

jest.mock('@/lib/platform/saveFile', () => ({ saveFile: jest.fn() }));

test('sign-out asks about unsent messages, then leaves nothing of the account', async () => {
  await renderScreen(SettingsScreen);
  const cleanUp = jest.fn();
  const removeHook = onSignOut({ unsent: () => 2, cleanUp });
  writeDraft('ticket', 'Half a thought');

  await press('Sign out');
  expect(await screen.findByText('2 messages are not sent yet')).toBeOnTheScreen();
  await press('Cancel');
  expect(currentUserId()).toBe(seeker.id);

  await press('Sign out');
  await press('Sign out anyway');
  await waitFor(() => expect(callsTo('POST /auth/logout')).toHaveLength(1));
  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  removeHook();
});

test('the language changes at once', async () => {
  await renderScreen(SettingsScreen);
  await press('Language');
  await press('简体中文');
  expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('a wrong current password is named under its field', async () => {
  const problems = { currentPassword: { code: 'wrongPassword' } } as const;
  await renderScreen(SettingsScreen, {
    replies: { 'PUT /me/password': () => Promise.reject(refusal('invalid', { problems })) },
  });
  await press('Change password');
  await userEvent.paste(screen.getByLabelText('Current password'), 'a-wrong-one');
  await userEvent.paste(screen.getByLabelText('New password'), 'a-better-one');
  await press('Save');
  expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
});

test('the data download is handed over as a JSON file', async () => {
  await renderScreen(SettingsScreen, { replies: { 'GET /me/export': { tickets: [] } } });
  await press('Download my data');
  await waitFor(() =>
    expect(saveFile).toHaveBeenCalledWith(
      'art-jobs-data.json',
      'application/json',
      '{\n  "tickets": []\n}',
    ),
  );
});

test('staff cannot switch role, and a phone account has no password to change', async () => {
  await renderScreen(SettingsScreen, { me: { ...seeker, role: 'consultant', email: null } });
  expect(screen.getByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Switch role')).toBeNull();
  expect(screen.queryByText('Change password')).toBeNull();
});
