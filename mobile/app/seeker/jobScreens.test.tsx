import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { queryClient } from '@/lib/api/queryClient';
import { application, job, standing } from '@/testing/jobs';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, noAnswer, onePage, refusal, serve } from '@/testing/server';
import { press, sees } from '@/testing/user';
import { InstitutionJobsScreen } from '../shared/InstitutionJobsScreen';
import { JobDetailScreen } from '../shared/JobDetailScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { JobsScreen } from './JobsScreen';
import { SavedJobsScreen } from './SavedJobsScreen';

const openDetail = (replies: object) =>
  renderScreen(JobDetailScreen, { params: { jobId: job.id }, replies });

test('a card says what the job pays, why it fits and whether anyone answers', async () => {
  await renderScreen(JobsScreen, { replies: { 'GET /jobs': onePage(job) } });
  await sees('¥9,000–13,000');
  await sees('98 match');
  await sees('In your range');
  await sees('Active today · 96% replies');
  await press(/Piano teacher/);
  expect(currentRoute()).toEqual({ name: 'JobDetail', params: { jobId: job.id } });
});

test('filters apply together, and the empty list resets them', async () => {
  await renderScreen(JobsScreen, {
    replies: { 'GET /jobs': ({ query }) => (query.discipline ? onePage() : onePage(job)) },
  });
  await press('Filters');
  await press('Dance', 'radio');
  await press('¥10,000', 'radio');
  await press('Show jobs');
  await sees('No jobs match yet — widen your filters');
  expect(callsTo('GET /jobs').map(({ query }) => query)).toEqual([
    { tab: 'recommended' },
    { tab: 'recommended', discipline: 'dance', salaryMin: 10_000 },
  ]);
  await press('Reset filters');
  await sees('Piano teacher');
});

test('of 1,000 jobs only a screenful is mounted', async () => {
  const jobs = Array.from({ length: 1000 }, (_, index) => ({ ...job, id: `job-${index}` }));
  await renderScreen(JobsScreen, { replies: { 'GET /jobs': onePage(...jobs) } });
  expect((await screen.findAllByText('Piano teacher')).length).toBeLessThan(30);
});

test('a job draws from its list before the server answers', async () => {
  queryClient.setQueryData(['GET /jobs', 'pages', {}], {
    pages: [onePage(job)],
    pageParams: [null],
  });
  await openDetail({ 'GET /jobs/:id': () => new Promise(() => {}) });
  await sees('One-to-one lessons.');
  expect(screen.getByRole('button', { name: 'Chat now' })).toBeEnabled();
});

test('Job Detail has the points, the pay chart and the reply time, and shares the public page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openDetail({ 'GET /jobs/:id': job, 'GET /jobs/pay': { standing } });
  await sees('23 / 25');
  await sees('In the top quarter');
  await sees('2 h');
  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(/¥9,000–13,000.*\n.*\/j\/job-1$/);
  await press('Report this job');
  expect(currentRoute()).toEqual({
    name: 'Report',
    params: { targetType: 'job', targetId: job.id },
  });
});

test('a bookmark that the server did not get turns back', async () => {
  await openDetail({
    'GET /jobs/:id': job,
    'PUT /me/saved-jobs/:jobId': () => Promise.reject(noAnswer()),
  });
  await press('Save job');
  await sees(/Can't reach the server/);
  expect(await screen.findByRole('button', { name: 'Save job' })).toBeOnTheScreen();
});

test('applying to a blocked institution asks to unblock it first', async () => {
  await openDetail({
    'GET /jobs/:id': { ...job, blocked: true },
    'DELETE /me/blocks/:institutionId': undefined,
    'POST /jobs/:id/applications': application,
  });
  await press('Apply');
  await screen.findByRole('button', { name: 'Unblock' });
  expect(callsTo('POST /jobs/:id/applications')).toEqual([]);
  await press('Unblock');
  await sees('Application sent');
});

test('a job that closed while she read it says so when she applies', async () => {
  await openDetail({
    'GET /jobs/:id': job,
    'POST /jobs/:id/applications': () => Promise.reject(refusal('job_closed')),
  });
  await sees('Piano teacher');
  serve({ 'GET /jobs/:id': { ...job, state: 'closed' } });
  await press('Apply');
  await sees(/This job has closed/);
  expect(screen.queryByRole('button', { name: 'Chat now' })).toBeNull();
});

test('saved jobs mark the ones that have closed', async () => {
  await renderScreen(SavedJobsScreen, {
    language: 'zh',
    replies: { 'GET /me/saved-jobs': onePage({ ...job, state: 'closed' }) },
  });
  await sees('已停止招聘');
  expect(screen.queryByText('匹配 98')).toBeNull();
});

test("an institution's jobs stand under its verified card", async () => {
  await renderScreen(InstitutionJobsScreen, {
    params: { institutionId: job.institutionId },
    replies: { 'GET /institutions/:id/jobs': onePage(job) },
  });
  await sees('Verified');
  await sees('Piano teacher');
});

test('an application shows a salary change, and is withdrawn only after a question', async () => {
  const withdrawn = { ...application, state: 'withdrawn' };
  await renderScreen(ApplicationsScreen, {
    replies: {
      'GET /me/applications': onePage({ ...application, salaryMax: 15_000 }),
      'PATCH /applications/:id': withdrawn,
    },
  });
  await sees(/It was ¥9,000–15,000 when you applied/);
  await press('Withdraw');
  await sees(/you cannot apply to “Piano teacher” again/);
  expect(callsTo('PATCH /applications/:id')).toEqual([]);
  serve({ 'GET /me/applications': onePage(withdrawn) });
  await press('Withdraw');
  await sees('You withdrew this application');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull());
});
