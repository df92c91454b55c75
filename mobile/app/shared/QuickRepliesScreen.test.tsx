import { limits } from '@art-jobs/contract/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { employer } from '@/testing/accounts';
import { renderScreen } from '@/testing/render';
import { callsTo } from '@/testing/server';
import { press } from '@/testing/user';
import { QuickRepliesScreen } from './QuickRepliesScreen';

const openWith = (saved: string[] | null) =>
  renderScreen(QuickRepliesScreen, {
    me: employer,
    replies: {
      'GET /me/quick-replies': { seeker: ['Hers'], employer: saved },
      'PATCH /me/quick-replies': ({ body }) => ({
        seeker: ['Hers'],
        employer: null,
        ...(body as object),
      }),
    },
  });

test('edits the replies of the active role only, and restores its suggestions', async () => {
  await openWith(['First', 'Second']);
  await press('Second');
  fireEvent.changeText(screen.getByLabelText('Reply'), ' Changed ');
  await press('Save');
  expect(await screen.findByText('Changed')).toBeOnTheScreen();
  expect(callsTo('PATCH /me/quick-replies')[0]?.body).toEqual({ employer: ['First', 'Changed'] });

  await press('Restore suggestions');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Restore suggestions' })).at(-1)!);
  expect(await screen.findByText('When could you start?')).toBeOnTheScreen();
});

test('a full list takes no more, and names the limit', async () => {
  await openWith(Array.from({ length: limits.quickReplies }, (_, index) => `Reply ${index}`));
  expect(
    await screen.findByRole('button', { name: `You can keep ${limits.quickReplies} replies` }),
  ).toBeDisabled();
});
