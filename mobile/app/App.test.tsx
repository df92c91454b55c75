import '@/testing/render';
import type { Profile } from '@art-jobs/contract/accounts/schemas';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deviceStorage } from '@/lib/platform/storage';
import { saveProfile, saveSession } from '@/lib/session/lifecycle';
import { usePreferences } from '@/stores/preferences';
import { setUnreadTotal } from '@/stores/unread';
import { employer, newcomer, seeker, sessionFor } from '@/testing/accounts';
import { serve } from '@/testing/server';
import { App } from './App';
import { loadDeferred } from './navigation/deferredScreen';
import { navigationRef, openTab } from './navigation/navigationRef';
import { stackRoutes, tabPaths, type TabName } from './routes';

jest.mock('@/components/chat/ChatHost', () => ({ ChatHost: () => null }));

const id = '00000000-0000-4000-8000-0000000000ff';
const routeName = () => navigationRef.getCurrentRoute()?.name;

beforeAll(loadDeferred, 300_000);
// A change of tab ends on a timer, which would fire between two steps of a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));

async function launch(me: Profile | null, link: string | null = null) {
  usePreferences.setState({ language: 'en' });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  if (me) {
    await deviceStorage.set('session', sessionFor(me));
    serve({ 'GET /me': me });
  }
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function expectScreenDrawn() {
  expect((await screen.findAllByRole('heading')).length).toBeGreaterThan(0);
  expect(screen.queryByText('Your drafts and unsent messages are safe.')).toBeNull();
}

test('a link that starts the app waits for sign-in and for onboarding', async () => {
  await launch(null, `artjobs://jobs/${id}`);
  expect(await screen.findByText('Sign in to open your link.')).toBeOnTheScreen();
  await act(() => saveSession(sessionFor(newcomer)));
  expect(routeName()).toBe('Home');
  await act(() => saveProfile(seeker));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'JobDetail',
    params: { jobId: id },
  });
});

test('the Messages tab counts unread messages, up to 99+', async () => {
  await launch(seeker);
  act(() => setUnreadTotal(120));
  const tab = screen.getByRole('tab', { name: 'Messages, 120 unread' });
  expect(tab).toHaveTextContent(/99\+/);
  await userEvent.press(tab);
  expect(routeName()).toBe('Messages');
});

const homes: [string, Profile, TabName[]][] = [
  ['seeker', seeker, ['Jobs', 'Applications', 'Messages', 'Learn', 'Me']],
  ['employer', employer, ['Candidates', 'MyJobs', 'Messages', 'Me']],
  ['new seeker', newcomer, []],
  ['new employer', { ...employer, membership: null }, []],
  ['consultant', { ...newcomer, role: 'consultant' }, []],
  ['admin', { ...newcomer, role: 'admin' }, []],
];

test('the homes below hold every tab', () => {
  expect(new Set(homes.flatMap(([, , tabs]) => tabs))).toEqual(new Set(Object.keys(tabPaths)));
});

test.each(homes)('the home of the %s draws', async (_who, me, tabs) => {
  await launch(me);
  await expectScreenDrawn();
  for (const tab of tabs) {
    await act(async () => openTab(tab));
    expect(routeName()).toBe(tab);
    await expectScreenDrawn();
  }
});

// Any address can be typed, so each screen meets users that it was not made for.
describe.each([seeker, employer])('as $role', (me) => {
  test('every screen draws, though its record is missing', async () => {
    await launch(me);
    for (const [name, { path, audience }] of Object.entries(stackRoutes)) {
      if (audience === 'guest') continue;
      const params = Object.fromEntries(
        [...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, key === 'targetType' ? 'job' : id]),
      );
      await act(async () => navigationRef.resetRoot({ routes: [{ name, params }] }));
      expect(routeName()).toBe(name);
      await expectScreenDrawn();
    }
  });
});
