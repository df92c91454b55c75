import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { currentUserId } from '@/stores/session';
import { newcomer, sessionFor } from '@/testing/accounts';
import { renderScreen } from '@/testing/render';
import { callsTo, noAnswer, refusal, serve } from '@/testing/server';
import { press } from '@/testing/user';
import { SignInScreen } from './SignInScreen';

const config = { phoneSignIn: true, publicUrl: null, timeZone: 'Asia/Shanghai', demo: null };

async function open(phoneSignIn: boolean) {
  await renderScreen(SignInScreen, {
    me: null,
    params: { role: 'employer' },
    replies: { 'GET /config': { ...config, phoneSignIn }, 'POST /auth/otp/request': undefined },
  });
  await screen.findByText('Find your next colleague');
}

test('a code is sent to a valid number only, and the chosen role goes with it', async () => {
  await open(true);
  await userEvent.paste(screen.getByLabelText('Phone number'), '138');
  await press('Send code');
  expect(await screen.findByText(/Enter a mainland mobile number/)).toBeOnTheScreen();
  expect(callsTo('POST /auth/otp/request')).toEqual([]);

  await userEvent.paste(screen.getByLabelText('Phone number'), '１３８ 0013-8000');
  await press('Send code');
  expect(await screen.findByRole('button', { name: /Resend in (60|59|58) s/ })).toBeDisabled();
  expect(screen.queryByText(/Enter a mainland mobile number/)).toBeNull();

  serve({ 'POST /auth/otp/verify': sessionFor(newcomer) });
  await userEvent.paste(screen.getByLabelText('Code'), '123456');
  await press('Sign in');
  await waitFor(() => expect(currentUserId()).toBe(newcomer.id));
  expect(callsTo('POST /auth/otp/verify')[0].body).toEqual({
    phone: '+8613800138000',
    code: '123456',
    role: 'employer',
  });
});

test('a wrong password shows under its field, and a timeout offers Retry', async () => {
  await open(false);
  expect(screen.queryByLabelText('Phone number')).toBeNull();
  await userEvent.paste(screen.getByLabelText('Email'), ' Lin@Example.COM ');
  await userEvent.paste(screen.getByLabelText('Password'), 'not-the-one');

  serve({ 'POST /auth/login': () => Promise.reject(refusal('wrong_credentials')) });
  await press('Sign in');
  expect(await screen.findByText('The email or password is wrong')).toBeOnTheScreen();

  serve({ 'POST /auth/login': () => Promise.reject(noAnswer('ETIMEDOUT')) });
  await press('Sign in');
  expect(await screen.findByText('The server took too long to answer')).toBeOnTheScreen();

  serve({ 'POST /auth/login': sessionFor(newcomer) });
  await press('Retry');
  await waitFor(() => expect(currentUserId()).toBe(newcomer.id));
  expect(callsTo('POST /auth/login')[2].body).toEqual({
    email: 'lin@example.com',
    password: 'not-the-one',
  });
});
