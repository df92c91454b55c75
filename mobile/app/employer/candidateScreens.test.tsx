import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { invalidate } from '@/lib/api/queryClient';
import { useServerConfig } from '@/lib/api/useServerConfig';
import { accountStorage } from '@/lib/platform/storage';
import { employer, seeker } from '@/testing/accounts';
import { portfolio, seekerCard } from '@/testing/portfolios';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, refusal, serve } from '@/testing/server';
import { press } from '@/testing/user';
import { CandidateProfileScreen } from '../shared/CandidateProfileScreen';
import { SharedPortfolioScreen } from '../shared/SharedPortfolioScreen';
import { CandidatesScreen } from './CandidatesScreen';
import { SeekerSearchScreen } from './SeekerSearchScreen';

const match = { score: 95, discipline: 40, city: 25, salary: 20, fresh: 10 };
const pianist = { ...seekerCard, match, job: { id: 'job-1', title: 'Piano teacher' } };
const dancer = {
  ...pianist,
  userId: 'dancer',
  displayName: 'Su Qing',
  discipline: 'dance',
  match: { ...match, score: 75 },
};
const list = (items: object[], hasOpenJobs = true) => ({
  'GET /candidates/today': { items, nextCursor: null, hasOpenJobs },
});

test("today's candidates show their scores, filter by discipline and open the profile", async () => {
  await renderScreen(CandidatesScreen, { me: employer, replies: list([pianist, dancer]) });
  expect(await screen.findByText('95 match')).toBeOnTheScreen();
  expect(screen.getByText('Music · Chengdu · 4 years')).toBeOnTheScreen();

  await press('Any discipline');
  await press('Dance');
  await waitFor(() => expect(screen.queryByText('Lin Yu')).toBeNull());
  await press(/Su Qing/);
  expect(currentRoute()).toEqual({
    name: 'CandidateProfile',
    params: { userId: 'dancer', jobId: 'job-1' },
  });
});

test('with no open job, the list leads to the job form', async () => {
  await renderScreen(CandidatesScreen, { me: employer, replies: list([], false) });
  await press('Post a job');
  expect(currentRoute().name).toBe('JobForm');
});

test('a pending institution is told why there are no candidates', async () => {
  const { membership } = employer;
  const institution = { ...membership.institution, verifyState: 'pending' };
  await renderScreen(CandidatesScreen, {
    me: { ...employer, membership: { ...membership, institution } },
  });
  expect(screen.getByText('Candidates appear once your institution is verified')).toBeOnTheScreen();
  expect(callsTo('GET /candidates/today')).toEqual([]);
});

test('search follows what is typed', async () => {
  const reply = ({ query }) => ({ items: query.q ? [] : [seekerCard], nextCursor: null });
  await renderScreen(SeekerSearchScreen, { me: employer, replies: { 'GET /seekers': reply } });
  expect(await screen.findByText('Expects ¥8,000–12,000')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name, skill or school'), ' 芭蕾 ');
  expect(await screen.findByText('No seekers found')).toBeOnTheScreen();
  expect(callsTo('GET /seekers').at(-1)?.query.q).toBe('芭蕾');
});

describe('a candidate profile', () => {
  const colleagues = [{ userId: 'colleague', displayName: 'He Jing' }];
  const open = (me) =>
    renderScreen(CandidateProfileScreen, {
      me,
      params: { userId: seeker.id },
      replies: {
        'GET /seekers/:userId': { ...portfolio, colleagues: me === seeker ? [] : colleagues },
      },
    });

  test('shows her history and the colleague, pages through her works, and can be reported', async () => {
    await open(employer);
    expect(await screen.findByText(/He Jing is already talking/)).toBeOnTheScreen();
    expect(screen.getByText(/Sep 2016 – Jun 2020/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();

    await press('Image 2: Duet');
    await press('Next');
    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
    await press('Close');
    await press('Report');
    expect(currentRoute()).toEqual({
      name: 'Report',
      params: { targetType: 'seeker', targetId: seeker.id },
    });
  });

  test('goes from the screen once she blocks the institution', async () => {
    await open(employer);
    await screen.findByText(portfolio.bio);
    serve({ 'GET /seekers/:userId': () => Promise.reject(refusal('profile_unavailable')) });
    await act(() => invalidate('GET /seekers/:userId'));
    expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(portfolio.bio)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
  });

  test('is a preview for herself', async () => {
    await open(seeker);
    expect(await screen.findByText('This is what verified employers see.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
  });
});

test('a shared portfolio opens signed out, with no word of pay', async () => {
  const { salaryMin, salaryMax, status, ...shared } = portfolio;
  const replies = { 'GET /shared/:token': shared };
  await renderScreen(SharedPortfolioScreen, { me: null, params: { token: 'secret' }, replies });
  expect(await screen.findByText(portfolio.bio)).toBeOnTheScreen();
  expect(screen.queryByText(/Expects/)).toBeNull();
});

test.each([CandidatesScreen, SeekerSearchScreen])(
  '%p writes no card to the device',
  async (List) => {
    const stored = () => accountStorage(employer.id).getText('cache');
    function WithStoredQuery(props) {
      useServerConfig();
      return <List {...props} />;
    }
    const seekers = { items: [seekerCard], nextCursor: null };
    await renderScreen(WithStoredQuery, {
      me: employer,
      replies: { ...list([pianist]), 'GET /seekers': seekers },
    });
    await screen.findByText('Lin Yu');
    serve({ 'GET /config': { publicUrl: 'https://saved.example' } });
    await act(() => invalidate('GET /config'));
    await waitFor(async () => expect(await stored()).toContain('saved.example'));
    expect(await stored()).not.toContain('Lin Yu');
  },
);
