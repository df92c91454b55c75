import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { employer, newcomer } from '@/testing/accounts';
import { managedJob } from '@/testing/jobs';
import { seekerCard } from '@/testing/portfolios';
import { currentRoute, renderScreen } from '@/testing/render';
import { callsTo, onePage, refusal, serve } from '@/testing/server';
import { press } from '@/testing/user';
import { ConsultantRequestScreen } from '../employer/ConsultantRequestScreen';
import { ConsultantRequestsScreen } from '../employer/ConsultantRequestsScreen';
import { ConsultantConsoleScreen } from './ConsultantConsoleScreen';
import { ConsultantWorkScreen } from './ConsultantWorkScreen';

const consultant = { ...newcomer, role: 'consultant' };
const job = { ...managedJob, id: '00000000-0000-4000-8000-0000000000b1', title: 'Piano teacher' };
const request = {
  id: 'request',
  jobId: job.id,
  job,
  note: 'Exam coaching',
  state: 'open',
  consultantName: null,
  institutionName: 'Jinjiang Music School',
  shortlist: [],
  seekers: [],
  createdAt: employer.createdAt,
};
const params = { requestId: request.id };
const changes = () => callsTo('PATCH /consultant-requests/:id').map(({ body }) => body);

function serveRequest(start = {}) {
  let current = { ...request, ...start };
  return {
    'GET /seekers': onePage(seekerCard),
    'GET /consultant-requests/:id': () => current,
    'PATCH /consultant-requests/:id': ({ body }) => {
      current = { ...current, ...body };
      return { ...current, seekers: current.shortlist.map(() => seekerCard) };
    },
  };
}

test('the job that the employer came from is chosen, even when it is not among the open ones', async () => {
  await renderScreen(ConsultantRequestsScreen, {
    me: employer,
    params: { jobId: job.id },
    replies: {
      'GET /consultant-requests': onePage(),
      'GET /me/jobs': onePage(),
      'GET /me/jobs/:id': job,
      'POST /consultant-requests': request,
    },
  });
  expect(await screen.findByRole('radio', { name: /Piano teacher/ })).toBeChecked();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Exam coaching');
  serve({ 'GET /consultant-requests': onePage(request) });
  await press('Submit');
  expect(await screen.findByText('Open')).toBeOnTheScreen();
  expect(callsTo('POST /consultant-requests')[0].body).toEqual({
    jobId: job.id,
    note: 'Exam coaching',
  });
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('with no open job there is nothing to submit', async () => {
  const replies = { 'GET /consultant-requests': onePage(), 'GET /me/jobs': onePage() };
  await renderScreen(ConsultantRequestsScreen, { me: employer, replies });
  await press('Ask a consultant');
  expect(await screen.findByText(/You have no open job/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('cancelling asks first', async () => {
  await renderScreen(ConsultantRequestScreen, { me: employer, params, replies: serveRequest() });
  await press('Cancel request');
  await press('Keep it');
  expect(changes()).toEqual([]);
  await press('Cancel request');
  await userEvent.press(screen.getAllByRole('button', { name: 'Cancel request' }).at(-1));
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a shortlisted seeker opens with the job that she was picked for', async () => {
  const replies = serveRequest({ state: 'done', seekers: [seekerCard] });
  await renderScreen(ConsultantRequestScreen, { me: employer, params, replies });
  await press(/Lin Yu/);
  expect(currentRoute().params).toEqual({ userId: seekerCard.userId, jobId: job.id });
});

test('the console lists each state, and opens a request', async () => {
  const queue = ({ query }) => (query.state === 'done' ? onePage(request) : onePage());
  const replies = { 'GET /consultant-requests/queue': queue };
  await renderScreen(ConsultantConsoleScreen, { me: consultant, replies });
  expect(await screen.findByText('No requests here')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('tab', { name: 'Done' }));
  await press(/Piano teacher/);
  expect(currentRoute()).toEqual({ name: 'ConsultantWork', params });
});

test('a consultant claims, searches within the request, and adds and removes a seeker', async () => {
  await renderScreen(ConsultantWorkScreen, { me: consultant, params, replies: serveRequest() });
  await press('Claim');
  await press('Add Lin Yu');
  expect(await screen.findByRole('tab', { name: 'Shortlist (1)' })).toBeOnTheScreen();
  await press('Remove Lin Yu');
  expect(changes()).toEqual([
    { state: 'inProgress' },
    { shortlist: [seekerCard.userId] },
    { shortlist: [] },
  ]);
  expect(callsTo('GET /seekers')[0].query).toMatchObject({
    ...params,
    discipline: job.discipline,
    city: job.city,
  });
});

test('the consultant who loses a claim is told, and cannot go on', async () => {
  await renderScreen(ConsultantWorkScreen, { me: consultant, params, replies: serveRequest() });
  await screen.findByRole('button', { name: 'Claim' });
  serve({
    'PATCH /consultant-requests/:id': () => Promise.reject(refusal('request_claimed')),
    'GET /consultant-requests/:id': () => Promise.reject(refusal('not_found')),
  });
  await press('Claim');
  expect(await screen.findByText(/Another consultant has claimed/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Claim' })).toBeNull());
});
